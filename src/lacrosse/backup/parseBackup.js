import { strings } from '../../strings';
import { LIMITS, MAX_BACKUP_BYTES, UserError } from '../limits';
import { withoutBlanks } from '../records';
import { recoverRoster } from './recoverRoster';
import {
  BACKUP_FORMAT,
  BACKUP_KINDS,
  BACKUP_VERSION,
  envelopeSchema,
  RECORD_SCHEMAS,
} from './schema';

const EMPTY_DEVICE = { teams: [], goalies: [], games: [] };

function readJson(text) {
  if (text.length > MAX_BACKUP_BYTES) {
    throw new UserError(strings.limits.backupToRead(LIMITS.backupMegabytes));
  }
  try {
    // trim() also drops a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new UserError(strings.backup.notJson);
  }
}

function checked(schema, value, describePlace) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const found = path.reduce((inner, key) => inner?.[key], value);
  throw new UserError(strings.backup.badField(describePlace(), path.join('.'), found, message));
}

function readEnvelope(text) {
  const file = readJson(text);
  if (file?.format !== BACKUP_FORMAT) throw new UserError(strings.backup.otherFormat);
  if (Number.isInteger(file.version) && file.version > BACKUP_VERSION) {
    throw new UserError(strings.backup.newerVersion);
  }
  return checked(envelopeSchema, file, () => strings.backup.theFile);
}

function readRecords(kind, entries) {
  const seenIds = new Set();
  return (entries ?? []).map((entry, index) => {
    const place = () => strings.backup.place(kind, index + 1);
    const record = withoutBlanks(checked(RECORD_SCHEMAS[kind], entry, place));
    if (seenIds.has(record.id)) throw new UserError(strings.backup.repeatedId(place(), record.id));
    seenIds.add(record.id);
    return record;
  });
}

function refuseStrayEvents(events, games) {
  const gameIds = new Set(games.map((game) => game.id));
  const stray = events.findIndex((event) => !gameIds.has(event.gameId));
  if (stray >= 0)
    throw new UserError(strings.backup.strayEvent(strings.backup.place('events', stray + 1)));
}

/** Older backups carry names on games and events; once recovered, those are the roster's. */
function withoutNames(record) {
  if (!record.teamName && !record.opponentName && !record.goalieName) return record;
  const { teamName, opponentName, goalieName, ...fields } = record;
  return fields;
}

function readBackup(text, device) {
  const file = readEnvelope(text);
  const [teams, goalies, seasons, games, events] = BACKUP_KINDS.map((kind) =>
    readRecords(kind, file[kind]),
  );
  refuseStrayEvents(events, [...games, ...device.games]);
  const recovered = recoverRoster({
    teams: [...teams, ...device.teams],
    goalies: [...goalies, ...device.goalies],
    games,
    events,
  });
  return {
    teams: [...teams, ...recovered.teams],
    goalies: [...goalies, ...recovered.goalies],
    seasons,
    games: games.map(withoutNames),
    events: events.map(withoutNames),
    preferences: withoutBlanks(file.preferences ?? {}),
  };
}

/**
 * Gives `{ ok: true, counts, records }` or `{ ok: false, cause }`, and changes nothing.
 * `device` holds the records already stored: the file may refer to them, and they are never
 * recreated.
 */
export function parseBackup(text, device = EMPTY_DEVICE) {
  try {
    const records = readBackup(text, device);
    const counts = Object.fromEntries(BACKUP_KINDS.map((kind) => [kind, records[kind].length]));
    return { ok: true, counts, records };
  } catch (error) {
    if (error instanceof UserError) return { ok: false, cause: error.message };
    throw error;
  }
}
