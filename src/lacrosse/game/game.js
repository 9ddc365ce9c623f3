import { instantAfter, latestOf } from '../dates';
import { withoutChangesOf } from './goalieEdits';
import { fitsHalves, isInHalves } from './periods';
import { withoutBlanks } from '../records';

// The edits that Redux and storage both make to a game.

/** A version 1 game kept the time of a tap only on its play. */
export const lastChangeOf = (game) =>
  game.events.reduce((latest, event) => latestOf(latest, event.createdAt), game.updatedAt);

/** The `updatedAt` of a change made now. It moves on even if the clock has gone back. */
export const nextChangeTime = (game) =>
  latestOf(new Date().toISOString(), instantAfter(lastChangeOf(game)));

/** Goalie totals add up to the game's only if everyone who played is attached to it. */
export const withGoalies = (game, ids) =>
  ids.every((id) => game.goalieIds.includes(id))
    ? game
    : { ...game, goalieIds: [...new Set([...game.goalieIds, ...ids])] };

export const withEveryGoalie = (game) =>
  withGoalies(game, [
    game.activeGoalieId,
    ...[...(game.goalieChanges ?? []), ...game.events].map((entry) => entry.goalieId),
  ]);

export function patchGame(game, fields) {
  const updatedAt = latestOf(game.updatedAt, fields.updatedAt ?? game.updatedAt);
  const patched = withoutBlanks({ ...game, ...fields, updatedAt });
  // The game may have reached its third quarter while a form that chose halves was being stored.
  if (isInHalves(patched) && !fitsHalves(patched)) delete patched.periodFormat;
  return fields.activeGoalieId || fields.goalieChanges ? withEveryGoalie(patched) : patched;
}

export const mustStayOn = (game, goalieId) =>
  game.activeGoalieId === goalieId || game.events.some((event) => event.goalieId === goalieId);

export function changeGoalies(game, { added, removed }) {
  const leaving = removed.filter((id) => !mustStayOn(game, id));
  const goalieIds = game.goalieIds.filter((id) => !leaving.includes(id));
  return withGoalies({ ...withoutChangesOf(game, leaving), goalieIds }, added);
}

/** The game with the team or goalie `intoId` wherever it had `fromId`. */
export function mergeInGame(game, { kind, fromId, intoId }) {
  const merged = (id) => (id === fromId ? intoId : id);
  if (kind === 'teams') {
    return { ...game, teamId: merged(game.teamId), opponentId: merged(game.opponentId) };
  }
  const withGoalie = (entry) => ({ ...entry, goalieId: merged(entry.goalieId) });
  return withoutBlanks({
    ...game,
    activeGoalieId: merged(game.activeGoalieId),
    goalieIds: [...new Set(game.goalieIds.map(merged))],
    goalieChanges: game.goalieChanges?.map(withGoalie),
    events: game.events.map(withGoalie),
  });
}
