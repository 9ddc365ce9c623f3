import { strings } from '../../strings';
import { goalieLinesIn } from '../game/olderGames';

/** The teams and goalies that games and events refer to, in order of first appearance. */
function mentionsIn(games, events) {
  const teams = new Map();
  const goalies = new Map();
  const mention = (found, id, name, fields) => {
    if (!found.has(id)) found.set(id, { id, ...fields, archived: false });
    if (name) found.get(id).name ??= name;
  };

  for (const game of games) {
    const createdAt = game.startedAt;
    mention(teams, game.teamId, game.teamName, { kind: 'own', createdAt });
    mention(teams, game.opponentId, game.opponentName, { kind: 'opponent', createdAt });
    for (const id of game.goalieIds) mention(goalies, id, undefined, { createdAt });
    // A stored game, unlike a backup's, names its active goalie only in its timeline.
    if (game.activeGoalieId) mention(goalies, game.activeGoalieId, game.goalieName, { createdAt });
    for (const { goalieId } of goalieLinesIn(game))
      mention(goalies, goalieId, undefined, { createdAt });
  }
  for (const { goalieId, goalieName, createdAt } of events) {
    mention(goalies, goalieId, goalieName, { createdAt });
  }
  return { teams, goalies };
}

function missingFrom(known, mentioned, placeholderName) {
  const knownIds = new Set(known.map((record) => record.id));
  let unnamed = 0;
  return [...mentioned.values()]
    .filter((record) => !knownIds.has(record.id))
    .map((record) => ({ ...record, name: record.name ?? placeholderName((unnamed += 1)) }));
}

/** Recreates each team and goalie that the games use and the given lists lack. */
export function recoverRoster({ teams, goalies, games, events }) {
  const mentioned = mentionsIn(games, events);
  return {
    teams: missingFrom(teams, mentioned.teams, strings.backup.placeholderTeam),
    goalies: missingFrom(goalies, mentioned.goalies, strings.backup.placeholderGoalie),
  };
}
