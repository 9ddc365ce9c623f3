import { z } from 'zod';
import { strings } from '../../strings';

import { EVENT_TYPE_IDS, isShot } from '../eventTypes';
import { fields, oneOf, wholeNumber, withDatesInOrder } from '../fields';
import { LIMITS } from '../limits';
import { HALVES, OVERTIME } from '../periods';
import { PLACEMENT_PROMPTS, PLACEMENTS } from '../placement';
import { withoutBlanks } from '../records';

export const BACKUP_FORMAT = 'goalie-tracker-backup';
export const BACKUP_VERSION = 2;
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

const optionalFlag = z.boolean({ error: strings.rules.flag }).nullish();
const flag = optionalFlag.transform((value) => value ?? false);
const period = wholeNumber(1, OVERTIME);
const record = (shape) => z.object(shape, { error: strings.rules.record });
const list = (item) => z.array(item, { error: strings.rules.list });

const position = wholeNumber(0, 100_000);
const clock = wholeNumber(0, 60 * (LIMITS.overtimeMinutes + 1));
const benchmarkChoice = {
  benchmarkGame: fields.benchmarkGame.nullish(),
  benchmarkLevel: fields.benchmarkLevel.nullish(),
};

/** The one list of a play's fields. Everything else copies a play whole. */
const PLAY_FIELDS = {
  id,
  gameId: id,
  goalieId: id,
  period,
  createdAt: instant,
  type: oneOf(EVENT_TYPE_IDS),
  placement: oneOf(PLACEMENTS).nullish(),
  position: position.nullish(),
};

const goalieChange = record({
  goalieId: id,
  period,
  position,
  clock: clock.nullish(),
  atBreak: optionalFlag,
}).transform(withoutBlanks);

/** The preferences that a backup carries. The others belong to one device. */
export const PREFERENCE_FIELDS = {
  ...benchmarkChoice,
  benchmarkChosen: optionalFlag,
  placementPrompt: oneOf(Object.keys(PLACEMENT_PROMPTS)).nullish(),
};

export const RECORD_SCHEMAS = {
  teams: record({
    id,
    name: fields.name,
    kind: fields.teamKind,
    ...benchmarkChoice,
    archived: flag,
    createdAt: instant,
  }),
  goalies: record({
    id,
    name: fields.name,
    jersey: fields.jersey.nullish(),
    teamId: id.nullish(),
    gradYear: fields.gradYear.nullish(),
    hand: fields.hand.nullish(),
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
    goalieChanges: list(goalieChange).nullish(),
    // Version 1's form of the changes.
    switches: list(record({ goalieId: id, period })).nullish(),
    periodFormat: oneOf([HALVES]).nullish(),
    periodMinutes: fields.periodMinutes.nullish(),
    overtimeSeconds: clock.nullish(),
    teamGoals: wholeNumber(0, 2 * LIMITS.eventsPerGame),
    notes: fields.notes.nullish(),
    updatedAt: instant,
    teamName: fields.nameOrBlank.nullish(),
    opponentName: fields.nameOrBlank.nullish(),
    goalieName: fields.nameOrBlank.nullish(),
  }),
  events: record({ ...PLAY_FIELDS, goalieName: fields.nameOrBlank.nullish() }).refine(
    (play) => !play.placement || isShot(play),
    { path: ['placement'], error: strings.rules.shotsOnly },
  ),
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
  preferences: record(PREFERENCE_FIELDS).nullish(),
});
