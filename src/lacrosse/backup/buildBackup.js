import { strings } from '../../strings';
import { oldestFirst } from '../reports/filters';
import { isLargerThan, LIMITS, MAX_BACKUP_BYTES } from '../input/limits';
import { UserError } from '../UserError';
import { eventsOf } from '../game/timeline';
import { gameRecordOf } from './gameRecords';
import { BACKUP_FORMAT, BACKUP_VERSION, PREFERENCE_FIELDS } from './schema';

export function buildBackup({ teams, goalies, seasons, games, preferences }, exportedAt) {
  const sorted = oldestFirst(games);
  const carried = Object.keys(PREFERENCE_FIELDS).map((field) => [field, preferences[field]]);
  const text = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    preferences: Object.fromEntries(carried),
    teams,
    goalies,
    seasons,
    games: sorted.map(gameRecordOf),
    events: sorted.flatMap(eventsOf),
  });
  // The user must not be left relying on a file that is too large to import.
  if (isLargerThan(text, MAX_BACKUP_BYTES)) {
    throw new UserError(strings.limits.backupToWrite(LIMITS.backupMegabytes));
  }
  return text;
}
