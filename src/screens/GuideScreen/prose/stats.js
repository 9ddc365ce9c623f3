import {
  EVENT_TYPES,
  formatPercent,
  formatSigned,
  MIN_SHOTS_FOR_BAND,
  playLabel,
  statsFromCounts,
  typesOfShot,
} from '../../../lacrosse';

const sumOfTypes = (shot) => typesOfShot(shot).map(playLabel).join(' + ');

const game = statsFromCounts({
  save: 10,
  man_up_save: 2,
  goal_against: 5,
  should_save_goal: 1,
  man_down_goal_against: 2,
  clear: 7,
  failed_clear: 1,
});
const ggsGame = statsFromCounts({
  save: 10,
  ground_ball: 2,
  should_save_goal: 1,
  goal_against: 3,
  turnover: 1,
});
const { counts: ggsCounts } = ggsGame;
const { should_save_goal: soft, goal_against: goal, save } = EVENT_TYPES;

// Ids are those of the stats, which is how Game Detail links to them. `extra` names a part that is
// drawn under the text.

export const benchmarks = [
  {
    id: 'savePct',
    title: 'Save %',
    text: `The share of shots on goal that the goalie stopped. ${game.saves} saves on ${game.shots} shots is ${formatPercent(game.savePct)}. It shows a dash until the first shot.`,
    formula: 'Saves ÷ SOG',
    words: 'save percentage percent pct',
  },
  {
    id: 'benchmark',
    title: 'What is a good save %?',
    text: `It depends on the game and level. A game gets its verdict from ${MIN_SHOTS_FOR_BAND} shots on.`,
    extra: 'benchmarkBar',
    words: 'benchmark elite average compare age youth high school college boys girls',
  },
  {
    id: 'benchmarkTable',
    title: 'Every benchmark',
    extra: 'benchmarkTable',
    words: 'table levels good GGS',
  },
  {
    id: 'collegeElite',
    title: "Why is college's elite mark lower than high school's?",
    text: 'It is the top tenth of whole seasons against college shooters, who are far harder to stop. Levels cannot be compared with each other.',
  },
  {
    id: 'sources',
    title: 'Where the benchmarks come from',
    text: 'College save % comes from published NCAA statistics: good is the top quarter and elite the top tenth. For men that is of 2,745 goalie seasons from 2010 to 2023, and for women of 117 Division I teams in one season. The youth and high-school marks are rules of thumb. So is every GGS mark, which is for a whole game with clears and ground balls tapped too.',
    words: 'source data credit',
  },
];

export const stats = [
  {
    id: 'ggs',
    title: 'GGS: Goalie Game Score',
    text: "One number for the whole game: the goalie's good plays less the bad ones. It can go below zero.",
    formula:
      'Saves + Ground Balls + Caused Turnovers + Clears − GA − Should-Save Goals − Turnovers − Failed Clears',
    extra: 'ggsPoints',
    words: 'rating negative',
  },
  {
    id: 'ggsExample',
    title: 'A GGS worked out',
    text:
      `${ggsGame.saves} saves, ${ggsCounts.ground_ball} ground balls, ${ggsCounts.should_save_goal} should-save goal, ` +
      `${ggsCounts.goal_against} other goals and ${ggsCounts.turnover} turnover. That is ${ggsGame.goalsAgainst} GA, so GGS = ` +
      `${ggsGame.saves} + ${ggsCounts.ground_ball} − ${ggsGame.goalsAgainst} − ${ggsCounts.should_save_goal} − ${ggsCounts.turnover} = ${ggsGame.ggs}.`,
    words: 'example',
  },
  {
    id: 'ggsDrop',
    title: 'Why did my GGS drop?',
    text: `A should-save goal is in the formula twice: ${formatSigned(goal.ggs)} as a goal against and ${formatSigned(soft.ggs - goal.ggs)} more for being stoppable. So one in place of a save moves GGS by ${save.ggs - soft.ggs}. Fewer shots, less time in the cage, or a scorer who skips clears lowers it too. "Why this GGS?" in a game shows each line.`,
    words: 'low lower counts twice',
  },
  {
    id: 'saves',
    title: 'Saves',
    text: 'Shots that the goalie stopped from going in.',
    formula: sumOfTypes('save'),
  },
  {
    id: 'goalsAgainst',
    title: 'GA: goals against',
    text: 'Goals that the other team scored while this goalie was in.',
    formula: sumOfTypes('goal'),
  },
  {
    id: 'shots',
    title: 'SOG: shots on goal',
    text: 'Shots that were saved or went in. It has no button; the app adds it up.',
    formula: 'Saves + GA',
  },
  {
    id: 'clearPct',
    title: 'Clear %',
    text: `The share of the goalie's clears that arrived. ${game.counts.clear} of ${game.clearAttempts} is ${formatPercent(game.clearPct)}.`,
    formula: 'Clears ÷ (Clears + Failed Clears)',
    words: 'clearing percentage',
  },
];
