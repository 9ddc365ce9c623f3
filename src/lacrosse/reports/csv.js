import Papa from 'papaparse';
import { strings } from '../../strings';
import { toDay } from '../dates';
import { EVENT_TYPES } from '../stats/eventTypes';
import { finalGames } from './filters';
import { minutesOf, toHundredths } from '../game/minutes';
import { formatPeriods } from '../game/periods';
import { goalieName, seasonLabel, teamName } from '../roster/roster';
import { isScoreKept, outcomeOf, scoreOf } from '../game/score';
import { goalieStats } from '../stats/stats';
import { periodsInCage } from '../game/stints';

const countOf = (type) => [EVENT_TYPES[type].plural, (stats) => stats.counts[type]];

const GAME_HEADINGS = ['Date', 'Season', 'Team', 'Opponent', 'Location', 'Goalie'];
const STAT_COLUMNS = [
  ['Saves', (stats) => stats.saves],
  ['Goals Against', (stats) => stats.goalsAgainst],
  ['Shots on Goal', (stats) => stats.shots],
  ...['should_save_goal', 'man_up_save', 'man_down_goal_against'].map(countOf),
  ...['clear', 'failed_clear'].map(countOf),
  ['Clear %', (stats) => stats.clearPct?.toFixed(1)],
  ...['ground_ball', 'turnover', 'caused_turnover'].map(countOf),
  ['Save %', (stats) => stats.savePct?.toFixed(1)],
  ['GGS', (stats) => stats.ggs],
];

const LATER_HEADINGS = [
  'Jersey',
  'Home/Away',
  'Team Score',
  'Opponent Score',
  'Result',
  'Periods',
  'Minutes',
  'GAA',
];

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

function rowsOf(game, goalieIds, names, goalies) {
  const gameCells = [
    toDay(game.startedAt),
    seasonLabel(names, game.seasonId),
    teamName(names, game.teamId),
    teamName(names, game.opponentId),
    game.location,
  ];
  const { team, opponent } = isScoreKept(game) ? scoreOf(game) : {};
  const result = strings.common.results[outcomeOf(game)];
  return goalieIds.map((goalieId) => {
    const periods = formatPeriods(periodsInCage(game, goalieId), game);
    const stats = goalieStats(game, goalieId);
    const minutes = minutesOf([game], goalieId);
    return [
      ...gameCells,
      goalieName(names, goalieId),
      // Zeros from the bench would drag down a spreadsheet's averages.
      ...STAT_COLUMNS.map(([, cell]) => (periods ? cell(stats) : null)),
      goalies.find(({ id }) => id === goalieId)?.jersey,
      strings.common.homeAway[game.homeAway],
      team,
      opponent,
      result,
      periods || strings.common.didNotPlay,
      minutes && toHundredths(minutes.seconds / 60),
      minutes?.gaa.toFixed(2),
    ].map(asText);
  });
}

/** One row per goalie per final game, oldest first. Null when there is no row. */
export function buildCsv({ games, goalies }, names, filters = {}) {
  const rows = finalGames(games, filters).flatMap((game) =>
    rowsOf(game, filters.goalieId ? [filters.goalieId] : game.goalieIds, names, goalies),
  );
  if (rows.length === 0) return null;

  const headings = [
    ...GAME_HEADINGS,
    ...STAT_COLUMNS.map(([heading]) => heading),
    ...LATER_HEADINGS,
  ];
  const table = Papa.unparse([headings, ...rows], { escapeFormulae: WOULD_NOT_STAY_TEXT });
  // Without the byte-order mark Excel garbles accents.
  return `\uFEFF${table}\r\n`;
}
