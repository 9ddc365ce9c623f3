// Seeded, made-up seasons for tests, benchmarks and screenshots.

const OPPONENTS = ['Lakeshore', 'Northgate', 'Pine Valley', 'Eastfield', 'Harbor City', 'Summit'];
const PLAY_ODDS = {
  save: 11,
  man_up_save: 2,
  goal_against: 6,
  should_save_goal: 1,
  man_down_goal_against: 1,
  clear: 9,
  failed_clear: 2,
  ground_ball: 3,
  turnover: 1,
  caused_turnover: 1,
  team_goal: 9,
};
const PLAY_BAG = Object.entries(PLAY_ODDS).flatMap(([type, odds]) => Array(odds).fill(type));
const FIRST_GAME = Date.UTC(2026, 2, 7, 15);
const HOUR = 3_600_000;

function seededRandom(seed) {
  let state = (seed % 2147483646) + 1;
  return (below) => {
    state = (state * 48271) % 2147483647;
    return state % below;
  };
}

/** A version 1 backup of `gameCount` final games, of 40 to 80 plays, every third shared by two goalies. */
export function madeUpBackup(gameCount, seed = 1, { goalieCount = 2 } = {}) {
  const random = seededRandom(seed);
  const newId = () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => random(16).toString(16));
  const at = (millis) => new Date(millis).toISOString();
  const named = (name, fields) => ({
    id: newId(),
    name,
    archived: false,
    createdAt: at(FIRST_GAME),
    ...fields,
  });

  const team = named('Riverside U14', { kind: 'own' });
  const opponents = OPPONENTS.map((name) => named(name, { kind: 'opponent' }));
  const goalies = [
    named('Goalie A', { jersey: 1, teamId: team.id }),
    named('Goalie B', { jersey: 30 }),
    ...(goalieCount > 2 ? [named('Goalie C', { jersey: 44, teamId: team.id })] : []),
  ].slice(0, goalieCount);
  const season = {
    id: newId(),
    label: 'Spring 2026',
    startDate: '2026-03-01',
    endDate: '2026-06-30',
    active: true,
  };
  const events = [];

  const games = Array.from({ length: gameCount }, (_, index) => {
    const id = newId();
    const start = FIRST_GAME + Math.floor((index * 100 * 24) / gameCount) * HOUR + index;
    const [starter, ...backups] = goalies.map((goalie) => goalie.id);
    const reliever = index % 3 === 1 && backups[index % backups.length];
    const goalieIds = reliever ? [starter, reliever] : [starter];
    const playCount = 40 + random(41);
    const plays = Array.from({ length: playCount }, (__, order) => {
      const period = 1 + Math.floor((4 * order) / playCount);
      const goalieId = period > 2 ? goalieIds.at(-1) : goalieIds[0];
      return {
        id: newId(),
        gameId: id,
        goalieId,
        period,
        createdAt: at(start + order * 60_000),
        type: PLAY_BAG[random(PLAY_BAG.length)],
      };
    });
    events.push(...plays);
    return {
      id,
      teamId: team.id,
      opponentId: opponents[index % opponents.length].id,
      seasonId: season.id,
      startedAt: at(start),
      location: `Field ${1 + random(3)}`,
      homeAway: index % 2 ? 'away' : 'home',
      status: 'final',
      currentPeriod: 4,
      activeGoalieId: goalieIds.at(-1),
      // With three goalies, those who do not play are on the bench.
      goalieIds: goalieCount > 2 ? [starter, ...backups] : goalieIds,
      switches: goalieIds.map((goalieId, order) => ({ goalieId, period: 1 + 2 * order })),
      teamGoals: plays.filter((play) => play.type === 'team_goal').length,
      updatedAt: at(start + 2 * HOUR),
    };
  });

  return {
    format: 'goalie-tracker-backup',
    version: 1,
    exportedAt: at(FIRST_GAME),
    teams: [team, ...opponents],
    goalies,
    seasons: [season],
    games,
    events,
  };
}

/** `madeUpBackup` with three goalies, and with benchmarks, minutes and placements filled in. */
export function fullSeason(gameCount = 20, seed = 1) {
  const backup = madeUpBackup(gameCount, seed, { goalieCount: 3 });
  const random = seededRandom(seed + 1);
  const [team, ...opponents] = backup.teams;
  const placed = (play) => {
    if (!/save|goal_against/.test(play.type) || random(20) === 0) return play;
    const isGoal = play.type.includes('goal');
    const zone = `${['high', 'mid', 'low'][random(3)]}_${['left', 'center', 'right'][random(3)]}`;
    return { ...play, placement: isGoal && random(3) === 0 ? 'low_right' : zone };
  };
  return {
    ...backup,
    version: 2,
    teams: [{ ...team, benchmarkGame: 'boys', benchmarkLevel: 'youth' }, ...opponents],
    goalies: backup.goalies.map((goalie, index) => (index ? goalie : { ...goalie, hand: 'right' })),
    games: backup.games.map(({ switches, ...game }, index) => ({
      ...game,
      goalieChanges: switches.map((change) => ({ ...change, position: 0 })),
      ...(index % 4 > 0 && { periodMinutes: 10 }),
    })),
    events: backup.events.map(placed),
  };
}

/**
 * A backup of one game with no play yet, in 12-minute quarters unless its `fields` differ. Goalies A
 * to D are on the roster, and the first `onGame` of them on the game.
 */
export function gameAboutToStart({ onGame = 3, ...fields } = {}) {
  const backup = madeUpBackup(1);
  const goalies = [...'ABCD'].map((id) => ({
    id,
    name: `Goalie ${id}`,
    createdAt: backup.exportedAt,
  }));
  const { switches, ...game } = backup.games[0];
  const start = {
    status: 'in_progress',
    currentPeriod: 1,
    activeGoalieId: 'A',
    teamGoals: 0,
    periodMinutes: 12,
  };
  const goalieIds = goalies.slice(0, onGame).map(({ id }) => id);
  return {
    ...backup,
    version: 2,
    goalies,
    games: [{ ...game, ...start, goalieIds, ...fields }],
    events: [],
  };
}
