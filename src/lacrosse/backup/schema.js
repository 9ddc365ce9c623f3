import { z } from 'zod';
import { strings } from '../../strings';
import { fields, oneOf, wholeNumber, withDatesInOrder } from '../input/fields';
import { PLACEMENT_PROMPTS } from '../stats/placement';
import { GAME_SCHEMAS } from './gameRecords';
import { flag, id, instant, optionalFlag, record } from './values';

export const BACKUP_FORMAT = 'goalie-tracker-backup';
export const BACKUP_VERSION = 3;
export const BACKUP_KINDS = ['teams', 'goalies', 'seasons', 'games', 'events'];

const benchmarkChoice = {
  benchmarkGame: fields.benchmarkGame.nullish(),
  benchmarkLevel: fields.benchmarkLevel.nullish(),
};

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
  ...GAME_SCHEMAS,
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
