import { dequal } from 'dequal/lite';
import { strings } from '../../strings';
import { LIMITS, UserError } from '../limits';
import { byId, groupBy, withoutBlanks } from '../records';
import { withOnlyActive } from '../roster';
import { statsOf } from '../stats';
import { BACKUP_KINDS } from './schema';

const idsOf = (records) => new Set(records.map((record) => record.id));

/** For each kind, how many incoming records are new and how many replace a stored one. */
export function countMerge(incoming, device) {
  const stored = { ...device, events: device.games.flatMap((game) => game.events) };
  return BACKUP_KINDS.map((kind) => {
    const storedIds = idsOf(stored[kind]);
    const replaced = incoming[kind].filter((record) => storedIds.has(record.id)).length;
    return { kind, added: incoming[kind].length - replaced, replaced };
  });
}

/**
 * Keeps the file's order, and keeps each play that only the device has after the play it
 * followed. The clock decides only between plays that the two sides do not share.
 */
function mergeEvents(stored, incoming) {
  const storedIds = idsOf(stored);
  const incomingIds = idsOf(incoming);
  const placedIds = new Set();
  const merged = [];
  let next = 0;
  for (const event of incoming) {
    for (; next < stored.length; next += 1) {
      const candidate = stored[next];
      if (placedIds.has(candidate.id)) continue;
      const tappedLater = !storedIds.has(event.id) && candidate.createdAt > event.createdAt;
      if (incomingIds.has(candidate.id) || tappedLater) break;
      merged.push(candidate);
    }
    merged.push(event);
    placedIds.add(event.id);
  }
  return [...merged, ...stored.slice(next).filter((event) => !incomingIds.has(event.id))];
}

function mergeGame(record, events, seasonIds) {
  if (events.length > LIMITS.eventsPerGame) {
    throw new UserError(strings.limits.eventsPerGame(LIMITS.eventsPerGame));
  }
  const { teamGoals, ...game } = record;
  // A stored game that the file only adds events to has no `teamGoals` to match.
  const untapped =
    teamGoals === undefined ? game.untappedGoals : teamGoals - statsOf(events).counts.team_goal;
  const playedBy = [...(game.switches ?? []), ...events].map((entry) => entry.goalieId);
  return withoutBlanks({
    ...game,
    seasonId: seasonIds.has(game.seasonId) ? game.seasonId : undefined,
    // Goalie totals add up to the game's only if everyone who played is attached to it.
    goalieIds: [...new Set([...game.goalieIds, game.activeGoalieId, ...playedBy])],
    untappedGoals: untapped > 0 ? untapped : undefined,
    events,
  });
}

function mergeGames(incoming, device) {
  const stored = byId(device.games);
  const seasonIds = idsOf([...incoming.seasons, ...device.seasons]);
  const eventsByGame = groupBy(incoming.events, (event) => event.gameId);
  const gameOfEvent = new Map(incoming.events.map((event) => [event.id, event.gameId]));
  return Object.values({ ...stored, ...byId(incoming.games) }).map((record) => {
    const staying = (stored[record.id]?.events ?? []).filter(
      (event) => (gameOfEvent.get(event.id) ?? record.id) === record.id,
    );
    return mergeGame(record, mergeEvents(staying, eventsByGame.get(record.id) ?? []), seasonIds);
  });
}

function mergeSeasons(incoming, stored) {
  const active = incoming.findLast((season) => season.active);
  if (!active) return incoming;
  return withOnlyActive(Object.values(byId([...stored, ...incoming])), active.id);
}

/** The records to write so that each incoming one replaces the stored one with its id. */
export function mergeBackup(incoming, device) {
  const teamIds = idsOf([...incoming.teams, ...device.teams]);
  const merged = {
    teams: incoming.teams,
    goalies: incoming.goalies.map((goalie) =>
      teamIds.has(goalie.teamId) ? goalie : withoutBlanks({ ...goalie, teamId: undefined }),
    ),
    seasons: mergeSeasons(incoming.seasons, device.seasons),
    games: mergeGames(incoming, device),
  };
  // Leaving out what is already stored lets a nearly full device import its own backup.
  return Object.fromEntries(
    Object.entries(merged).map(([kind, records]) => {
      const stored = byId(device[kind]);
      return [kind, records.filter((record) => !dequal(record, stored[record.id]))];
    }),
  );
}
