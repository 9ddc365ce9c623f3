import { dequal } from 'dequal/lite';
import {
  eventsOf,
  nextChangeTime,
  recordNamed,
  startingWith,
  STATUS,
  UserError,
  withoutBlanks,
} from '../lacrosse';
import { changeGame, goaliesChange, patchChange, putChange } from '../storage';
import { strings } from '../strings';
import { gameDeleted } from './actions';
import { rosterAddition, rosterEdits } from './rosterChanges';
import { attempt, storeChanges, storeWaiting } from './saving';
import { selectGame, selectOpponents, selectRecord } from './selectors';

/** The change that marks a game as changed just now. */
export const lastChangeStamp = (game) =>
  patchChange('games', game.id, { updatedAt: nextChangeTime(game) });

/** The opponent that the form stands for, and the changes that add, restore or respell it. */
function resolveOpponent(state, { opponentId, opponentName: name }, newId, game) {
  const saved =
    selectRecord(state, 'teams', opponentId) ?? recordNamed(selectOpponents(state), name);
  if (!saved) {
    const id = newId();
    return {
      id,
      changes: [rosterAddition('teams', { id, name, kind: 'opponent', archived: false })],
    };
  }
  // Retyping a game's own opponent can only be meant to correct how it is written.
  const fields = saved.id === game?.opponentId ? { name } : { archived: false };
  return { id: saved.id, changes: rosterEdits('teams', saved, fields) };
}

/** Starts a game from the game form. Resolves to its id, or null on failure. */
export const startGame =
  ({ opponentName, activeGoalieId, ...details }) =>
  async (dispatch, getState, { newId }) => {
    const { id = newId() } = details;
    const saved = await dispatch(
      storeChanges((state) => {
        // An earlier save of the same form may have landed late. Only an unused game is replaced.
        const landed = selectGame(state, id);
        if (landed && eventsOf(landed).length > 0) return [];
        const opponent = resolveOpponent(state, { ...details, opponentName }, newId);
        const game = withoutBlanks({
          id,
          ...details,
          opponentId: opponent.id,
          status: STATUS.inProgress,
          ...startingWith(activeGoalieId),
          updatedAt: new Date().toISOString(),
        });
        return [...opponent.changes, putChange('games', game)];
      }),
    );
    return saved ? id : null;
  };

/**
 * Stores the fields that were edited, and only those. `opponent` is `{ opponentId, opponentName }`
 * and `goalies` is `{ added, removed }`. Resolves to the game's id, or null on failure.
 */
export const editGame =
  (id, { opponent, goalies, ...fields }) =>
  async (dispatch, getState, { newId }) => {
    const saved = await dispatch(
      storeChanges((state) => {
        const game = selectGame(state, id);
        if (!game) throw new UserError(strings.storage.gameMissing);
        const resolved = opponent && resolveOpponent(state, opponent, newId, game);
        const edits = [
          ...(goalies ? [goaliesChange(id, goalies)] : []),
          patchChange('games', id, resolved ? { ...fields, opponentId: resolved.id } : fields),
        ];
        // A form that was saved as it stood must not make this copy the later one in an import.
        const isAltered = !dequal(edits.reduce(changeGame, game), game);
        return [
          ...(resolved?.changes ?? []),
          ...(isAltered ? [...edits, lastChangeStamp(game)] : []),
        ];
      }),
    );
    return saved ? id : null;
  };

export const deleteGame = (gameId) => async (dispatch) => {
  const deleted = await dispatch(
    attempt(strings.storage.notDeleted, async (operations) => {
      await operations.removeGameWithEvents(gameId);
      dispatch(gameDeleted(gameId));
    }),
  );
  // Deleting is how a user makes room in a full store.
  dispatch(storeWaiting());
  return deleted;
};
