import { UserError } from '../lacrosse';
import { strings } from '../strings';

// A browser throws QuotaExceededError; Android's SQLite says "database or disk is full".
export const isStoreFull = (error) =>
  /quota|disk is full|SQLITE_FULL/i.test(`${error?.name} ${error?.message}`);

/** What to tell the user about a failed read or write. */
export function explainFailure(error) {
  if (error instanceof UserError) return error.message;
  return isStoreFull(error) ? strings.storage.full : strings.storage.failed(error?.message);
}
