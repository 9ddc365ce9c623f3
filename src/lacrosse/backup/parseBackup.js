import { strings } from '../../strings';
import { LIMITS, MAX_BACKUP_BYTES } from '../input/limits';
import { UserError } from '../UserError';
import { groupBy, idsOf, withoutBlanks } from '../records';
import { idsMeaning } from '../roster/merging';
import { faultOf } from './gameRecords';
import { recoverRoster } from './recoverRoster';
import {
  BACKUP_FORMAT,
  BACKUP_KINDS,
  BACKUP_VERSION,
  envelopeSchema,
  RECORD_SCHEMAS,
} from './schema';

const EMPTY_DEVICE = { teams: [], goalies: [], games: [] };

function hasMoreThan(limit, marks, text) {
  let found = 0;
  for (const mark of marks) {
    for (let at = text.indexOf(mark); at >= 0; at = text.indexOf(mark, at + 1)) {
      if ((found += 1) > limit) return true;
    }
  }
  return false;
}

function readJson(text) {
  if (text.length > MAX_BACKUP_BYTES) {
    throw new UserError(strings.limits.backupToRead(LIMITS.backupMegabytes));
  }
  // Once parsed, text such as "[]" takes a hundred times the memory, so its parts are counted first.
  if (
    hasMoreThan(LIMITS.backupRecords, '[{', text) ||
    hasMoreThan(LIMITS.backupValues, ',', text)
  ) {
    throw new UserError(strings.limits.backupParts(LIMITS.backupRecords, LIMITS.backupValues));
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
    const see = (id) => {
      if (seenIds.has(id)) throw new UserError(strings.backup.repeatedId(place(), id));
      seenIds.add(id);
    };
    see(record.id);
    record.mergedIds?.forEach(see);
    return record;
  });
}

function refuseStrayEvents(events, games) {
  const gameIds = idsOf(games);
  const stray = events.findIndex((event) => !gameIds.has(event.gameId));
  if (stray >= 0)
    throw new UserError(strings.backup.strayEvent(strings.backup.place('events', stray + 1)));
}

/** If two games held plays with one id, the next backup would be refused for repeating it. */
function refuseBorrowedIds(events, storedGames) {
  if (storedGames.length === 0) return;
  const gameOfEvent = new Map(events.map((event) => [event.id, event.gameId]));
  for (const game of storedGames) {
    const borrowed = game.tapOrder.find((id) => (gameOfEvent.get(id) ?? game.id) !== game.id);
    if (borrowed) throw new UserError(strings.backup.borrowedId(borrowed));
  }
}

function refuseImpossibleGames(games, events) {
  const eventsByGame = groupBy(events, (event) => event.gameId);
  games.forEach((game, index) => {
    const place = strings.backup.place('games', index + 1);
    const fault = faultOf(game, eventsByGame.get(game.id) ?? [], place);
    if (fault) throw new UserError(fault);
  });
}

/** Older backups carry names on games and events. Those are stored only on teams and goalies. */
function withoutNames(record) {
  if (!record.teamName && !record.opponentName && !record.goalieName) return record;
  const { teamName, opponentName, goalieName, ...fields } = record;
  return fields;
}

function readBackup(text, device) {
  const file = readEnvelope(text);
  const [teams, goalies, seasons, games, allEvents] = BACKUP_KINDS.map((kind) =>
    readRecords(kind, file[kind]),
  );
  refuseStrayEvents(allEvents, [...games, ...device.games]);
  // A game is imported whole or not at all, so plays whose game is not in the file are left out.
  const gameIds = idsOf(games);
  const events = allEvents.filter((event) => gameIds.has(event.gameId));
  refuseImpossibleGames(games, events);
  refuseBorrowedIds(events, device.games);
  // A merged record's id means its survivor, so that record is not recreated either.
  const known = (...lists) =>
    lists
      .flat()
      .flatMap(idsMeaning)
      .map((id) => ({ id }));
  const recovered = recoverRoster({
    teams: known(teams, device.teams),
    goalies: known(goalies, device.goalies),
    games,
    events,
  });
  return {
    teams: [...teams, ...recovered.teams],
    goalies: [...goalies, ...recovered.goalies],
    seasons,
    games: games.map(withoutNames),
    events: events.map(withoutNames),
    eventsLeftOut: allEvents.length - events.length,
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
