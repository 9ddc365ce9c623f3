import { strings } from '../strings';
import { RADIUS, themedStyles } from '../theme';
import { Row } from './layout';
import { OverflowMenu } from './overlays/OverflowMenu';
import { ListRow } from './surfaces';
import { Strong } from './Typography';

/** A team, goalie or season in a list. Tapping it edits it; the overflow menu holds the rest. */
export function RecordRow({ name, note, onEdit, options, children }) {
  const styles = useStyles();
  const edit = { icon: 'pencil', label: strings.common.edit, onPress: onEdit };
  return (
    <Row style={styles.row}>
      <ListRow
        title={() => <Strong>{name}</Strong>}
        description={note}
        onPress={onEdit}
        style={styles.text}
      />
      <OverflowMenu label={strings.common.moreFor(name)} options={[edit, ...options]} />
      {children}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: 0, borderRadius: RADIUS, backgroundColor: colors.card },
  text: { flex: 1, paddingRight: 0 },
}));
