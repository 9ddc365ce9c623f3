import { View } from 'react-native';
import { isolated } from '../lacrosse';
import { GUTTER, themedStyles } from '../theme';
import { Caption } from './Typography';

// The band reaches this far above the list, so that pulling the list down on iOS opens no gap.
const OVERSCROLL = 600;

/**
 * Carries the header's color on at the top of a page's list, from edge to edge. It holds what the
 * page is about, and under that a line of whichever `facts` are given.
 */
export function HeaderBand({ facts, children }) {
  const styles = useStyles();
  const line = facts.filter(Boolean).map(isolated).join(' · ');
  return (
    <View style={styles.band}>
      {children}
      {line ? <Caption style={styles.facts}>{line}</Caption> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  band: {
    marginTop: -OVERSCROLL,
    marginHorizontal: -GUTTER,
    paddingTop: OVERSCROLL,
    paddingHorizontal: GUTTER,
    paddingBottom: 10,
    gap: 2,
    backgroundColor: colors.header.fill,
  },
  facts: { textAlign: 'center', color: colors.header.ink },
}));
