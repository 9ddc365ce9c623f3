import {
  EVENT_TYPES,
  formatPercent,
  formatSigned,
  playLabel,
  statsFromCounts,
  typesOfShot,
} from '../../../lacrosse';

const sumOfTypes = (shot) => typesOfShot(shot).map(playLabel).join(' + ');
const tally = (shot, { counts }) =>
  typesOfShot(shot)
    .map((type) => `${counts[type]} × ${playLabel(type)}`)
    .join(' + ');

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

/** Keyed like the stats themselves, which is how Game Detail links to them. */
export const stats = {
  saves: {
    name: 'Saves',
    means: 'Shots the goalie stopped that would have gone in.',
    formula: sumOfTypes('save'),
    example: `${tally('save', game)} = ${game.saves} saves.`,
  },
  goalsAgainst: {
    name: 'GA: goals against',
    means: 'Goals the other team scored while this goalie was in.',
    formula: sumOfTypes('goal'),
    example: `${tally('goal', game)} = ${game.goalsAgainst} GA.`,
  },
  shots: {
    name: 'SOG: shots on goal',
    means: 'Shots that were saved or went in. It has no button; the app adds it up.',
    formula: 'Saves + GA',
    example: `${game.saves} saves + ${game.goalsAgainst} GA = ${game.shots} shots on goal.`,
  },
  savePct: {
    name: 'Save %',
    means: `The share of shots on goal that the goalie stopped, to one decimal. It shows a dash (${formatPercent(null)}) until the first shot.`,
    formula: 'Saves ÷ SOG',
    example: `${game.saves} saves ÷ ${game.shots} shots on goal = ${formatPercent(game.savePct)}.`,
  },
  clearPct: {
    name: 'Clear %',
    means: "The share of the goalie's clears that reached the attacking end.",
    formula: 'Clears ÷ (Clears + Failed Clears)',
    example: `${game.counts.clear} clears ÷ ${game.clearAttempts} tries = ${formatPercent(game.clearPct)}.`,
  },
  ggs: {
    name: 'GGS: Goalie Game Score',
    means:
      "One number for the whole game: the goalie's good plays less the bad ones. It can go below zero.",
    formula:
      'Saves + Ground Balls + Caused Turnovers + Clears − GA − Should-Save Goals − Turnovers − Failed Clears',
    example:
      `${ggsGame.saves} saves, ${ggsCounts.ground_ball} ground balls, ${ggsCounts.should_save_goal} should-save goal, ` +
      `${ggsCounts.goal_against} other goals and ${ggsCounts.turnover} turnover. That is ${ggsGame.goalsAgainst} GA, so GGS = ` +
      `${ggsGame.saves} + ${ggsCounts.ground_ball} − ${ggsGame.goalsAgainst} − ${ggsCounts.should_save_goal} − ${ggsCounts.turnover} = ${ggsGame.ggs}.`,
    itemised: ggsGame,
    notes: [
      [
        'Why a should-save goal costs two.',
        `It is in the formula twice: ${formatSigned(goal.ggs)} as a goal against, like any goal, and ${formatSigned(soft.ggs - goal.ggs)} more for being stoppable. That makes ${formatSigned(soft.ggs)}.`,
      ],
      [
        'Why did it drop?',
        `One soft goal in place of a save moves it by ${save.ggs - soft.ggs}. Fewer shots, less time in the cage, or a scorer who skips clears lowers it too. Open the game and tap "Why this GGS?" to see each line.`,
      ],
    ],
  },
};
