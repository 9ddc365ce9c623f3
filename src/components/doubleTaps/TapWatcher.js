import { View } from 'react-native';
import { touchesOf } from './touches';

/** Reports every touch to `taps`, and claims a second half so that no button under it responds. */
export function TapWatcher({ taps, ...view }) {
  return (
    <View
      {...view}
      onStartShouldSetResponderCapture={(event) => touchesOf(event).every(taps.isSecondHalf)}
      onTouchStartCapture={(event) => touchesOf(event).forEach(taps.land)}
      onTouchEndCapture={(event) => touchesOf(event).forEach(taps.lift)}
    />
  );
}

/** A phone draws nothing over the spot: while the app is busy, it would stay and take real taps. */
export const shieldSpot = () => {};
