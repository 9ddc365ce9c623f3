import { UserError } from '../lacrosse';
import { strings } from '../strings';

// A browser throws QuotaExceededError, and Android's SQLite says "database or disk is full".
// iOS says only that it failed to write, which in an app's own folder means a full disk.
const FULL = /quota|disk is full|SQLITE_FULL|Failed to write (value|manifest)/i;

// On phones a batch rejects with a list of errors.
const errorsIn = (failure) => [failure].flat();

export const isStoreFull = (failure) =>
  errorsIn(failure).some((error) => FULL.test(`${error?.name} ${error?.message}`));

/** What to tell the user about a failed read or write. */
export function explainFailure(failure) {
  if (failure instanceof UserError) return failure.message;
  if (isStoreFull(failure)) return strings.storage.full;
  return strings.storage.failed(errorsIn(failure)[0]?.message);
}
