import { useSelector } from 'react-redux';
import { selectNames } from '../../../redux';
import { useLiveAction, useLiveGame } from '../liveGame';

/**
 * What every question of a fix needs. `finishWith(thunk, ...args)` makes the fix and calls `onDone`,
 * which closes all of the sheets, so that the buttons are back for the next play.
 */
export function useFix(onDone) {
  const act = useLiveAction();
  return {
    game: useLiveGame((whole) => whole),
    names: useSelector(selectNames),
    finishWith(thunk, ...args) {
      onDone();
      act(thunk, ...args);
    },
  };
}
