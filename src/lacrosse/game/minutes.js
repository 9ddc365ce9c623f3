import { lastPeriodPlayed, OVERTIME, periodsOf, regulationPeriodsOf } from './periods';
import { goalieStats, sum } from '../stats/stats';
import { isFinal } from './status';
import { playedIn, stintsOf } from './stints';
import { hasGoalieChanges } from './timeline';

const regulationSecondsOf = (game) => regulationPeriodsOf(game).length * game.periodMinutes * 60;

/** Seconds from the first faceoff to the start of a stint. NaN where that is not known. */
function secondsUntil(game, { period, isAtBreak, clock }) {
  const length = game.periodMinutes * 60;
  const periodStart = periodsOf(game).indexOf(period) * length;
  if (isAtBreak) return periodStart;
  if (period === OVERTIME) return periodStart + clock;
  return clock > length ? NaN : periodStart + length - clock;
}

/**
 * `{ seconds }`, each goalie's time in the cage by id, or `{ lacks }`, the first thing that is
 * needed to know it. Nothing is guessed.
 */
export function cageTimeOf(game) {
  if (!game.periodMinutes) return { lacks: 'periodLength' };
  if (!hasGoalieChanges(game)) return { lacks: 'goalieChanges' };
  const lastPeriod = lastPeriodPlayed(game);
  // A game ended in an early period was either cut short or scored without Period +.
  if (!isFinal(game) || lastPeriod < regulationPeriodsOf(game).at(-1)) return { lacks: 'ending' };
  if (lastPeriod === OVERTIME && !game.overtimeSeconds) return { lacks: 'overtimeLength' };

  const stints = stintsOf(game);
  const end = regulationSecondsOf(game) + (game.overtimeSeconds ?? 0);
  const times = [...stints.map((stint) => secondsUntil(game, stint)), end];
  if (times.some(Number.isNaN)) return { lacks: 'clock' };
  const seconds = {};
  for (const [index, { goalieId }] of stints.entries()) {
    const length = times[index + 1] - times[index];
    if (length < 0) return { lacks: 'clockOrder' };
    seconds[goalieId] = (seconds[goalieId] ?? 0) + length;
  }
  return { seconds };
}

/** `{ gameCount, seconds, gaa }`, pooled over those of `games` whose minutes are known, or null. */
export function minutesOf(games, goalieId) {
  const known = games
    .map((game) => ({ game, seconds: cageTimeOf(game).seconds?.[goalieId] }))
    .filter(({ seconds }) => seconds > 0);
  if (known.length === 0) return null;
  const goals = sum(known.map(({ game }) => goalieStats(game, goalieId).goalsAgainst));
  const wholeGames = sum(known.map(({ game, seconds }) => seconds / regulationSecondsOf(game)));
  return {
    gameCount: known.length,
    seconds: sum(known.map(({ seconds }) => seconds)),
    gaa: toHundredths(goals / wholeGames),
  };
}

/** Half up, also where binary fractions leave an exact half a hair short. */
export const toHundredths = (value) => Math.round(value * 100 + 1e-9) / 100;

/** 330 gives "5:30". */
export const formatClock = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Whether a clock time is all that a finished game needs to give this goalie her minutes. */
export const lacksTime = (game, goalieId) =>
  Boolean(game.periodMinutes) &&
  isFinal(game) &&
  playedIn(game, goalieId) &&
  !minutesOf([game], goalieId);
