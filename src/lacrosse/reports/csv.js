import Papa from 'papaparse';
import { strings } from '../../strings';
import { toDay } from '../dates';
import { EVENT_TYPES } from '../stats/eventTypes';
import { finalGames } from './filters';
import { minutesOf, toHundredths } from '../game/minutes';
import { formatPeriods } from '../game/periods';
import { goalieName, seasonLabel, teamName } from '../roster/roster';
import { isScoreKept, outcomeOf, scoreOf } from '../game/score';
import { formatGaa, goalieStats } from '../stats/stats';
import { periodsInCage } from '../game/stints';

// A column is its heading and a function of a row's facts, which `factsOf` gathers.

/** A goalie who did not play gets a blank, since zeros would drag down a spreadsheet's averages. */
const figure = (heading, read) => [heading, ({ periods, stats }) => (periods ? read(stats) : null)];

/** Puts the count of each play among the `others`, at the place that the event table gives it. */
function withPlayColumns(others) {
  const columns = [...others];
  const plays = Object.entries(EVENT_TYPES)
    .filter(([, play]) => play.csvColumn)
    .sort(([, a], [, b]) => a.csvColumn - b.csvColumn);
  for (const [type, { csvColumn, plural }] of plays) {
    const column = figure(plural, (stats) => stats.counts[type]);
    columns.splice(csvColumn - 1, 0, column);
  }
  return columns;
}

// Users' spreadsheets rely on this order, so a new column goes at the end.
const COLUMNS = withPlayColumns([
  ['Date', ({ day }) => day],
  ['Season', ({ game, names }) => seasonLabel(names, game.seasonId)],
  ['Team', ({ game, names }) => teamName(names, game.teamId)],
  ['Opponent', ({ game, names }) => teamName(names, game.opponentId)],
  ['Location', ({ game }) => game.location],
  ['Goalie', ({ goalieId, names }) => goalieName(names, goalieId)],
  figure('Saves', (stats) => stats.saves),
  figure('Goals Against', (stats) => stats.goalsAgainst),
  figure('Shots on Goal', (stats) => stats.shots),
  figure('Clear %', (stats) => stats.clearPct?.toFixed(1)),
  figure('Save %', (stats) => stats.savePct?.toFixed(1)),
  figure('GGS', (stats) => stats.ggs),
  ['Jersey', ({ jersey }) => jersey],
  ['Home/Away', ({ game }) => strings.common.homeAway[game.homeAway]],
  ['Team Score', ({ score }) => score?.team],
  ['Opponent Score', ({ score }) => score?.opponent],
  ['Result', ({ game }) => strings.common.results[outcomeOf(game)]],
  ['Periods', ({ periods }) => periods || strings.common.didNotPlay],
  ['Minutes', ({ minutes }) => minutes && toHundredths(minutes.seconds / 60)],
  ['GAA', ({ minutes }) => minutes && formatGaa(minutes.gaa)],
]);

const MONTH =
  '(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)';

// Text that a spreadsheet would run or rewrite gets a leading apostrophe. Papa's own pattern
// misses a formula with a line break in it.
const WOULD_NOT_STAY_TEXT = new RegExp(
  [
    '^[=+\\-@\\t\\r\\n＝＋－＠]', // a formula
    '^\\d{1,2}([-/:]\\d{1,4}){1,2}$', // 7-5, 2/3, 3:15
    '^\\d{4}[-/](0?[1-9]|1[0-2])$', // 2011-12
    `^(${MONTH}[ -]\\d{1,4}|\\d{1,2}[ -]${MONTH})$`, // May 2026
    '^(0\\d+|\\d+e\\d+)$', // 007, 2E5
  ].join('|'),
  'i',
);

// Many spreadsheets split on semicolons or tabs, and then a cell starts in the middle of ours.
const FORMULA_AFTER_SEPARATOR = /([;\t\r\n])(?=[ "]*[=+\-@＝＋－＠])/g;
const asText = (cell) =>
  typeof cell === 'string' ? cell.replace(FORMULA_AFTER_SEPARATOR, "$1'") : cell;

function factsOf(game, goalieIds, names, goalies) {
  const day = toDay(game.startedAt);
  return goalieIds.map((goalieId) => ({
    game,
    goalieId,
    names,
    day,
    score: isScoreKept(game) ? scoreOf(game) : null,
    jersey: goalies.find(({ id }) => id === goalieId)?.jersey,
    periods: formatPeriods(periodsInCage(game, goalieId), game),
    stats: goalieStats(game, goalieId),
    minutes: minutesOf([game], goalieId),
  }));
}

/** One row per goalie per final game, oldest first. Null when there is no row. */
export function buildCsv({ games, goalies }, names, filters = {}) {
  const rows = finalGames(games, filters)
    .flatMap((game) =>
      factsOf(game, filters.goalieId ? [filters.goalieId] : game.goalieIds, names, goalies),
    )
    .map((facts) => COLUMNS.map(([, cell]) => asText(cell(facts))));
  if (rows.length === 0) return null;

  const headings = COLUMNS.map(([heading]) => heading);
  const table = Papa.unparse([headings, ...rows], { escapeFormulae: WOULD_NOT_STAY_TEXT });
  // Without the byte-order mark Excel garbles accents.
  return `\uFEFF${table}\r\n`;
}
