import { mergeBackup, parseBackup, previewImport, ROSTER_KINDS, UserError } from '../lacrosse';
import { patchChange, putChange } from '../storage';
import { strings } from '../strings';
import { refuseWhileMissing } from './loadThunks';
import { noteShown, problemShown } from './messagesSlice';
import { PREFERENCES_ID } from './preferencesSlice';
import { rosterHandover } from './rosterChanges';
import { storeChanges, whileBusy } from './saving';
import { selectAllRecords } from './selectors';
import { selectHeldValues, selectMissingValues } from './storageStatusSlice';

/**
 * Refuses while the teams, goalies or seasons can't be read. An import would take them for absent,
 * and so make up new teams and goalies, and take games out of their seasons.
 */
function deviceRecords(state) {
  refuseWhileMissing(state, (name) => ROSTER_KINDS.includes(name));
  return selectAllRecords(state);
}

const readBackup = (text) => (dispatch, getState) => {
  const device = deviceRecords(getState());
  const { ok, cause, records } = parseBackup(text, device);
  if (!ok) {
    dispatch(problemShown({ title: strings.backup.invalid, body: cause }));
    return null;
  }
  return { records, ...previewImport(records, device) };
};

/** Resolves to a picked file's `records` and their preview, for the user to confirm, or null. */
export const pickBackup =
  () =>
  async (dispatch, getState, { files }) => {
    try {
      const text = await files.pickBackupText();
      if (text === null) return null;
      return await dispatch(whileBusy(strings.backup.reading, readBackup(text)));
    } catch (error) {
      const body =
        error instanceof UserError ? error.message : strings.backup.unreadable(error.message);
      dispatch(problemShown({ title: strings.backup.notImported, body }));
      return null;
    }
  };

function importChanges(state, records, choices) {
  const merged = mergeBackup(records, deviceRecords(state), choices);
  const { preferences, merges, seasonMoves, ...lists } = merged;
  const changes = [
    ...merges.flatMap((merge) => rosterHandover(state, merge)),
    ...seasonMoves.map(({ id, seasonId }) => patchChange('games', id, { seasonId })),
    // Whole records go last, so that a copy taken from the file is stored as it is.
    ...Object.entries(lists).flatMap(([kind, list]) => list.map((one) => putChange(kind, one))),
  ];
  // Unreadable preferences can't be written, and are no reason to refuse the records.
  const isDamaged = [...selectMissingValues(state), ...selectHeldValues(state)].includes(
    'preferences',
  );
  if (isDamaged || Object.keys(preferences).length === 0) return changes;
  return [...changes, patchChange('preferences', PREFERENCES_ID, preferences)];
}

/** `choices` holds, by a conflict's key, whether the user took the file's copy. */
export const importBackup = (records, choices) =>
  whileBusy(strings.backup.importing, async (dispatch) => {
    const imported = await dispatch(
      storeChanges((state) => importChanges(state, records, choices), strings.backup.notImported),
    );
    if (imported) dispatch(noteShown(strings.backup.imported));
    return imported;
  });
