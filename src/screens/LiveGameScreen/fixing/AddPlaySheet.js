import { goalieName, indexOfPlace, periodLabel, timelineOf } from '../../../lacrosse';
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
      subtitle={`${goalieName(names, goalieId)} · ${periodLabel(period, game)}`}
      onPick={(type) => finishWith(addMissedPlay, place, type)}
      onClose={onClose}
    />
  );
}
