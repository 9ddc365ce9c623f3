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
    formula: 'Saves ÷ shots on goal',
    extra: 'benchmarkBar',
    ideas: { savePct: 9, percent: 4, benchmark: 5 },
    alongWith: ['good'],
  },
  {
    id: 'benchmark',
    title: 'What is a good save % or GGS?',
    text: `A game's save % is compared with these marks once the goalie has faced ${MIN_SHOTS_FOR_BAND} shots.`,
    extra: 'benchmarkTable',
    ideas: { benchmark: 12, good: 2 },
    alongWith: ['savePct', 'percent', 'ggs', 'girls'],
  },
  {
    id: 'collegeElite',
    title: "Why is college's elite mark the lowest?",
    text: 'It is the top tenth of whole seasons against college shooters, who are far harder to stop. Levels cannot be compared with each other.',
  },
  {
    id: 'sources',
    title: 'Where the benchmarks come from',
    text: 'College save % comes from published NCAA statistics: good is the top quarter and elite the top tenth. The marks for men come from 2,745 goalie seasons from 2010 to 2023, and those for women from 117 Division I teams in one season. The youth and high-school marks are rules of thumb. Every GGS mark is a rule of thumb too, for a whole game in which clears and ground balls were tapped.',
    ideas: { benchmark: 3 },
  },
];

export const stats = [
  {
    id: 'ggs',
    title: 'GGS: Goalie Game Score',
    text: "One number for the whole game: the goalie's good plays minus the bad ones. It can go below zero.",
    formula:
      'Saves + Ground Balls + Caused Turnovers + Clears − GA − Should-Save Goals − Turnovers − Failed Clears',
    extra: 'ggsPoints',
    ideas: { ggs: 10 },
  },
  {
    id: 'ggsExample',
    title: 'A GGS worked out',
    text:
      `${ggsGame.saves} saves, ${ggsCounts.ground_ball} ground balls, ${ggsCounts.should_save_goal} should-save goal, ` +
      `${ggsCounts.goal_against} other goals and ${ggsCounts.turnover} turnover. That is ${ggsGame.goalsAgainst} GA, so GGS = ` +
      `${ggsGame.saves} + ${ggsCounts.ground_ball} − ${ggsGame.goalsAgainst} − ${ggsCounts.should_save_goal} − ${ggsCounts.turnover} = ${ggsGame.ggs}.`,
    ideas: { ggs: 5 },
  },
  {
    id: 'ggsDrop',
    title: 'Why did my GGS drop?',
    text: `A should-save goal is in the formula twice: ${formatSigned(goal.ggs)} as a goal against and ${formatSigned(soft.ggs - goal.ggs)} more for being stoppable. So one in place of a save lowers GGS by ${save.ggs - soft.ggs}. Fewer shots, less time in the cage, or a scorer who skips clears lowers it too. After a game, “Why this GGS?” shows what each play added.`,
    ideas: { ggs: 8 },
    alongWith: ['low'],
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
    ideas: { ga: 7 },
  },
  {
    id: 'shots',
    title: 'SOG: shots on goal',
    text: 'Shots that were saved or went in. A shot that misses, hits the pipe or is stopped by a defender is not one. It has no button, because the app adds it up.',
    formula: 'Saves + GA',
    ideas: { shotsOnGoal: 7 },
  },
  {
    id: 'clearPct',
    title: 'Clear %',
    text: `The share of the goalie's clears that reached the attacking end. ${game.counts.clear} of ${game.clearAttempts} is ${formatPercent(game.clearPct)}.`,
    formula: 'Clears ÷ (Clears + Failed Clears)',
    ideas: { clearPct: 12 },
  },
];
