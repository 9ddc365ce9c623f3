import {
  canPlaceEveryEntry,
  EVENT_TYPES,
  isGoalieLine,
  isPlay,
  upgradedGame,
  UserError,
} from '../lacrosse';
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
  games: ['id', 'teamId', 'opponentId', 'startedAt', 'status'],
};

function isSoundGame(game, name) {
  const { timeline, tapOrder, goalieIds } = game;
  const plays = timeline.filter(isPlay);
  const isTapped = ({ id }, index) => id === tapOrder[index] || tapOrder.includes(id);
  return (
    hasTexts(game, TEXT_FIELDS.games) &&
    gameValueName(game.id) === name &&
    canPlaceEveryEntry(game) &&
    timeline
      .filter(isGoalieLine)
      .every(({ goalieId }) => goalieId && goalieIds.includes(goalieId)) &&
    plays.every(({ id, type }) => typeof id === 'string' && EVENT_TYPES[type] !== undefined) &&
    plays.length === tapOrder.length &&
    plays.every(isTapped)
  );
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
    if (isGameValue(name)) {
      const game = upgradedGame(value);
      return isSoundGame(game, name) ? game : null;
    }
    return value.every((record) => hasTexts(record, TEXT_FIELDS[name])) ? value : null;
  } catch {
    return null;
  }
}
