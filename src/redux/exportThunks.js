import { buildBackup, buildCsv, lastBackupAfterExport, toDay, UserError } from '../lacrosse';
import { strings } from '../strings';
import { problemShown } from './messagesSlice';
import { choosePreferences } from './preferencesSlice';
import { selectAllRecords, selectGames, selectGamesNotBackedUp, selectNames } from './selectors';
import { describeValues, selectMissingValues } from './storageStatusSlice';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', uti: 'public.json' },
};

/**
 * Runs `work(files)`, which gives null if the device dropped the call. Resolves to whether it
 * worked, and shows the cause of a failure.
 */
const sharing =
  (work) =>
  async (dispatch, getState, { files }) => {
    try {
      return (await work(files)) !== null;
    } catch (error) {
      const body =
        error instanceof UserError ? error.message : strings.exports.shareFailed(error.message);
      dispatch(problemShown({ title: strings.exports.notExported, body }));
      return false;
    }
  };

/** Shares the text that `build(state, now)` gives. File names hold no text of the user's. */
const shareExport = (title, extension, build) => (dispatch, getState) =>
  dispatch(
    sharing(async (files) => {
      const now = new Date().toISOString();
      const text = build(getState(), now);
      const missing = selectMissingValues(getState());
      if (missing.length > 0) {
        const body = strings.exports.leftOut(describeValues(missing));
        dispatch(problemShown({ title: strings.exports.incomplete, body }));
      }
      const name = `${title}-${toDay(now)}.${extension}`;
      return files.shareFile({ name, text, ...FILE_TYPES[extension] });
    }),
  );

export const exportCsv = (filters) =>
  shareExport('goalie-stats', 'csv', (state) => {
    const text = buildCsv(selectAllRecords(state), selectNames(state), filters);
    if (text) return text;
    throw new UserError(filters ? strings.exports.noMatchingRows : strings.exports.noRows);
  });

/**
 * The backup is built from Redux, so it includes plays that are still waiting to be stored.
 * Resolves to `{ lastBackupAt }` where that must wait for the user's word that the file was saved,
 * and otherwise to null.
 */
export const exportBackup =
  () =>
  async (dispatch, getState, { files }) => {
    const made = { lastBackupAt: lastBackupAfterExport(selectGames(getState())) };
    const isShared = await dispatch(
      shareExport('goalie-stats-backup', 'json', (state, now) =>
        buildBackup(selectAllRecords(state), now),
      ),
    );
    if (!isShared || selectGamesNotBackedUp(getState()).length === 0) return null;
    if (files.hidesCancel) return made;
    await dispatch(choosePreferences(made));
    return null;
  };

/** To the share sheet as message text, or in a browser to the clipboard. */
export const shareMessage = (text) => sharing((files) => files.shareText(text));
