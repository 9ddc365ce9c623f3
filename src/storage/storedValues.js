import { EVENT_TYPES, PERIODS, upgradedGame, UserError } from '../lacrosse';
import { strings } from '../strings';

// The named values in the store: one JSON array for each of these kinds, and one object per game.
export const LIST_KINDS = ['teams', 'goalies', 'seasons', 'preferences'];

const GAME_PREFIX = 'game/';
export const gameValueName = (gameId) => GAME_PREFIX + gameId;
export const gameIdIn = (name) => name.slice(GAME_PREFIX.length);
export const isGameValue = (name) => name.startsWith(GAME_PREFIX);

// These checks catch damage that would crash a screen or skew a total. They are lighter than the
// backup's schema because they run on every event at every start.
const hasTexts = (record, fields) => fields.every((field) => typeof record[field] === 'string');

const TEXT_FIELDS = {
  teams: ['id', 'name', 'kind'],
  goalies: ['id', 'name'],
  seasons: ['id', 'label', 'startDate', 'endDate'],
  preferences: ['id'],
  games: ['id', 'teamId', 'opponentId', 'startedAt', 'status', 'activeGoalieId'],
};

const isSoundGame = (game, name) =>
  hasTexts(game, TEXT_FIELDS.games) &&
  gameValueName(game.id) === name &&
  PERIODS.includes(game.currentPeriod) &&
  game.goalieIds.includes(game.activeGoalieId) &&
  (game.goalieChanges ?? game.switches ?? []).every(({ period }) => PERIODS.includes(period)) &&
  game.events.every(
    (event) =>
      typeof event.id === 'string' &&
      event.gameId === game.id &&
      EVENT_TYPES[event.type] !== undefined &&
      PERIODS.includes(event.period),
  );

/** Parsing gives each play its own copy of two ids. Sharing them cuts the memory and so the start-up. */
function withSharedIds(game) {
  for (const event of game.events) {
    event.gameId = game.id;
    event.goalieId = game.goalieIds.find((id) => id === event.goalieId) ?? event.goalieId;
  }
  return game;
}

/** A stored value that can't be read. Nothing is written over it unless the user says so. */
export class DamagedError extends UserError {
  constructor(valueName) {
    super(strings.storage.damaged);
    this.valueName = valueName;
  }
}

/** The value that `text` holds, in today's format, or null when it is damaged. */
export function parseValue(name, text) {
  try {
    const value = JSON.parse(text);
    if (isGameValue(name))
      return isSoundGame(value, name) ? upgradedGame(withSharedIds(value)) : null;
    return value.every((record) => hasTexts(record, TEXT_FIELDS[name])) ? value : null;
  } catch {
    return null;
  }
}
