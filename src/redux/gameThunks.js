import { opponentNamed, withoutBlanks } from '../lacrosse';
import { patchingGame, putChange } from '../storage';
import { strings } from '../strings';
import { gameDeleted } from './actions';
import { attempt, storeChanges, storeWaiting } from './saving';
import { selectGame, selectTeams } from './selectors';

/** The game's opponent, and the change that adds it when the typed name is new. */
function resolveOpponent(state, { opponentId, opponentName }, newId, createdAt) {
  const saved = state.teams.entities[opponentId] ?? opponentNamed(selectTeams(state), opponentName);
  if (saved) return { id: saved.id, changes: [] };
  const team = { id: newId(), name: opponentName, kind: 'opponent', archived: false, createdAt };
  return { id: team.id, changes: [putChange('teams', team)] };
}

const newGame = (id, fields) =>
  putChange(
    'games',
    withoutBlanks({
      id,
      ...fields,
      status: 'in_progress',
      currentPeriod: 1,
      switches: [{ goalieId: fields.activeGoalieId, period: 1 }],
    }),
  );

const editedGame = (game, fields) =>
  patchingGame(game.id, {
    ...fields,
    switches: game.switches?.filter((entry) => fields.goalieIds.includes(entry.goalieId)),
  });

/** Starts a game from the game form, or edits game `id`. Resolves to its id, or null on failure. */
export const saveGame =
  (form, id) =>
  async (dispatch, getState, { newId }) => {
    const gameId = id ?? newId();
    const saved = await dispatch(
      storeChanges((state) => {
        const { opponentName, ...details } = form;
        const updatedAt = new Date().toISOString();
        const opponent = resolveOpponent(state, form, newId, updatedAt);
        const fields = { ...details, opponentId: opponent.id, updatedAt };
        const game = id ? editedGame(selectGame(state, id), fields) : newGame(gameId, fields);
        return [...opponent.changes, game];
      }),
    );
    return saved ? gameId : null;
  };

export const deleteGame = (gameId) => async (dispatch) => {
  const deleted = await dispatch(
    attempt(strings.storage.notDeleted, async (database) => {
      await database.removeGameWithEvents(gameId);
      dispatch(gameDeleted(gameId));
    }),
  );
  // Deleting is how a user makes room in a full store.
  dispatch(storeWaiting());
  return deleted;
};
