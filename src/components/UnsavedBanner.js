import { Banner } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { selectWriteFailure, storeHeldCopies, storeWaiting } from '../redux';
import { strings } from '../strings';
import { TARGET, themedStyles, useColors } from '../theme';
import { Caption, Strong } from './Typography';

/** What the user can do about a write that failed: `{ label, thunk }`. */
export const remedyFor = ({ isDamaged }) =>
  isDamaged
    ? { label: strings.storage.storeCopy, thunk: storeHeldCopies }
    : { label: strings.common.retry, thunk: storeWaiting };

/** Follows the user out of Live Game for as long as any tap is only in memory. */
export function UnsavedBanner() {
  const styles = useStyles();
  const { ink } = useColors().warning;
  const dispatch = useDispatch();
  const failure = useSelector(selectWriteFailure);
  if (!failure) return null;
  const { label, thunk } = remedyFor(failure);
  const remedy = {
    label,
    accessibilityLabel: label,
    textColor: ink,
    contentStyle: styles.action,
    onPress: () => dispatch(thunk()),
  };
  return (
    <Banner
      visible
      elevation={0}
      actions={failure.isRetrying ? [] : [remedy]}
      style={styles.banner}
    >
      <Strong style={styles.text}>{failure.headline}</Strong>
      {'\n'}
      <Caption style={styles.text}>{failure.cause}</Caption>
    </Banner>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { backgroundColor: colors.warning.fill },
  text: { color: colors.warning.ink },
  action: { minHeight: TARGET },
}));
