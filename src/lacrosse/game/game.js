import { latestOf, timeOfChangeAfter } from '../dates';
import { withoutBlanks } from '../records';
import { withGoaliesReplaced, withoutLinesOf } from './goalieEdits';
import { activeGoalieOf, eventsOf, isPeriodLine } from './timeline';

// The edits that Redux and storage both make to a game.

/** A version 1 game kept the time of a tap only on its play. */
export const lastChangeOf = (game) =>
  game.timeline.reduce(
    (latest, { createdAt }) => latestOf(latest, createdAt ?? latest),
    game.updatedAt,
  );

/** The `updatedAt` of a change made now. */
export const nextChangeTime = (game) => timeOfChangeAfter(lastChangeOf(game));

/** Quarters and halves agree only on two periods. Past those, the other format would move plays. */
export const canChangeFormat = (game) => game.timeline.filter(isPeriodLine).length < 2;

export function patchGame(game, fields) {
  const updatedAt = latestOf(game.updatedAt, fields.updatedAt ?? game.updatedAt);
  const patched = { ...game, ...fields, updatedAt };
  // The game may have reached its third period while a form with the other format was being stored.
  if (!canChangeFormat(game)) patched.periodFormat = game.periodFormat;
  return withoutBlanks(patched);
}

export const mustStayOn = (game, goalieId) =>
  activeGoalieOf(game) === goalieId || eventsOf(game).some((event) => event.goalieId === goalieId);

/** Puts some goalies on a game and takes others off it. */
export function withGoalieList(game, { added, removed }) {
  const leaving = removed.filter((id) => !mustStayOn(game, id));
  const goalieIds = [...game.goalieIds.filter((id) => !leaving.includes(id)), ...added];
  return withoutLinesOf({ ...game, goalieIds }, leaving);
}

/** The game with the team or goalie `intoId` wherever it had `fromId`. */
export function mergeInGame(game, { kind, fromId, intoId }) {
  const merged = (id) => (id === fromId ? intoId : id);
  return kind === 'teams'
    ? { ...game, teamId: merged(game.teamId), opponentId: merged(game.opponentId) }
    : withGoaliesReplaced({ ...game, goalieIds: game.goalieIds.map(merged) }, { [fromId]: intoId });
}
