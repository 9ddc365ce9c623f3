import { buildBackup, buildCsv, latestOf, toDay, UserError } from '../lacrosse';
import { strings } from '../strings';
import { problemShown } from './messagesSlice';
import { choosePreferences } from './preferencesSlice';
import { selectAllRecords, selectGames, selectNames } from './selectors';
import { describeValues, selectMissingValues } from './storageStatusSlice';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', uti: 'public.json' },
};

/** Runs `work(files)`. Resolves to whether it worked, and shows why not. */
const sharing =
  (work) =>
  async (dispatch, getState, { files }) => {
    try {
      await work(files);
      return true;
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
      await files.shareFile({ name, text, ...FILE_TYPES[extension] });
    }),
  );

export const exportCsv = (filters) =>
  shareExport('goalie-stats', 'csv', (state) => {
    const text = buildCsv(selectAllRecords(state), selectNames(state), filters);
    if (text) return text;
    throw new UserError(filters ? strings.exports.noMatchingRows : strings.exports.noRows);
  });

// Built from Redux, so it includes plays that are still waiting to be stored.
export const exportBackup = () => async (dispatch, getState) => {
  // A game's own time counts too, since it may come from a clock that runs ahead.
  const lastBackupAt = selectGames(getState())
    .map((game) => game.updatedAt)
    .reduce(latestOf, new Date().toISOString());
  const isShared = await dispatch(
    shareExport('goalie-stats-backup', 'json', (state, now) =>
      buildBackup(selectAllRecords(state), now),
    ),
  );
  if (isShared) await dispatch(choosePreferences({ lastBackupAt }));
};

/** To the share sheet as message text, or in a browser to the clipboard. */
export const shareMessage = (text) => sharing((files) => files.shareText(text));
