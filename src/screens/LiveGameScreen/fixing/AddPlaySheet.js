import { describePlace, indexOfPlace, timelineOf } from '../../../lacrosse';
import { addMissedPlay } from '../../../redux';
import { strings } from '../../../strings';
import { PlayTypeSheet } from './PlayTypeSheet';
import { useFix } from './useFix';

/** Adds a missed play at a `place`, and says beforehand whose it will be. */
export function AddPlaySheet({ place, onDone, onClose }) {
  const { game, names, finishWith } = useFix(onDone);
  const { goalieId, period } = timelineOf(game)[indexOfPlace(game, place) - 1];
  return (
    <PlayTypeSheet
      title={strings.fixes.whichMissed}
      subtitle={describePlace(game, { goalieId, period }, names)}
      onPick={(type) => finishWith(addMissedPlay, place, type)}
      onClose={onClose}
    />
  );
}
