import { mergeBackup, parseBackup, previewImport, rosterNames, UserError } from '../lacrosse';
import { patchChange, putChange } from '../storage';
import { strings } from '../strings';
import { refuseWhileMissing } from './loading';
import { noteShown, problemShown } from './messagesSlice';
import { PREFERENCES_ID } from './preferencesSlice';
import { storeChanges, whileBusy } from './saving';
import { selectAllRecords } from './selectors';

const ROSTER_KINDS = ['teams', 'goalies', 'seasons'];

/** With a list unreadable, every record in it would look unknown and be dropped or made up. */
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
  const names = rosterNames({ ...device, teams: [...records.teams, ...device.teams] });
  return { records, names, ...previewImport(records, device) };
};

/** Resolves to `{ records, names, counts, conflicts }` for the user to confirm, or null. */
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

function importChanges(state, records, takesFile) {
  const { preferences, ...merged } = mergeBackup(records, deviceRecords(state), takesFile);
  const changes = Object.entries(merged).flatMap(([kind, incoming]) =>
    incoming.map((record) => putChange(kind, record)),
  );
  if (Object.keys(preferences).length === 0) return changes;
  return [...changes, patchChange('preferences', PREFERENCES_ID, preferences)];
}

/** `takesFile` holds, by game id, the user's choice between two copies that differ. */
export const importBackup = (records, takesFile) =>
  whileBusy(strings.backup.importing, async (dispatch) => {
    const imported = await dispatch(
      storeChanges((state) => importChanges(state, records, takesFile), strings.backup.notImported),
    );
    if (imported) dispatch(noteShown(strings.backup.imported));
    return imported;
  });
