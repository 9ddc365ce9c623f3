import { buildBackup, buildCsv, buildSummary, UserError, toDay } from '../lacrosse';
import { strings } from '../strings';
import { problemShown } from './messagesSlice';
import { selectAllRecords, selectGame, selectGames, selectNames } from './selectors';
import { describeValues, selectMissingValues } from './storageStatus';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', uti: 'public.json' },
  txt: { mimeType: 'text/plain', uti: 'public.plain-text' },
};

/** Shares the file that `describe(state, now)` gives. File names hold no text of the user's. */
const shareExport =
  (describe) =>
  async (dispatch, getState, { files }) => {
    try {
      const now = new Date().toISOString();
      const { title, extension, text, dated = now } = describe(getState(), now);
      const name = `${title}-${toDay(dated)}.${extension}`;
      const missing = selectMissingValues(getState());
      if (missing.length > 0) {
        const body = strings.exports.leftOut(describeValues(missing));
        dispatch(problemShown({ title: strings.exports.incomplete, body }));
      }
      await files.shareFile({ name, text, ...FILE_TYPES[extension] });
    } catch (error) {
      const body =
        error instanceof UserError ? error.message : strings.exports.shareFailed(error.message);
      dispatch(problemShown({ title: strings.exports.notExported, body }));
    }
  };

export const exportCsv = (filters) =>
  shareExport((state) => {
    const text = buildCsv(selectGames(state), selectNames(state), filters);
    if (!text)
      throw new UserError(filters ? strings.exports.noMatchingRows : strings.exports.noRows);
    return { title: 'goalie-stats', extension: 'csv', text };
  });

// Built from Redux, so it includes plays that are still waiting to be stored.
export const exportBackup = () =>
  shareExport((state, now) => ({
    title: 'goalie-stats-backup',
    extension: 'json',
    text: buildBackup(selectAllRecords(state), now),
  }));

export const shareSummary = (gameId) =>
  shareExport((state) => {
    const game = selectGame(state, gameId);
    const text = buildSummary(game, selectNames(state));
    return { title: 'game-summary', extension: 'txt', text, dated: game.startedAt };
  });
