import { fullSeason } from './madeUpBackup';

export const CLUB = 'Harbor City Lacrosse Club Elite 2028 White';
export const GOALIES = [
  'Alexandria Montgomery-Smith',
  'Bo Li',
  'Christopher Featherstonehaugh',
  'Dee Okafor',
  'Emmy Vanderbilt',
];

/**
 * `fullSeason(20)` with five goalies, long names, two teams and two seasons. The first goalie plays
 * every game. Games 1 to 6 are a girls' club's, in Fall 2025, and game 7 is in no season. All five
 * goalies share the last game, whose changes have no times.
 */
export function crowdedSeason() {
  const backup = fullSeason(20);
  const [team] = backup.teams;
  const club = { ...team, id: 'club', name: CLUB, benchmarkGame: 'girls' };
  const fall = { id: 'fall', label: 'Fall 2025', startDate: '2025-09-01', endDate: '2025-11-30' };
  const goalies = GOALIES.map((name, index) => ({
    ...(backup.goalies[index] ?? { ...backup.goalies[1], id: `goalie-${index}`, jersey: index }),
    name,
    gradYear: 2028,
  }));
  const { goalieChanges, ...last } = backup.games.at(-1);
  const lastPlays = backup.events.filter(({ gameId }) => gameId === last.id);
  const moved = (game, index) => {
    if (index === 6) return { ...game, seasonId: null };
    const startedAt = `2025-10-1${index}T15:00:00.000Z`;
    return index < 6 ? { ...game, teamId: club.id, seasonId: fall.id, startedAt } : game;
  };
  return {
    ...backup,
    teams: [...backup.teams, club],
    seasons: [...backup.seasons, { ...fall, active: false }],
    goalies,
    games: [
      ...backup.games.slice(0, -1).map(moved),
      { ...last, goalieIds: goalies.map(({ id }) => id), activeGoalieId: goalies.at(-1).id },
    ],
    events: [
      ...backup.events.filter(({ gameId }) => gameId !== last.id),
      ...lastPlays.map((play, order) => ({
        ...play,
        goalieId: goalies[Math.floor((order * goalies.length) / lastPlays.length)].id,
      })),
    ],
  };
}
