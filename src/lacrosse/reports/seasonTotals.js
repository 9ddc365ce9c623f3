import { finalGames, mainTeamOf } from './filters';
import { minutesOf } from '../game/minutes';
import { periodLabel } from '../game/periods';

import { groupBy } from '../records';
import { outcomeOf } from '../game/score';
import { eventsOfGoalie, statsOf } from '../stats/stats';
import { goaliesWhoPlayed } from '../game/stints';

/** Stats for each period that has a play, by its label: "Q1", "H2", "OT". */
function statsByPeriod(games, eventsOfEach) {
  const byLabel = new Map();
  games.forEach((game, index) => {
    for (const [period, events] of groupBy(eventsOfEach[index], (event) => event.period)) {
      const label = periodLabel(period, game);
      if (!byLabel.has(label)) byLabel.set(label, []);
      byLabel.get(label).push(...events);
    }
  });
  return new Map([...byLabel].map(([label, events]) => [label, statsOf(events)]));
}

/** A goalie's figures over `games`, all of which she played in. Shots are pooled, never averaged. */
function goalieTotals(games, goalieId) {
  const eventsOfEach = games.map((game) => eventsOfGoalie(game, goalieId));
  const events = [].concat(...eventsOfEach);
  const stats = statsOf(events);
  const outcomes = games.map(outcomeOf);
  const times = (outcome) => outcomes.filter((other) => other === outcome).length;
  return {
    goalieId,
    teamId: mainTeamOf(games),
    gameCount: games.length,
    record: { won: times('won'), lost: times('lost'), tied: times('tied') },
    stats,
    // To a tenth, with halves rounded away from zero.
    ggsPerGame: (Math.sign(stats.ggs) * Math.round((10 * Math.abs(stats.ggs)) / games.length)) / 10,
    byPeriod: statsByPeriod(games, eventsOfEach),
    minutes: minutesOf(games, goalieId),
    events,
  };
}

/** Each goalie who played in a final game that `filters` lets through, with those games. */
export function gamesByGoalie(allGames, filters) {
  const appearances = finalGames(allGames, filters).flatMap((game) =>
    goaliesWhoPlayed(game).map((goalieId) => ({ goalieId, game })),
  );
  return [...groupBy(appearances, ({ goalieId }) => goalieId)]
    .map(([goalieId, some]) => ({ goalieId, games: some.map(({ game }) => game) }))
    .sort((a, b) => b.games.length - a.games.length);
}

/** The goalie with the most games comes first. */
export const seasonTotals = (allGames, filters) =>
  gamesByGoalie(allGames, filters).map(({ goalieId, games }) => goalieTotals(games, goalieId));
