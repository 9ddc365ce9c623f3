import { themedStyles, useColors } from '../theme';
import { Icon } from './Icon';
import { Column } from './layout';
import { Panel } from './surfaces';
import { Body, Heading } from './Typography';

/** An empty or failed state: what happened, and under it what to do next. */
export function EmptyState({ icon, title, body, isProblem, children }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Panel style={styles.prompt}>
      <Icon name={icon} size={40} color={isProblem ? colors.error : colors.link} />
      <Heading style={styles.centered}>{title}</Heading>
      {body && <Body style={styles.body}>{body}</Body>}
      {children && <Column style={styles.actions}>{children}</Column>}
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  prompt: { alignItems: 'center', paddingVertical: 24 },
  centered: { textAlign: 'center' },
  body: { textAlign: 'center', color: colors.caption },
  actions: { alignSelf: 'stretch', marginTop: 8 },
}));
