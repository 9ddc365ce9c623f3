import { isGoaliePlay } from '../stats/eventTypes';
import { withoutBlanks } from '../records';
import { goalieAtEndOf } from './stints';
import {
  hasGoalieChanges,
  indexOfPlay,
  inserted,
  isGoalieChange,
  startingWith,
  timelineOf,
  withTimeline,
} from './timeline';

// Each edit takes a game and gives the game after it.

/** Whether the scorer has gone back to a period that later plays have followed. */
export const isInPastPeriod = (game) =>
  game.events.some((event) => event.period > game.currentPeriod);

/** The game with the goalie that its changes put in the cage now, or back then in a past period. */
export function withActiveGoalie(game) {
  if (!hasGoalieChanges(game)) return game;
  const activeGoalieId = isInPastPeriod(game)
    ? goalieAtEndOf(game, game.currentPeriod)
    : game.goalieChanges.at(-1).goalieId;
  return { ...game, activeGoalieId };
}

export const inPeriod = (game, currentPeriod) => withActiveGoalie({ ...game, currentPeriod });

/** The timeline, with lines for what the plays of an imported game show if it has none. */
function timelineWithChanges(game) {
  const entries = timelineOf(game);
  if (hasGoalieChanges(game)) return entries;
  let inCage = entries.find(isGoaliePlay)?.goalieId ?? game.activeGoalieId;
  const starter = startingWith(inCage);
  const rest = entries.flatMap((play) => {
    if (!isGoaliePlay(play) || play.goalieId === inCage) return [play];
    inCage = play.goalieId;
    return [{ goalieId: inCage, period: play.period }, play];
  });
  return [...starter, ...rest];
}

/** A goalie goes in now. `atBreak` says that it was at the break before the current period. */
export function withSwitch(game, goalieId, atBreak) {
  const period = game.currentPeriod;
  // With no play after it, a change in a later period came after a mistaken Period +.
  const latest = isInPastPeriod(game) ? Infinity : period;
  const entries = timelineWithChanges(game).map((entry) =>
    entry.period > latest ? { goalieId: entry.goalieId, period } : entry,
  );
  const last = entries.findLast((entry) => entry.period === period);
  const change = withoutBlanks({ goalieId, period, atBreak: atBreak ?? last?.atBreak });
  return withTimeline({ ...game, activeGoalieId: goalieId }, [...entries, change]);
}

const changeIndexAfter = (entries, index) => {
  const found = entries.findIndex((entry, other) => other > index && isGoalieChange(entry));
  return found < 0 ? entries.length : found;
};
const changeIndexBefore = (entries, index) =>
  entries.findLastIndex((entry, other) => other < index && isGoalieChange(entry));

/** Gives `toId` the plays of `fromId` that lie between the entry at `index` and the next change. */
function reassigned(entries, index, fromId, toId) {
  const end = changeIndexAfter(entries, index);
  return entries.map((entry, other) =>
    other > index && other < end && entry.goalieId === fromId
      ? { ...entry, goalieId: toId }
      : entry,
  );
}

/** Drops each change that puts in the goalie who is in already. */
const withoutRepeats = (entries) =>
  entries.filter(
    (entry, index) =>
      !isGoalieChange(entry) ||
      entries[changeIndexBefore(entries, index)]?.goalieId !== entry.goalieId,
  );

const withChanges = (game, entries) =>
  withActiveGoalie(withTimeline(game, withoutRepeats(entries)));

/** Takes out the change at `index`, and gives its plays to the goalie who was in before it. */
function withoutChangeAt(entries, index) {
  const { goalieId } = entries[changeIndexBefore(entries, index)];
  return reassigned(entries, index, entries[index].goalieId, goalieId).filter(
    (_, other) => other !== index,
  );
}

/** Who could have gone in just before a play: another goalie, or its own if her change is early. */
export function goaliesWhoCouldGoIn(game, playId) {
  const entries = timelineWithChanges(game);
  const index = indexOfPlay(entries, playId);
  const change = changeIndexBefore(entries, index);
  const { goalieId } = entries[index];
  const isSettled = entries[change]?.goalieId === goalieId && [0, index - 1].includes(change);
  return game.goalieIds.filter((id) => id !== goalieId || !isSettled);
}

/** "She went in before this play": moves her change there, or adds one, with the plays it covers. */
export function withChangeBefore(game, playId, goalieId) {
  let entries = timelineWithChanges(game);
  const at = () => indexOfPlay(entries, playId);
  const { period } = entries[at()];
  const [earlier, later] = [changeIndexBefore, changeIndexAfter].map((find) => find(entries, at()));
  const isHers = (index) => index > 0 && entries[index]?.goalieId === goalieId;
  const moved = entries[[earlier, later].find(isHers)];
  if (isHers(earlier)) entries = withoutChangeAt(entries, earlier);

  // A scoreboard time means something only in its own period.
  const clock = moved?.period === period ? moved.clock : undefined;
  const index = at();
  const displacedId = entries[index].goalieId;
  entries = inserted(entries, index, withoutBlanks({ goalieId, period, clock }));
  entries = reassigned(entries, index, displacedId, goalieId);
  // The goalie whose change came straight before this one was never in.
  const previous = entries[index - 1];
  const wasWrong =
    previous?.period === period && isGoalieChange(previous) && previous.clock === undefined;
  return withChanges(game, wasWrong ? entries.filter((entry) => entry !== previous) : entries);
}

/** Sets the `goalieId` and `clock` of the game's change number `number`. Its plays follow it. */
export function withCorrectedChange(game, number, { goalieId, clock }) {
  const entries = timelineOf(game);
  const before = game.goalieChanges[number];
  const index = entries.indexOf(before);
  entries[index] = withoutBlanks({ ...before, goalieId, clock });
  if (goalieId === before.goalieId) return withTimeline(game, entries);
  return withChanges(game, reassigned(entries, index, before.goalieId, goalieId));
}

/** Removes any change but the starter's. */
export function withoutChange(game, number) {
  const entries = timelineOf(game);
  return withChanges(game, withoutChangeAt(entries, entries.indexOf(game.goalieChanges[number])));
}

/** The game without any change that puts in one of `goalieIds`, who have no plays. */
export function withoutChangesOf(game, goalieIds) {
  const entries = timelineOf(game).filter((entry) => !goalieIds.includes(entry.goalieId));
  return withTimeline(game, entries);
}
