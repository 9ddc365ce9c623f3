import Papa from 'papaparse';
import { toDay } from './dates';
import { EVENT_TYPES } from './eventTypes';
import { filterGames, oldestFirst } from './filters';
import { goalieName, seasonLabel, teamName } from './roster';
import { goalieStats } from './stats';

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

/** One row per goalie per final game, oldest first. Null when there is no row. */
export function buildCsv(games, names, filters = {}) {
  const finalGames = filterGames(games, filters).filter((game) => game.status === 'final');
  const rows = oldestFirst(finalGames).flatMap((game) => {
    const gameCells = [
      toDay(game.startedAt),
      seasonLabel(names, game.seasonId),
      teamName(names, game.teamId),
      teamName(names, game.opponentId),
      game.location,
    ];
    return (filters.goalieId ? [filters.goalieId] : game.goalieIds).map((goalieId) => {
      const stats = goalieStats(game, goalieId);
      const statCells = STAT_COLUMNS.map(([, cell]) => cell(stats));
      return [...gameCells, goalieName(names, goalieId), ...statCells].map(asText);
    });
  });
  if (rows.length === 0) return null;

  const headings = [...GAME_HEADINGS, ...STAT_COLUMNS.map(([heading]) => heading)];
  const table = Papa.unparse([headings, ...rows], { escapeFormulae: WOULD_NOT_STAY_TEXT });
  // Without the byte-order mark Excel garbles accents.
  return `\uFEFF${table}\r\n`;
}
