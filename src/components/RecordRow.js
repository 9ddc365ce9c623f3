import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectGameCount, selectHasNamesake } from '../redux';
import { strings } from '../strings';
import { RADIUS, themedStyles } from '../theme';
import { Row } from './layout';
import { MergeDialogs } from './MergeDialogs';
import { ConfirmDialog } from './overlays/ConfirmDialog';
import { OverflowMenu } from './overlays/OverflowMenu';
import { ListRow } from './surfaces';
import { Strong } from './Typography';

/**
 * A team, goalie or season in a list, with some `facts` under its name. Its menu has Edit, any
 * `action` of its own, Merge into… one of its `peers`, and Delete, whose dialog has the props `deletion`.
 */
export function RecordRow({
  kind,
  record,
  peers,
  name,
  facts,
  onEdit,
  onPress = onEdit,
  action,
  deletion,
}) {
  const styles = useStyles();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  // Their numbers of games tell two records with one name apart.
  const games = useSelector(
    (state) =>
      selectHasNamesake(state, record) &&
      strings.roster.games(selectGameCount(state, kind, record.id)),
  );
  const options = [
    { icon: 'pencil', label: strings.common.edit, onPress: onEdit },
    action,
    peers.length > 1 && {
      icon: 'call-merge',
      label: strings.roster.mergeInto,
      onPress: () => setOpen('merge'),
    },
    deletion && {
      icon: 'delete-outline',
      label: strings.common.delete,
      onPress: () => setOpen('delete'),
    },
  ];
  return (
    <Row style={styles.row}>
      <ListRow
        title={() => <Strong>{name}</Strong>}
        description={[...facts, games].filter(Boolean).join(' · ')}
        onPress={onPress}
        style={styles.text}
      />
      <OverflowMenu label={strings.common.moreFor(name)} options={options.filter(Boolean)} />
      {open === 'merge' && <MergeDialogs {...{ kind, record, peers }} onClose={close} />}
      {open === 'delete' && <ConfirmDialog {...deletion} onClose={close} />}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: 0, borderRadius: RADIUS, backgroundColor: colors.card },
  text: { flex: 1, paddingRight: 0 },
}));
