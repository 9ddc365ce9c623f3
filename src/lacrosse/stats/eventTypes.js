/**
 * The 11 plays. The grid, totals, GGS, CSV and Guide all read this table.
 * `shot` says which side of Save % a play lands on, `ggs` is what it adds to the Goalie Game
 * Score, and `tone` names its color in the theme. `grid` is its button's row and column in Live
 * Game, counted from the top left. `csvColumn` is the number of the play's own column in the CSV,
 * counted from 1, if it has one.
 */
export const EVENT_TYPES = {
  save: {
    label: 'Save',
    plural: 'Saves',
    shot: 'save',
    ggs: 1,
    icon: 'shield-check',
    tone: 'save',
    grid: [3, 0],
  },
  man_up_save: {
    label: 'Man-Up Save',
    plural: 'Man-Up Saves',
    shot: 'save',
    ggs: 1,
    icon: 'shield-star',
    tone: 'softSave',
    grid: [1, 0],
    csvColumn: 11,
  },
  goal_against: {
    label: 'Goal Against',
    plural: 'Goals Against',
    shot: 'goal',
    ggs: -1,
    icon: 'close-octagon',
    tone: 'goal',
    grid: [3, 1],
  },
  should_save_goal: {
    label: 'Should-Save Goal',
    plural: 'Should-Save Goals',
    shot: 'goal',
    ggs: -2,
    icon: 'alert-octagon',
    tone: 'softGoal',
    grid: [1, 1],
    csvColumn: 10,
  },
  man_down_goal_against: {
    label: 'Man-Down Goal Against',
    plural: 'Man-Down Goals Against',
    shot: 'goal',
    ggs: -1,
    icon: 'account-minus',
    tone: 'softGoal',
    grid: [1, 2],
    csvColumn: 12,
  },
  clear: {
    label: 'Clear',
    plural: 'Clears',
    ggs: 1,
    icon: 'arrow-up-bold',
    tone: 'won',
    grid: [2, 0],
    csvColumn: 13,
  },
  failed_clear: {
    label: 'Failed Clear',
    plural: 'Failed Clears',
    ggs: -1,
    icon: 'arrow-u-left-bottom-bold',
    tone: 'lost',
    grid: [0, 3],
    csvColumn: 14,
  },
  ground_ball: {
    label: 'Ground Ball',
    plural: 'Ground Balls',
    ggs: 1,
    icon: 'circle-double',
    tone: 'won',
    grid: [0, 0],
    csvColumn: 16,
  },
  caused_turnover: {
    label: 'Caused Turnover',
    plural: 'Caused Turnovers',
    ggs: 1,
    icon: 'hand-back-right',
    tone: 'won',
    grid: [0, 1],
    csvColumn: 18,
  },
  turnover: {
    label: 'Turnover',
    plural: 'Turnovers',
    ggs: -1,
    icon: 'swap-horizontal-bold',
    tone: 'lost',
    grid: [0, 2],
    csvColumn: 17,
  },
  team_goal: {
    label: 'Team Goal',
    plural: 'Team Goals',
    ggs: 0,
    icon: 'flag-checkered',
    tone: 'team',
    grid: [2, 1],
  },
};

export const EVENT_TYPE_IDS = Object.keys(EVENT_TYPES);

/** The types of the plays in each row of Live Game's buttons, from the top left. */
export const GRID_ROWS = [];
for (const [type, { grid }] of Object.entries(EVENT_TYPES))
  (GRID_ROWS[grid[0]] ??= [])[grid[1]] = type;

export const playLabel = (type) => EVENT_TYPES[type].label;

/** 'save', 'goal' or undefined, for any entry of a timeline. */
export const shotOf = (entry) => EVENT_TYPES[entry.type]?.shot;

export const isShot = (entry) => shotOf(entry) !== undefined;

/** A Team Goal is nobody's play. */
export const isGoaliePlay = (play) => play.type !== 'team_goal';

export const typesOfShot = (shot) =>
  EVENT_TYPE_IDS.filter((type) => EVENT_TYPES[type].shot === shot);
