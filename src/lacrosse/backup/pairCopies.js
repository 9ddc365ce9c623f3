import { dequal } from 'dequal/lite';
import { byId, groupBy, idsOf } from '../records';
import { compareChanges, compareTimes, gamesJoining, idsMeaning } from '../roster';
import { storedGameOf } from './gameRecords';
import { withSharedMerges } from './sharedMerges';

const contentOf = ({ createdAt, updatedAt, mergedAt, mergedIds, ...content }) => content;

/** Whether the user would find no difference between two copies of a record. */
export const isAlike = (a, b) => dequal(contentOf(a), contentOf(b));

/** The file's copy of each game, in the form that the device stores. */
function gamesIn(file) {
  const eventsByGame = groupBy(file.events, (event) => event.gameId);
  return file.games.map((game) => storedGameOf(game, eventsByGame.get(game.id) ?? []));
}

/**
 * Adding or deleting a season, or deleting a team, sets or clears a link to it without counting as
 * a change. So where two copies differ in that alone, nobody chose to have no link, and it is kept.
 */
const lacksOnly = (field, copy, other) =>
  copy.updatedAt === other.updatedAt && isAlike({ ...copy, [field]: other[field] }, other);

function withTeamOf(goalie, other) {
  const isKept = other.teamId && !goalie.teamId && lacksOnly('teamId', goalie, other);
  return isKept ? { ...goalie, teamId: other.teamId } : goalie;
}

/** A season that is new to a game's side also takes that copy in, as if it were added there. */
function withSeasonOf(game, other, newSeasons) {
  const { seasonId } = other;
  if (!seasonId || game.seasonId) return game;
  const joins = seasonId in newSeasons && gamesJoining(newSeasons[seasonId], [game]).length > 0;
  return joins || lacksOnly('seasonId', game, other) ? { ...game, seasonId } : game;
}

/** One side's records, without the differences from the `other` side that are nobody's edit. */
function evened(side, other, activeSeasonId) {
  const [goalies, games] = [byId(other.goalies), byId(other.games)];
  const seasonIds = idsOf(side.seasons);
  const newSeasons = byId(other.seasons.filter(({ id }) => !seasonIds.has(id)));
  return {
    teams: side.teams,
    goalies: side.goalies.map((goalie) => withTeamOf(goalie, goalies[goalie.id] ?? {})),
    seasons: side.seasons.map((season) => ({
      ...season,
      active: idsMeaning(season).includes(activeSeasonId),
    })),
    games: side.games.map((game) => withSeasonOf(game, games[game.id] ?? {}, newSeasons)),
  };
}

/**
 * Sets each record of a backup beside the device's copy. Gives the `device` and the `merges` as
 * `withSharedMerges` does, and `pairs` of `{ key, kind, fromFile, onDevice, takesFile }`. A new
 * record has no `onDevice`. The file's copy is taken unless the device's was changed later.
 */
export function pairCopies(backup, stored) {
  const shared = withSharedMerges({ ...backup, games: gamesIn(backup) }, stored);
  // The file's active season counts only on a device that has none.
  const active = [...backup.seasons, ...stored.seasons].findLast((season) => season.active);
  const file = evened(shared.file, shared.device, active?.id);
  const device = evened(shared.device, shared.file, active?.id);

  // Two equally recent copies of a game may each have been taken in by another season.
  const seasons = byId([...file.seasons, ...device.seasons]);
  const compareSeasons = (a, b) =>
    compareTimes(seasons[a.seasonId]?.createdAt, seasons[b.seasonId]?.createdAt);
  const isChangedLater = (a, b) => (compareChanges(a, b) || compareSeasons(a, b)) > 0;

  const pairs = Object.entries(file).flatMap(([kind, records]) => {
    const copies = byId(device[kind]);
    return records.map((fromFile) => {
      const onDevice = copies[fromFile.id];
      const takesFile = !onDevice || !isChangedLater(onDevice, fromFile);
      return { key: `${kind}/${fromFile.id}`, kind, fromFile, onDevice, takesFile };
    });
  });
  return { pairs, device, merges: shared.merges };
}
