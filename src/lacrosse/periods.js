import { eventsOfGoalie } from './stats';

export const OVERTIME = 5;
export const PERIODS = [1, 2, 3, 4, OVERTIME];

export const periodLabel = (period) => (period === OVERTIME ? 'OT' : `Q${period}`);

/** [1, 2, 4] gives "Q1–Q2, Q4". */
export function formatPeriods(periods) {
  const starts = periods.filter((period) => !periods.includes(period - 1));
  const ends = periods.filter((period) => !periods.includes(period + 1));
  return starts
    .map((start, run) => [...new Set([start, ends[run]])].map(periodLabel).join('–'))
    .join(', ');
}

/** The periods that have plays, each with its plays in tapped order. */
export const eventsByPeriod = (events) =>
  PERIODS.map((period) => ({
    period,
    events: events.filter((event) => event.period === period),
  })).filter((group) => group.events.length > 0);

/**
 * A goalie has each period they made a play in, and each period they were in the cage at the end
 * of. The exception is a switch at the break made before Period +: the incoming goalie does not
 * get a finished period whose plays all belong to someone else.
 */
export function periodsInCage(game, goalieId) {
  const switches = game.switches ?? [];
  const ownEvents = eventsOfGoalie(game, goalieId);
  return PERIODS.filter((period) => {
    if (ownEvents.some((event) => event.period === period)) return true;
    if (period > game.currentPeriod) return false;
    const lastSwitch = switches.findLast((entry) => entry.period <= period);
    if (lastSwitch?.goalieId !== goalieId) return false;
    const cameInAtTheBreak =
      lastSwitch.period === period &&
      period < game.currentPeriod &&
      game.events.some((event) => event.period === period);
    return !cameInAtTheBreak;
  });
}

export const playedIn = (game, goalieId) =>
  game.activeGoalieId === goalieId || periodsInCage(game, goalieId).length > 0;

/** The game's fields after a goalie goes in. A goalie new to the game joins it. */
export const afterSwitch = (game, goalieId) => ({
  activeGoalieId: goalieId,
  goalieIds: [...new Set([...game.goalieIds, goalieId])],
  switches: [...(game.switches ?? []), { goalieId, period: game.currentPeriod }],
});

/** The game's fields in another period. Going back takes later switches back with it. */
export const afterPeriodChange = (game, period) => ({
  currentPeriod: period,
  switches: game.switches?.map((entry) => ({ ...entry, period: Math.min(entry.period, period) })),
});
