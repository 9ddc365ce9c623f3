import { oncePerRecord, withoutBlanks } from '../records';
import { periodAfter, periodsOf } from './periods';

// A game's `timeline` is its plays, goalie lines and period lines, in the order that they happened,
// and it starts with a goalie line. Nothing else says who was in the cage or what period it was.
// `tapOrder` lists the ids of the plays in the order that they were entered, which Undo follows.

/** This is room for two goalie lines around every play of a full game, and then some. */
export const MAX_LINES = 5000;

export const goalieLine = (goalieId) => ({ type: 'goalie', goalieId });
export const PERIOD_LINE = { type: 'period' };

export const isGoalieLine = (entry) => entry?.type === 'goalie';
export const isPeriodLine = (entry) => entry.type === 'period';
export const isPlay = (entry) => !isGoalieLine(entry) && !isPeriodLine(entry);

/** Whether every entry gets a goalie and a period that the game's format has. */
export const canPlaceEveryEntry = (game) =>
  isGoalieLine(game.timeline[0]) &&
  game.timeline.filter(isPeriodLine).length < periodsOf(game).length;

/** The fields of a game that has only just begun. */
export const startingWith = (goalieId) => ({
  timeline: [{ id: 1, ...goalieLine(goalieId) }],
  tapOrder: [],
});

/** The entries with the fields that follow from their place: the goalie and period before each. */
export const timelineOf = oncePerRecord((game) => {
  let goalieId;
  let period = 1;
  return game.timeline.map((entry) => {
    if (isGoalieLine(entry)) goalieId = entry.goalieId;
    if (isPeriodLine(entry)) period = periodAfter(game, period);
    return { gameId: game.id, goalieId, period, ...entry };
  });
});

/** An event as the timeline stores it. */
export const playOf = ({ gameId, goalieId, period, ...play }) => play;

/** The game's plays in tapped order, each with its game, goalie and period. */
export const eventsOf = oncePerRecord((game) => {
  const plays = timelineOf(game).filter(isPlay);
  if (plays.every((play, index) => play.id === game.tapOrder[index])) return plays;
  const playsById = new Map(plays.map((play) => [play.id, play]));
  return game.tapOrder.map((id) => playsById.get(id));
});

export const activeGoalieOf = (game) => timelineOf(game).at(-1).goalieId;
export const currentPeriodOf = (game) => timelineOf(game).at(-1).period;

/** A line that repeats the goalie before it is kept unseen, since a later fix may need it again. */
export const shownTimelineOf = (game) =>
  timelineOf(game).filter(
    (entry, index, all) => !isGoalieLine(entry) || entry.goalieId !== all[index - 1]?.goalieId,
  );

export const indexOfEntry = (game, id) => game.timeline.findIndex((entry) => entry.id === id);
export const findEntry = (game, id) => timelineOf(game)[indexOfEntry(game, id)];

/** The index of the line that began a period, or -1 if the game has not reached it. */
export const indexOfPeriod = (game, period) =>
  timelineOf(game).findIndex((entry) => entry.period === period);

/** Goalie totals add up to the game's only if everyone who has a line is attached to it. */
export function withTimeline(game, timeline) {
  const inCage = timeline.filter(isGoalieLine).map((line) => line.goalieId);
  return { ...game, timeline, goalieIds: [...new Set([...game.goalieIds, ...inCage])] };
}

/** A play brings its own id. A new line gets a number that no other line of the game has. */
export function withEntryAt(game, index, entry) {
  const { timeline } = game;
  const id = entry.id ?? 1 + Math.max(...timeline.map((other) => (isPlay(other) ? 0 : other.id)));
  return withTimeline(game, [
    ...timeline.slice(0, index),
    { id, ...entry },
    ...timeline.slice(index),
  ]);
}

export const withoutEntry = (game, id) => ({
  ...game,
  timeline: game.timeline.filter((entry) => entry.id !== id),
});

/** Moves the entry at `from` to just before the one that is now at `to`. */
export function withEntryMoved(game, from, to) {
  const entry = game.timeline[from];
  return withEntryAt(withoutEntry(game, entry.id), to > from ? to - 1 : to, entry);
}

export const withEntryFields = (game, id, fields) =>
  withTimeline(
    game,
    game.timeline.map((entry) =>
      entry.id === id ? withoutBlanks({ ...entry, ...fields }) : entry,
    ),
  );
