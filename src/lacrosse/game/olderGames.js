import { groupBy, withoutBlanks } from '../records';
import { isGoaliePlay } from '../stats/eventTypes';
import { OVERTIME, periodAfter, periodsOf } from './periods';
import { isInProgress } from './status';
import { goalieLine, isGoalieLine, isPlay, PERIOD_LINE, playOf, withTimeline } from './timeline';

// Before version 3 a game had no timeline. Each event named its goalie and period, and the goalie
// lines stood beside the events: as `goalieChanges` in version 2, and as `switches` in version 1.
// This is the only file that reads those.

/** The goalie lines of a game in any version. */
export const goalieLinesIn = (game) =>
  game.timeline?.filter(isGoalieLine) ?? game.goalieChanges ?? game.switches ?? [];

/** Whether a game with these events names only periods that its format has. */
export const hasOnlyItsPeriods = (game, events) =>
  [{ period: game.currentPeriod }, ...events, ...(game.timeline ? [] : goalieLinesIn(game))].every(
    ({ period }) => periodsOf(game).includes(period),
  );

/** In version 2, a line or a play entered late has a `position` among the entries of its period. */
function byPosition(entries) {
  const ordered = entries.filter((entry) => entry.position === undefined);
  const placed = entries.filter((entry) => entry.position !== undefined);
  for (const { position, ...entry } of placed.sort((a, b) => a.position - b.position)) {
    ordered.splice(position, 0, entry);
  }
  return ordered;
}

/** A version 1 switch has only a period. It goes before her first play there, or else at the end. */
function withSwitches(plays, switches, starter) {
  const entries = [...plays];
  let from = 0;
  for (const line of switches) {
    const isHers = (play) => line === starter || play.goalieId === line.goalieId;
    while (from < entries.length && !isHers(entries[from])) from += 1;
    // Version 1 gave her the whole period if nobody else had a play in it.
    entries.splice(from, 0, { ...line, atBreak: plays.every(isHers) });
    from += 1;
  }
  return entries;
}

/**
 * Gives each of a period's entries a `rank` to be sorted by. Version 2 read a line as being at a
 * break even across Team Goals, so such a line is ranked just after that break's period line.
 */
function ranked(game, entries, period, isLastPeriod) {
  const showsTime = (entry) => (isPlay(entry) ? isGoaliePlay(entry) : entry.clock !== undefined);
  const [first, last] = [entries.findIndex(showsTime), entries.findLastIndex(showsTime)];
  const lastAtStart =
    first < 0 ? entries.findLastIndex((entry) => entry.atBreak || isLastPeriod) : first;
  const rankOf = (entry, index) => {
    if (isPlay(entry) || showsTime(entry)) return period + 0.5;
    if (index <= lastAtStart) return period;
    return index > last && !isLastPeriod ? periodAfter(game, period) : period + 0.5;
  };
  return entries.map((entry, index) => ({ entry, rank: rankOf(entry, index) }));
}

/** Drops each untimed line that was read as nothing: a repeat, or a slip undone before her first play. */
function withoutIdleLines(all) {
  const telling = all.filter(({ entry }) => !isPlay(entry) || isGoaliePlay(entry));
  const idle = new Set();
  let inCage;
  telling.forEach(({ entry, rank }, index) => {
    if (!isGoalieLine(entry)) return;
    const next = telling[index + 1]?.entry;
    const isSlip = isGoalieLine(next) && (next.clock === undefined || !Number.isInteger(rank));
    if (entry.clock === undefined && (isSlip || entry.goalieId === inCage)) idle.add(entry);
    else inCage = entry.goalieId;
  });
  return all.filter(({ entry }) => !idle.has(entry));
}

/**
 * The game in today's form, where `entriesIn(period)` gives a period's events and goalie lines in
 * order. Wherever the two disagree the plays win, and the lines follow them.
 */
export function withLinesFollowingPlays(older, entriesIn) {
  const {
    events,
    goalieChanges,
    switches,
    activeGoalieId,
    currentPeriod,
    overtimeSeconds,
    ...game
  } = older;
  const latest = Math.max(currentPeriod, ...events.map(({ period }) => period));
  const lastPeriod = overtimeSeconds ? OVERTIME : latest;
  const periods = periodsOf(game).filter((period) => period <= lastPeriod);
  const all = periods.slice(1).map((period) => ({ entry: PERIOD_LINE, rank: period }));
  let inCage;
  for (const period of periods) {
    const entries = [];
    for (const entry of entriesIn(period)) {
      if (isGoalieLine(entry)) inCage = entry.goalieId;
      else if (entry.goalieId !== inCage && isGoaliePlay(entry)) {
        inCage = entry.goalieId;
        const isBeforeHer = (other) => !isPlay(other) || other.goalieId !== inCage;
        entries.splice(entries.findLastIndex(isBeforeHer) + 1, 0, goalieLine(inCage));
      }
      entries.push(entry);
    }
    // The next tap must still go to the goalie whom Live Game was showing.
    const isShowing = isInProgress(game) && currentPeriod === latest;
    if (period === lastPeriod && (!inCage || (isShowing && inCage !== activeGoalieId))) {
      entries.push(goalieLine(activeGoalieId));
    }
    all.push(...ranked(game, entries, period, period >= latest));
  }
  const starter = all.find(({ entry }) => isGoalieLine(entry));
  Object.assign(starter, { entry: goalieLine(starter.entry.goalieId), rank: 0 });

  // Lines are numbered by their place, so that two devices upgrade one game to the same copy.
  const timeline = withoutIdleLines(all.sort((a, b) => a.rank - b.rank)).map(({ entry }, index) => {
    const { type, goalieId, clock } = entry;
    return isPlay(entry) ? playOf(entry) : withoutBlanks({ id: index + 1, type, goalieId, clock });
  });
  if (overtimeSeconds) game.ending = { period: OVERTIME, clock: overtimeSeconds };
  return withTimeline({ ...game, tapOrder: events.map(({ id }) => id) }, timeline);
}

/** A game of any version, with its `events` if it has no timeline, in today's form. */
export function upgradedGame(game) {
  if (game.timeline) return game;
  if (!hasOnlyItsPeriods(game, game.events))
    throw new RangeError('The game has an unknown period.');
  const lines = goalieLinesIn(game).map((line) => ({ ...line, ...goalieLine(line.goalieId) }));
  const byPeriod = groupBy([...lines, ...game.events], ({ period }) => period);
  return withLinesFollowingPlays(game, (period) => {
    const entries = byPosition(byPeriod.get(period) ?? []);
    if (game.goalieChanges) return entries;
    return withSwitches(entries.filter(isPlay), entries.filter(isGoalieLine), lines[0]);
  });
}
