import { countMerge, mergeBackup, parseBackup, UserError } from '../lacrosse';
import { putChange } from '../storage';
import { strings } from '../strings';
import { busyShown, noteShown, problemShown } from './messagesSlice';
import { storeChanges } from './saving';
import { selectAllRecords } from './selectors';

const PAINT_MS = 30;

async function whileBusy(dispatch, message, work) {
  dispatch(busyShown(message));
  try {
    // The work blocks the thread, so the message has to be drawn first.
    await new Promise((resolve) => setTimeout(resolve, PAINT_MS));
    return await work();
  } finally {
    dispatch(busyShown(null));
  }
}

/** Resolves to `{ records, counts }` for the user to confirm, or null. Changes nothing. */
export const pickBackup =
  () =>
  async (dispatch, getState, { files }) => {
    try {
      const text = await files.pickBackupText();
      if (text === null) return null;
      return await whileBusy(dispatch, strings.backup.reading, () => {
        const device = selectAllRecords(getState());
        const { ok, cause, records } = parseBackup(text, device);
        if (ok) return { records, counts: countMerge(records, device) };
        dispatch(problemShown({ title: strings.backup.invalid, body: cause }));
        return null;
      });
    } catch (error) {
      const body =
        error instanceof UserError ? error.message : strings.backup.unreadable(error.message);
      dispatch(problemShown({ title: strings.backup.notImported, body }));
      return null;
    }
  };

function importChanges(records, state) {
  const changes = Object.entries(mergeBackup(records, selectAllRecords(state))).flatMap(
    ([kind, merged]) => merged.map((record) => putChange(kind, record)),
  );
  if (Object.keys(records.preferences).length === 0) return changes;
  return [...changes, putChange('preferences', { ...state.preferences, ...records.preferences })];
}

export const importBackup = (records) => (dispatch) =>
  whileBusy(dispatch, strings.backup.importing, async () => {
    const imported = await dispatch(
      storeChanges((state) => importChanges(records, state), strings.backup.notImported),
    );
    if (imported) dispatch(noteShown(strings.backup.imported));
    return imported;
  });
