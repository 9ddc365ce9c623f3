import { PERIODS } from './periods';
import { groupBy, withoutBlanks } from '../records';

// A game stores its plays in tapped order, which Undo follows, and its goalie changes beside them.
// The timeline is both in the order that they happened. A change, and a play that was put before
// one tapped earlier, has a `position`: its index among the entries of its period.

export const isGoalieChange = (entry) => entry.type === undefined;

export const hasGoalieChanges = (game) => game.goalieChanges?.length > 0;

export const findPlay = (game, id) => game.events.find((event) => event.id === id);

export const indexOfPlay = (entries, id) => entries.findIndex((entry) => entry.id === id);

export const inserted = (entries, index, entry) => [
  ...entries.slice(0, index),
  entry,
  ...entries.slice(index),
];

const hasPosition = (entry) => entry.position !== undefined;

function inOrder(entries) {
  const ordered = entries.filter((entry) => !hasPosition(entry));
  const placed = entries.filter(hasPosition).sort((a, b) => a.position - b.position);
  for (const entry of placed) ordered.splice(entry.position, 0, entry);
  return ordered;
}

export function timelineOf(game) {
  const byPeriod = groupBy([...(game.goalieChanges ?? []), ...game.events], ({ period }) => period);
  return PERIODS.flatMap((period) => inOrder(byPeriod.get(period) ?? []));
}

const at = (entry, position) =>
  entry.position === position ? entry : withoutBlanks({ ...entry, position });

/** One period's entries, with a position on each that its place in the stored lists can't give. */
function positioned(entries, tapOrderOf) {
  let earliestAfter = Infinity;
  const backwards = [...entries.entries()].reverse().map(([position, entry]) => {
    if (isGoalieChange(entry) || tapOrderOf(entry) > earliestAfter) return at(entry, position);
    earliestAfter = tapOrderOf(entry);
    return at(entry, undefined);
  });
  return backwards.reverse();
}

/** The game whose timeline is `entries`. A play that is new to it counts as tapped last. */
export function withTimeline(game, entries) {
  const tapOrder = new Map(game.events.map((event, index) => [event.id, index]));
  const tapOrderOf = (play) => tapOrder.get(play.id) ?? game.events.length;
  const byPeriod = groupBy(entries, ({ period }) => period);
  const stored = PERIODS.flatMap((period) => positioned(byPeriod.get(period) ?? [], tapOrderOf));
  const goalieChanges = stored.filter(isGoalieChange);
  return withoutBlanks({
    ...game,
    events: stored
      .filter((entry) => !isGoalieChange(entry))
      .sort((a, b) => tapOrderOf(a) - tapOrderOf(b)),
    goalieChanges: goalieChanges.length > 0 ? goalieChanges : undefined,
  });
}

/** A new game's changes: the starter's is the first line of the timeline. */
export const startingWith = (goalieId) => [{ goalieId, period: 1, position: 0 }];

/** The game's plays in tapped order, each with the spec's fields. */
export const eventsOf = (game) => game.events;
export const activeGoalieOf = (game) => game.activeGoalieId;
export const currentPeriodOf = (game) => game.currentPeriod;
