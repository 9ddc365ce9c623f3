import { recoverRoster } from '../lacrosse';
import { explainFailure, putChange } from '../storage';
import { strings } from '../strings';
import { everythingDeleted, recordsLoaded } from './actions';
import { noteShown } from './messagesSlice';
import { attempt, storeChanges } from './saving';
import { selectAllRecords } from './selectors';
import { loadFailed } from './storageReducer';

/** The action that says what storage holds, or why it could not be read. */
export const readStorage = (database) =>
  database.load().then(recordsLoaded, (error) => loadFailed(explainFailure(error)));

/** Reads storage again, keeping on top of it the live steps that are still waiting. */
export const reload =
  () =>
  (dispatch, getState, { database, inOrder }) =>
    inOrder(async () => {
      const action = await readStorage(database);
      if (!recordsLoaded.match(action)) return dispatch(action);

      const { games, storage } = getState();
      const stored = action.payload;
      // A game that has become unreadable is kept as Redux has it while it has unsaved plays.
      const unreadable = [...new Set(storage.waiting.map((step) => step.gameId))]
        .filter((id) => stored.damaged.some((name) => name.endsWith(id)))
        .map((id) => games[id]);
      return dispatch(
        recordsLoaded({
          ...stored,
          games: [...stored.games, ...unreadable],
          waitingChanges: storage.waiting.flatMap((step) => step.changes),
        }),
      );
    });

/** Gives up on the damaged values. Games whose roster was in one get "Team 1" and "Goalie 1". */
export const discardDamaged = () => async (dispatch) => {
  const discarded = await dispatch(
    attempt(strings.storage.notDeleted, (database) => database.discardDamaged()),
  );
  await dispatch(reload());
  if (!discarded) return;
  await dispatch(
    storeChanges((state) =>
      Object.entries(recoverRoster({ ...selectAllRecords(state), events: [] })).flatMap(
        ([kind, records]) => records.map((record) => putChange(kind, record)),
      ),
    ),
  );
};

export const deleteEverything =
  () =>
  (dispatch, getState, { files }) =>
    dispatch(
      attempt(strings.storage.notDeleted, async (database) => {
        files.deleteExports();
        await database.clear();
        dispatch(everythingDeleted());
        dispatch(noteShown(strings.settings.deleted));
      }),
    );
