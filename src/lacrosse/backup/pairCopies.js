import { dequal } from 'dequal/lite';
import { lastChangeOf } from '../game/game';
import { isFinal } from '../game/status';
import { compareChanges, compareTimes } from '../roster/changeTimes';
import { idsMeaning } from '../roster/merging';
import { gamesJoining } from '../roster/roster';
import { byId, groupBy, idsOf, oncePerRecord } from '../records';
import { storedGameOf } from './gameRecords';
import { withSharedMerges } from './sharedMerges';

const contentOf = ({ createdAt, updatedAt, renamedAt, mergedAt, mergedIds, ...content }) => content;

/** Whether the user would find no difference between two copies of a record. */
export const isAlike = (a, b) => dequal(contentOf(a), contentOf(b));

/** The file's copy of each game, in the stored form. The preview and the import share this work. */
const gamesIn = oncePerRecord((file) => {
  const eventsByGame = groupBy(file.events, (event) => event.gameId);
  return file.games.map((game) => storedGameOf(game, eventsByGame.get(game.id) ?? []));
});

// Deleting a team or season, or adding a season, changes the links to it and is no edit of the
// records that have them. So where one of two equally recent copies has no link, nobody chose that.

function withTeamOf(goalie, other) {
  if (goalie.teamId || !other.teamId || goalie.updatedAt !== other.updatedAt) return goalie;
  const linked = { ...goalie, teamId: other.teamId };
  // Earlier versions kept no time of an edit, so any other difference may have been one.
  return isAlike(linked, other) ? linked : goalie;
}

/** A season that is new to a game's side also takes that copy in, as if it were added there. */
function withSeasonOf(game, { seasonId, updatedAt }, newSeasons) {
  if (game.seasonId || !seasonId) return game;
  const joins = seasonId in newSeasons && gamesJoining(newSeasons[seasonId], [game]).length > 0;
  return joins || game.updatedAt === updatedAt ? { ...game, seasonId } : game;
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
 * Positive where copy `a` of a game is the later one. Equally recent copies can still differ, and
 * both phones must choose alike: the copy that is finished, and then the one in the newer season.
 */
const compareGames = (a, b, seasons) =>
  compareTimes(lastChangeOf(a), lastChangeOf(b)) ||
  Number(isFinal(a)) - Number(isFinal(b)) ||
  compareTimes(seasons[a.seasonId]?.createdAt, seasons[b.seasonId]?.createdAt);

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
  const seasons = byId([...file.seasons, ...device.seasons]);

  const pairs = Object.entries(file).flatMap(([kind, records]) => {
    const compare = kind === 'games' ? compareGames : compareChanges;
    const copies = byId(device[kind]);
    return records.map((fromFile) => {
      const onDevice = copies[fromFile.id];
      const takesFile = !onDevice || compare(onDevice, fromFile, seasons) <= 0;
      return { key: `${kind}/${fromFile.id}`, kind, fromFile, onDevice, takesFile };
    });
  });
  return { pairs, device, merges: shared.merges };
}
