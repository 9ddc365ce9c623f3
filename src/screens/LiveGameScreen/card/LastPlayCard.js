import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { RADIUS } from '../../../theme';
import { useLiveGame } from '../liveGame';
import { liveStyles, SELF_CONTAINED } from '../liveStyles';
import { SPACE } from '../sizes';
import { AllPlaysButton } from './AllPlaysButton';
import { Offers, offersOf } from './Offers';
import { Toast } from './Toast';
import { UndoButton } from './UndoButton';

function ToastWithOffers() {
  const offers = useLiveGame(offersOf, shallowEqual);
  return (
    <>
      <Toast offerCount={offers.length} />
      <Offers names={offers} />
    </>
  );
}

/** What just happened, and every way to correct it. */
export function LastPlayCard() {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <View style={styles.toastRow}>
          <ToastWithOffers />
        </View>
      </View>
      <View style={styles.bottom}>
        <AllPlaysButton />
        <UndoButton />
      </View>
    </View>
  );
}

const useStyles = liveStyles((colors, { toast, undo, cardMargin, cardPadding }) => ({
  card: { marginVertical: cardMargin, borderRadius: RADIUS, backgroundColor: colors.card },
  top: { height: toast },
  toastRow: { ...SELF_CONTAINED, flexDirection: 'row', justifyContent: 'flex-end' },
  bottom: {
    height: undo,
    flexDirection: 'row',
    gap: SPACE,
    margin: cardPadding,
  },
}));
