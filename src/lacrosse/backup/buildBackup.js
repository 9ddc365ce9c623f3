import { strings } from '../../strings';
import { oldestFirst } from '../filters';
import { isLargerThan, LIMITS, MAX_BACKUP_BYTES, UserError } from '../limits';
import { scoreOf } from '../stats';
import { BACKUP_FORMAT, BACKUP_VERSION, PREFERENCE_FIELDS } from './schema';

function gameRecord(game) {
  const { events, untappedGoals, ...fields } = game;
  return { ...fields, teamGoals: scoreOf(game).team };
}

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
    games: sorted.map(gameRecord),
    events: sorted.flatMap((game) => game.events),
  });
  // A backup that could not be imported would only look like safety.
  if (isLargerThan(text, MAX_BACKUP_BYTES)) {
    throw new UserError(strings.limits.backupToWrite(LIMITS.backupMegabytes));
  }
  return text;
}
