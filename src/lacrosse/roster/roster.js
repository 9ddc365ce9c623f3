import { strings } from '../../strings';
import { withinDays } from '../dates';
import { groupBy } from '../records';
import { looksBlank, nameKey } from './names';

export const ROSTER_KINDS = ['teams', 'goalies', 'seasons'];

export const isOwnTeam = (team) => team.kind === 'own';

/** Version 1 allowed a name made only of invisible characters, which is shown as "No name". */
const nameOf = ({ name }) => (looksBlank(name) ? strings.common.unnamed : name);

export const nameWithJersey = (goalie) => strings.common.withJersey(nameOf(goalie), goalie.jersey);

const namesOf = (records, name) =>
  Object.fromEntries(records.map((record) => [record.id, name(record)]));

/** What everything is called, by id. Where two goalies share a name, the jersey follows it. */
export function rosterNames({ teams, goalies, seasons }) {
  const namesakes = groupBy(goalies, (goalie) => nameKey(goalie.name));
  return {
    teams: namesOf(teams, nameOf),
    goalies: namesOf(goalies, (goalie) =>
      namesakes.get(nameKey(goalie.name)).length > 1 ? nameWithJersey(goalie) : nameOf(goalie),
    ),
    seasons: namesOf(seasons, (season) => season.label),
  };
}

// A name can be missing only while a damaged stored value is waiting for the user's decision.
export const teamName = (names, id) => names.teams[id] ?? strings.common.unknownTeam;
export const goalieName = (names, id) => names.goalies[id] ?? strings.common.unknownGoalie;
export const seasonLabel = (names, id) => names.seasons[id] ?? '';

/** Whether a game uses a record. Ids are unique only within a kind. */
export function usesRecord(game, kind, id) {
  if (kind === 'goalies') return game.goalieIds.includes(id);
  return kind === 'teams' ? game.teamId === id || game.opponentId === id : game.seasonId === id;
}

const keyOfName = (record) => nameKey(record.name ?? record.label);

/** The record that a typed name stands for, preferring one that is not archived. */
export function recordNamed(records, name) {
  const key = nameKey(name);
  const matches = records.filter((record) => keyOfName(record) === key);
  return matches.find((record) => !record.archived) ?? matches[0];
}

/** The records of one list that share a name, in groups. An opponent is no own team's namesake. */
export const namesakeGroups = (records) =>
  [...groupBy(records, (record) => `${record.kind}/${keyOfName(record)}`).values()].filter(
    (group) => group.length > 1,
  );

/** The games that a new season takes in: those in its dates that have no season. */
export function gamesJoining({ startDate, endDate }, games) {
  const isInDates = withinDays(startDate, endDate);
  return games.filter((game) => !game.seasonId && isInDates(game.startedAt));
}
