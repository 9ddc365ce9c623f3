import { strings } from '../../strings';
import { formatDay, formatDayAndTime } from '../dates';
import { lastChangeOf } from '../game/game';
import { isInHalves } from '../game/periods';
import { formatScore } from '../game/score';
import { eventsOf } from '../game/timeline';
import { goalieName, seasonLabel, teamName } from '../roster/roster';
import { EVENT_TYPE_IDS, EVENT_TYPES } from '../stats/eventTypes';
import { gameStats } from '../stats/stats';

// A fact is one thing in which two copies can differ: its label, its value, and that value in words.
const fact = (label, value, inWords = String) => ({
  label,
  value,
  text: value === undefined ? strings.common.none : inWords(value),
});

const LABELS = strings.backup.facts;
const archived = (record) => fact(LABELS.archived, record.archived, strings.backup.yesOrNo);

const FACTS = {
  teams: (team) => [
    fact(LABELS.name, team.name),
    fact(LABELS.kind, strings.roster.kinds[team.kind]),
    fact(strings.benchmarks.game, strings.benchmarks.games[team.benchmarkGame]),
    fact(strings.benchmarks.level, strings.benchmarks.levels[team.benchmarkLevel]),
    archived(team),
  ],
  goalies: (goalie, names) => [
    fact(LABELS.name, goalie.name),
    fact(LABELS.jersey, goalie.jersey),
    fact(LABELS.team, goalie.teamId, (id) => teamName(names, id)),
    fact(LABELS.gradYear, goalie.gradYear),
    fact(LABELS.hand, strings.goalieForm.hands[goalie.hand]),
    archived(goalie),
  ],
  seasons: (season) => [
    fact(LABELS.name, season.label),
    fact(strings.seasonForm.startDate, season.startDate, formatDay),
    fact(strings.seasonForm.endDate, season.endDate, formatDay),
  ],
  games: (game, names) => [
    ...EVENT_TYPE_IDS.map((type) => fact(EVENT_TYPES[type].label, gameStats(game).counts[type])),
    fact(LABELS.team, game.teamId, (id) => teamName(names, id)),
    fact(strings.common.opponent, game.opponentId, (id) => teamName(names, id)),
    fact(strings.common.season, game.seasonId, (id) => seasonLabel(names, id)),
    fact(LABELS.goalies, game.goalieIds.join(), () =>
      game.goalieIds.map((id) => goalieName(names, id)).join(', '),
    ),
    fact(LABELS.startedAt, formatDayAndTime(game.startedAt)),
    fact(strings.common.location, game.location),
    fact(LABELS.homeAway, strings.common.homeAway[game.homeAway]),
    fact(LABELS.halves, isInHalves(game), strings.backup.yesOrNo),
    fact(LABELS.periodMinutes, game.periodMinutes),
    fact(LABELS.notes, game.notes),
  ],
};

function titleOf(kind, record, names) {
  if (kind !== 'games') return strings.backup.record(kind, names[kind][record.id]);
  const versus = strings.common.versus(record.homeAway, teamName(names, record.opponentId));
  return `${versus}, ${formatDayAndTime(record.startedAt)}`;
}

/**
 * Two copies of a record in words: `{ title, file, device, note }`. Each copy has a `heading`, and
 * `lines` with the facts in which it differs from the other. The `note` says what else may differ.
 */
export function describeConflict({ kind, fromFile, onDevice }, names) {
  const isGame = kind === 'games';
  const [fileFacts, deviceFacts] = [fromFile, onDevice].map((copy) => FACTS[kind](copy, names));
  const differs = (_, index) => fileFacts[index].value !== deviceFacts[index].value;
  const outcomeOf = (game) => `${formatScore(game)}, ${strings.common.statuses[game.status]}`;

  const describe = (whose, copy, facts) => ({
    heading: isGame ? `${whose}: ${outcomeOf(copy)}` : whose,
    lines: [
      isGame && strings.backup.plays(eventsOf(copy).length),
      ...facts.filter(differs).map(({ label, text }) => `${label}: ${text}`),
      copy.updatedAt &&
        strings.backup.lastChanged(formatDayAndTime(isGame ? lastChangeOf(copy) : copy.updatedAt)),
    ].filter(Boolean),
  });

  function noteOf() {
    const readsAlike = (each, index) =>
      differs(each, index) && each.text === deviceFacts[index].text;
    if (fileFacts.some(readsAlike)) return strings.backup.namesakesDiffer;
    const isUnseen =
      isGame && !fileFacts.some(differs) && outcomeOf(fromFile) === outcomeOf(onDevice);
    return isUnseen ? strings.backup.timelinesDiffer : null;
  }

  return {
    title: titleOf(kind, onDevice, names),
    file: describe(strings.backup.fileCopy, fromFile, fileFacts),
    device: describe(strings.backup.deviceCopy, onDevice, deviceFacts),
    note: noteOf(),
  };
}
