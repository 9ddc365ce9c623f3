import { strings } from '../../strings';
import { EVENT_TYPES, EVENT_TYPE_IDS, typesOfShot } from './eventTypes';
import { oncePerRecord } from '../records';
import { eventsOf, isPlay } from '../game/timeline';

const SAVE_TYPES = typesOfShot('save');
const GOAL_TYPES = typesOfShot('goal');
const NO_PLAYS = Object.fromEntries(EVENT_TYPE_IDS.map((type) => [type, 0]));

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** To one decimal, or null for 0 of 0. Whole-number arithmetic makes exact halves round up. */
export const percent = (part, whole) =>
  whole === 0 ? null : Math.floor((2000 * part + whole) / (2 * whole)) / 10;

/** What stands in for a figure that is not known. */
export const NO_FIGURE = '—';

export const formatPercent = (value) => (value === null ? NO_FIGURE : `${value.toFixed(1)}%`);

export const formatGaa = (gaa) => gaa.toFixed(2);

export const formatStatLine = ({ saves, goalsAgainst, savePct }) =>
  strings.stats.line(saves, goalsAgainst, formatPercent(savePct));

/** With a true minus sign, which is how the app shows every negative number. */
export const formatNumber = (value) => String(value).replace('-', '−');

export const formatSigned = (value) => (value > 0 ? `+${value}` : formatNumber(value));

/** The lines that add up to the Goalie Game Score. */
export const ggsItems = (counts) =>
  EVENT_TYPE_IDS.filter((type) => counts[type] > 0 && EVENT_TYPES[type].ggs !== 0).map((type) => ({
    type,
    count: counts[type],
    each: EVENT_TYPES[type].ggs,
    points: counts[type] * EVENT_TYPES[type].ggs,
  }));

/** Every stat, from how often each type was tapped: `{ save: 3, goal_against: 1 }`. */
export function statsFromCounts(someCounts) {
  const counts = { ...NO_PLAYS, ...someCounts };
  const saves = sum(SAVE_TYPES.map((type) => counts[type]));
  const goalsAgainst = sum(GOAL_TYPES.map((type) => counts[type]));
  const shots = saves + goalsAgainst;
  const clearAttempts = counts.clear + counts.failed_clear;
  const manDownShots = counts.man_up_save + counts.man_down_goal_against;
  return {
    counts,
    saves,
    goalsAgainst,
    shots,
    clearAttempts,
    manDownShots,
    savePct: percent(saves, shots),
    clearPct: percent(counts.clear, clearAttempts),
    manDownSavePct: percent(counts.man_up_save, manDownShots),
    shouldSaveShare: percent(counts.should_save_goal, goalsAgainst),
    ggs: sum(EVENT_TYPE_IDS.map((type) => counts[type] * EVENT_TYPES[type].ggs)),
  };
}

export function statsOf(events) {
  const counts = { ...NO_PLAYS };
  for (const event of events) counts[event.type] += 1;
  return statsFromCounts(counts);
}

export const eventsOfGoalie = (game, goalieId) =>
  eventsOf(game).filter((event) => event.goalieId === goalieId);

export const goalieStats = (game, goalieId) => statsOf(eventsOfGoalie(game, goalieId));

export const gameStats = oncePerRecord((game) => statsOf(game.timeline.filter(isPlay)));
