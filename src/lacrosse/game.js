import { instantAfter, latestOf } from './dates';
import { withoutBlanks } from './records';

// A game's status, and the edits that Redux and storage both make to a game.

export const STATUS = { inProgress: 'in_progress', final: 'final' };

export const isFinal = (game) => game.status === STATUS.final;
export const isInProgress = (game) => game.status === STATUS.inProgress;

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
    ...[...(game.switches ?? []), ...game.events].map((entry) => entry.goalieId),
  ]);

export function patchGame(game, fields) {
  const updatedAt = latestOf(game.updatedAt, fields.updatedAt ?? game.updatedAt);
  const patched = withoutBlanks({ ...game, ...fields, updatedAt });
  return fields.activeGoalieId ? withEveryGoalie(patched) : patched;
}

export const mustStayOn = (game, goalieId) =>
  game.activeGoalieId === goalieId || game.events.some((event) => event.goalieId === goalieId);

export function changeGoalies(game, { added, removed }) {
  const stays = (id) => !removed.includes(id) || mustStayOn(game, id);
  const switches = game.switches?.filter((entry) => stays(entry.goalieId));
  return withGoalies(
    withoutBlanks({ ...game, switches, goalieIds: game.goalieIds.filter(stays) }),
    added,
  );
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
    switches: game.switches?.map(withGoalie),
    events: game.events.map(withGoalie),
  });
}
