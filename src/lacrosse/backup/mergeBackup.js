import { dequal } from 'dequal/lite';
import { isLater } from '../dates';
import { lastChangeOf } from '../game/game';
import { byId, groupBy, idsOf } from '../records';
import { withOnlyActive } from '../roster/roster';
import { eventsOf } from '../game/timeline';
import { storedGameOf } from './gameRecords';

/** The file's copy of each game, in the form that the device stores. */
function gamesIn(file, device) {
  const seasonIds = idsOf([...file.seasons, ...device.seasons]);
  const eventsByGame = groupBy(file.events, (event) => event.gameId);
  return file.games.map(({ seasonId, ...game }) =>
    storedGameOf(
      seasonIds.has(seasonId) ? { ...game, seasonId } : game,
      eventsByGame.get(game.id) ?? [],
    ),
  );
}

function goaliesIn(file, device) {
  const teamIds = idsOf([...file.teams, ...device.teams]);
  return file.goalies.map(({ teamId, ...goalie }) =>
    teamIds.has(teamId) ? { ...goalie, teamId } : goalie,
  );
}

/** A device with games has settings of its own, which another phone's backup must not change. */
const takesSettings = (device) => device.games.length === 0;

function activeSeasonId(file, device) {
  const isActive = (season) => season.active;
  const fromFile = takesSettings(device) ? file.seasons.findLast(isActive) : undefined;
  return (fromFile ?? device.seasons.find(isActive))?.id;
}

/** Sorts `records` by how they stand to the `stored` ones with their ids. */
function compare(records, stored) {
  const storedById = new Map(stored.map((record) => [record.id, record]));
  const sorted = { added: [], changed: [], same: [] };
  for (const record of records) {
    const other = storedById.get(record.id);
    if (!other) sorted.added.push(record);
    else sorted[dequal(record, other) ? 'same' : 'changed'].push(record);
  }
  return sorted;
}

function compareAll(file, device) {
  const seasons = withOnlyActive(file.seasons, activeSeasonId(file, device));
  return {
    teams: compare(file.teams, device.teams),
    goalies: compare(goaliesIn(file, device), device.goalies),
    seasons: compare(seasons, device.seasons),
    games: compare(gamesIn(file, device), device.games),
  };
}

const isFilePreferred = (fromFile, onDevice) =>
  !isLater(lastChangeOf(onDevice), lastChangeOf(fromFile));

/** What the user confirms: counts for each kind, and the games whose two copies differ. */
export function previewImport(file, device) {
  const stored = byId(device.games);
  const storedEvents = file.games.flatMap((game) =>
    stored[game.id] ? eventsOf(stored[game.id]) : [],
  );
  const compared = { ...compareAll(file, device), events: compare(file.events, storedEvents) };
  return {
    counts: Object.entries(compared).map(([kind, { added, changed, same }]) => ({
      kind,
      added: added.length,
      changed: changed.length,
      same: same.length,
    })),
    conflicts: compared.games.changed.map((fromFile) => {
      const onDevice = stored[fromFile.id];
      return { fromFile, onDevice, takesFile: isFilePreferred(fromFile, onDevice) };
    }),
  };
}

/**
 * The records and preferences to write. A game is one side's copy, whole: `takesFile` says which
 * by game id, and otherwise the file's wins unless the device's was changed later. What is already
 * stored is left out, so that a nearly full device can import its own backup.
 */
export function mergeBackup(file, device, takesFile = {}) {
  const { teams, goalies, seasons, games } = compareAll(file, device);
  const stored = byId(device.games);
  const incoming = ({ added, changed }) => [...added, ...changed];
  const activeId = activeSeasonId(file, device);
  const fileSeasonIds = idsOf(file.seasons);
  const noLongerActive = device.seasons.filter(
    ({ id, active }) => active && id !== activeId && !fileSeasonIds.has(id),
  );
  return {
    teams: incoming(teams),
    goalies: incoming(goalies),
    seasons: [...incoming(seasons), ...withOnlyActive(noLongerActive, activeId)],
    games: [
      ...games.added,
      ...games.changed.filter(
        (game) => takesFile[game.id] ?? isFilePreferred(game, stored[game.id]),
      ),
    ],
    preferences: takesSettings(device) ? file.preferences : {},
  };
}
