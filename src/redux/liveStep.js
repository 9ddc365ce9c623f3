import { isInProgress, MAX_LINES } from '../lacrosse';
import { changesBetween } from '../storage';
import { strings } from '../strings';
import { lastChangeStamp } from './gameThunks';
import { FRESH_SESSION, selectSession } from './liveSessionSlice';
import { problemShown } from './messagesSlice';
import { queueStep } from './saving';
import { selectGame } from './selectors';

/**
 * Makes a thunk `(gameId, ...args)` from a function that describes one step in a game as
 * `{ next, toast, session }`, or gives nothing for no step. `next` is the game after it; a step that
 * already knows its `changes` gives those instead. It counts as the game's latest change, which an
 * import compares, unless it says `keepsLastChange`.
 * The step is worked out from the state at the instant of the tap, so taps and undos cannot race.
 * The thunk returns a promise of the write, or undefined if there was no step.
 */
export const liveStep =
  (describe, isAllowed = isInProgress) =>
  (gameId, ...args) =>
  (dispatch, getState, { newId }) => {
    const state = getState();
    const game = selectGame(state, gameId);
    if (!game || !isAllowed(game)) return undefined;
    const session = selectSession(state, gameId);
    const step = describe({ game, session, state, dispatch, newId }, ...args);
    if (!step) return undefined;
    if (step.next?.timeline.length > step.next?.tapOrder.length + MAX_LINES) {
      dispatch(
        problemShown({ title: strings.storage.notSaved, body: strings.timeline.full(MAX_LINES) }),
      );
      return undefined;
    }
    const changes = step.changes ?? changesBetween(game, step.next);
    return dispatch(
      queueStep({
        gameId,
        changes: step.keepsLastChange ? changes : [...changes, lastChangeStamp(game)],
        toast: step.toast,
        session: step.session ?? { ...FRESH_SESSION, undosInARow: session.undosInARow },
      }),
    );
  };

export const inAnyStatus = () => true;
