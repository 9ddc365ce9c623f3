import { lacksTime, minutesOf } from '../game/minutes';
import { isInHalves, OVERTIME, periodLabel, periodsOf } from '../game/periods';
import { isScoreKept, outcomeOf } from '../game/score';
import { goaliesWhoPlayed, starterOf } from '../game/stints';
import { groupBy } from '../records';
import { eventsOfGoalie, statsOf } from '../stats/stats';
import { finalGames } from './filters';

/**
 * A game whose periods can stand for those of all `games`. Two quarters make a half but a half can't
 * be split, so it is a game in halves if there is any.
 */
const commonFormatOf = (games) => games.find(isInHalves) ?? games[0];

const halfOf = (quarter) => (quarter === OVERTIME ? OVERTIME : Math.ceil(quarter / 2));

/** Stats for each period of `format`, by its label: "Q1", "H2", "OT". */
function statsByPeriod(games, eventsOfEach, format) {
  const byPeriod = new Map(periodsOf(format).map((period) => [period, []]));
  games.forEach((game, index) => {
    const isPooled = isInHalves(format) && !isInHalves(game);
    for (const event of eventsOfEach[index]) {
      byPeriod.get(isPooled ? halfOf(event.period) : event.period).push(event);
    }
  });
  return Object.fromEntries(
    [...byPeriod].map(([period, events]) => [periodLabel(period, format), statsOf(events)]),
  );
}

/** The team's results in those of `games` whose score was kept, or null if there are none. */
function recordOf(games) {
  const outcomes = games.filter(isScoreKept).map(outcomeOf);
  if (outcomes.length === 0) return null;
  const times = (outcome) => outcomes.filter((other) => other === outcome).length;
  return {
    gameCount: outcomes.length,
    won: times('won'),
    lost: times('lost'),
    tied: times('tied'),
  };
}

/** A goalie's figures over `games`, all of which she played in. Shots are pooled, never averaged. */
function goalieTotals(games, goalieId, format) {
  const eventsOfEach = games.map((game) => eventsOfGoalie(game, goalieId));
  const events = [].concat(...eventsOfEach);
  const stats = statsOf(events);
  return {
    goalieId,
    teamIds: [...new Set(games.map((game) => game.teamId))],
    gameCount: games.length,
    starts: games.filter((game) => starterOf(game) === goalieId).length,
    record: recordOf(games),
    stats,
    // This rounds to a tenth, with halves going away from zero.
    ggsPerGame: (Math.sign(stats.ggs) * Math.round((10 * Math.abs(stats.ggs)) / games.length)) / 10,
    byPeriod: statsByPeriod(games, eventsOfEach, format),
    minutes: minutesOf(games, goalieId),
    untimedGames: games.filter((game) => lacksTime(game, goalieId)),
    events,
  };
}

/** Each goalie who played in any of `games`, with those games. The one with the most comes first. */
export function gamesByGoalie(games) {
  const appearances = games.flatMap((game) =>
    goaliesWhoPlayed(game).map((goalieId) => ({ goalieId, game })),
  );
  return [...groupBy(appearances, ({ goalieId }) => goalieId)]
    .map(([goalieId, some]) => ({ goalieId, games: some.map(({ game }) => game) }))
    .sort((a, b) => b.games.length - a.games.length);
}

/** Each goalie's totals over the final games that `filters` lets through. */
export function seasonTotals(allGames, filters) {
  const finished = finalGames(allGames, filters);
  const format = commonFormatOf(finished);
  return gamesByGoalie(finished).map(({ goalieId, games }) =>
    goalieTotals(games, goalieId, format),
  );
}

/**
 * One goalie's `total` over all her final games, and her totals in each of her `seasons`. The season
 * that she played in last comes first, and her games in no season last. Null if she has no game.
 */
export function careerOf(allGames, goalieId) {
  const finished = finalGames(allGames, { goalieId });
  if (finished.length === 0) return null;
  const format = commonFormatOf(finished);
  const seasons = [...groupBy([...finished].reverse(), (game) => game.seasonId)]
    .sort(([a], [b]) => Number(!a) - Number(!b))
    .map(([seasonId, games]) => ({ seasonId, ...goalieTotals(games.reverse(), goalieId, format) }));
  return { total: goalieTotals(finished, goalieId, format), seasons };
}
