import { fields, oneOf, wholeNumber, withDatesInOrder } from '../input/fields';
import { LIMITS } from '../input/limits';
import { PLACEMENT_PROMPTS } from '../stats/placement';
import { GAME_SCHEMAS } from './gameRecords';
import { flag, id, instant, list, optionalFlag, record, uncheckedList } from './values';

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

const rosterHistory = {
  updatedAt: instant.nullish(),
  renamedAt: instant.nullish(),
  mergedAt: instant.nullish(),
  mergedIds: list(id, LIMITS.rosterRecords).nullish(),
};

export const RECORD_SCHEMAS = {
  teams: record({
    id,
    name: fields.name,
    kind: fields.teamKind,
    ...benchmarkChoice,
    archived: flag,
    createdAt: instant,
    ...rosterHistory,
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
    ...rosterHistory,
  }),
  seasons: withDatesInOrder(
    record({
      id,
      label: fields.seasonLabel,
      startDate: fields.day,
      endDate: fields.day,
      active: flag,
      createdAt: instant.nullish(),
      ...rosterHistory,
    }),
  ),
  ...GAME_SCHEMAS,
};

// Records are checked one by one, so a large bad file is refused at its first fault.
const rosterList = uncheckedList(LIMITS.rosterRecords).nullish();

export const envelopeSchema = record({
  version: wholeNumber(0, BACKUP_VERSION),
  exportedAt: instant.nullish(),
  teams: rosterList,
  goalies: rosterList,
  seasons: rosterList,
  games: uncheckedList(LIMITS.backupGames),
  events: uncheckedList(LIMITS.backupRecords),
  preferences: record(PREFERENCE_FIELDS).nullish(),
});
