import { isGoaliePlay } from '../stats/eventTypes';
import { goalieStats, sum } from '../stats/stats';
import { OVERTIME, periodsOf, regulationPeriodsOf } from './periods';
import { isFinal } from './status';
import { playedIn, stintsOf } from './stints';

// In this file, a time that is not known is NaN, so that every sum with it is not known either.

const regulationSecondsOf = (game) => regulationPeriodsOf(game).length * game.periodMinutes * 60;

function secondsOnClock(game, { period, isAtBreak, clock }) {
  const length = game.periodMinutes * 60;
  const periodStart = periodsOf(game).indexOf(period) * length;
  if (isAtBreak) return periodStart;
  if (period === OVERTIME) return periodStart + clock;
  return clock > length ? NaN : periodStart + length - clock;
}

/**
 * Why the clock time at one end of a stint can't be right, or null if it can. Such a time is refused
 * when it is typed, but a later fix or a new period length can still make a stored one wrong.
 */
export function clockFault(game, moment) {
  if (moment.clock === undefined) return null;
  if (moment.period !== OVERTIME && moment.clock > game.periodMinutes * 60) return 'tooLong';
  const stints = stintsOf(game);
  const split = stints.findIndex((stint) => stint.end === moment) + 1;
  const gapTo = (other) => secondsOnClock(game, other) - secondsOnClock(game, moment);
  const gaps = stints.map(({ start, end }, index) => (index < split ? -gapTo(start) : gapTo(end)));
  if (gaps.some((gap) => gap < 0)) return 'outOfOrder';
  return stints.some(({ plays }, index) => gaps[index] === 0 && plays.some(isGoaliePlay))
    ? 'leavesNoTime'
    : null;
}

/** Seconds from the first face-off to one end of a stint. */
const secondsUntil = (game, moment) =>
  clockFault(game, moment) ? NaN : secondsOnClock(game, moment);

/** Only her own stints count, so an untimed change between two others leaves her time known. */
function secondsInCage(game, goalieId) {
  if (!isFinal(game) || !game.periodMinutes) return NaN;
  const hers = stintsOf(game).filter((stint) => stint.goalieId === goalieId);
  return sum(hers.map(({ start, end }) => secondsUntil(game, end) - secondsUntil(game, start)));
}

/** `{ gameCount, seconds, gaa }`, pooled over those of `games` whose minutes are known, or null. */
export function minutesOf(games, goalieId) {
  const known = games
    .map((game) => ({ game, seconds: secondsInCage(game, goalieId) }))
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
  Number.isNaN(secondsInCage(game, goalieId));
