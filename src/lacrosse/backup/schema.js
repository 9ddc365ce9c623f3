import { z } from 'zod';
import { strings } from '../../strings';
import { BENCHMARK_GAMES, BENCHMARK_LEVELS } from '../benchmarks';
import { EVENT_TYPE_IDS } from '../eventTypes';
import { fields, oneOf, wholeNumber, withDatesInOrder } from '../fields';
import { LIMITS } from '../limits';
import { OVERTIME } from '../periods';

export const BACKUP_FORMAT = 'goalie-tracker-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_KINDS = ['teams', 'goalies', 'seasons', 'games', 'events'];

// The app writes UUIDs. Ids become storage keys and object keys, so "constructor" is not one.
const RESERVED = Object.getOwnPropertyNames(Object.prototype).join('|');
const id = z
  .string({ error: strings.rules.id })
  .regex(new RegExp(`^(?!(?:${RESERVED})$)[\\w.:-]{1,64}$`), strings.rules.id);

const STORED_INSTANT = /^.{10}T.{8}\.\d{3}Z$/;
const unlessStored = (rewrite) => (value) => (STORED_INSTANT.test(value) ? value : rewrite(value));
const isoInstant = z
  .string({ error: strings.rules.instant })
  // Other tools write a space for the T, or +0200 for +02:00.
  .overwrite(unlessStored((value) => value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')))
  .pipe(
    z.iso
      .datetime({ offset: true, error: strings.rules.instant, abort: true })
      .overwrite(unlessStored((value) => new Date(value).toISOString())),
  );
// A local time at either end of the years 0000 to 9999 can lie outside them in UTC.
const edgeInstant = z
  .string()
  .refine((value) => /^(\+010000|-000001)-/.test(value) && new Date(value).toJSON() === value, {
    abort: true,
  });
const instant = z.union([isoInstant, edgeInstant], { error: strings.rules.instant });

const flag = z
  .boolean({ error: strings.rules.flag })
  .nullish()
  .transform((value) => value ?? false);
const period = wholeNumber(1, OVERTIME);
const record = (shape) => z.object(shape, { error: strings.rules.record });
const list = (item) => z.array(item, { error: strings.rules.list });

export const RECORD_SCHEMAS = {
  teams: record({
    id,
    name: fields.name,
    kind: fields.teamKind,
    archived: flag,
    createdAt: instant,
  }),
  goalies: record({
    id,
    name: fields.name,
    jersey: fields.jersey.nullish(),
    teamId: id.nullish(),
    gradYear: fields.gradYear.nullish(),
    archived: flag,
    createdAt: instant,
  }),
  seasons: withDatesInOrder(
    record({
      id,
      label: fields.seasonLabel,
      startDate: fields.day,
      endDate: fields.day,
      active: flag,
    }),
  ),
  games: record({
    id,
    teamId: id,
    opponentId: id,
    seasonId: id.nullish(),
    startedAt: instant,
    location: fields.location.nullish(),
    homeAway: fields.homeAway,
    status: fields.status,
    currentPeriod: period,
    activeGoalieId: id,
    goalieIds: list(id),
    switches: list(record({ goalieId: id, period })).nullish(),
    teamGoals: wholeNumber(0, 2 * LIMITS.eventsPerGame),
    notes: fields.notes.nullish(),
    updatedAt: instant,
    teamName: fields.nameOrBlank.nullish(),
    opponentName: fields.nameOrBlank.nullish(),
    goalieName: fields.nameOrBlank.nullish(),
  }),
  events: record({
    id,
    gameId: id,
    goalieId: id,
    period,
    createdAt: instant,
    type: oneOf(EVENT_TYPE_IDS),
    goalieName: fields.nameOrBlank.nullish(),
  }),
};

// Records are checked one by one, so a large bad file is refused at its first fault.
const unchecked = z.custom(Array.isArray, strings.rules.list);

export const envelopeSchema = record({
  version: wholeNumber(0, BACKUP_VERSION),
  exportedAt: instant.nullish(),
  teams: unchecked.nullish(),
  goalies: unchecked.nullish(),
  seasons: unchecked.nullish(),
  games: unchecked,
  events: unchecked,
  preferences: record({
    benchmarkLevel: oneOf(BENCHMARK_LEVELS).nullish(),
    benchmarkGame: oneOf(BENCHMARK_GAMES).nullish(),
  }).nullish(),
});
