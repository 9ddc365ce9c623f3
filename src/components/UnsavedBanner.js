import { useDispatch, useSelector } from 'react-redux';
import { selectWriteTrouble, storeWaiting } from '../redux';
import { strings } from '../strings';
import { GAP, GUTTER, themedStyles } from '../theme';
import { ActionButton } from './buttons';
import { Grow, Row } from './layout';
import { Caption, Strong } from './Typography';

/** Follows the user out of Live Game for as long as any tap is only in memory. */
export function UnsavedBanner() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const trouble = useSelector(selectWriteTrouble);
  if (!trouble) return null;
  return (
    <Row role="alert" style={styles.banner}>
      <Grow>
        <Strong style={styles.text}>{trouble.headline}</Strong>
        <Caption style={styles.text}>{trouble.cause}</Caption>
      </Grow>
      {trouble.isStalled && (
        <ActionButton
          mode="outlined"
          danger
          label={strings.common.retry}
          onPress={() => dispatch(storeWaiting())}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { backgroundColor: colors.warning.fill, paddingHorizontal: GUTTER, paddingVertical: GAP },
  text: { color: colors.warning.ink },
}));
