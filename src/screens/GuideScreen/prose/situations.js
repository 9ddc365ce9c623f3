// "Which button?" `taps` are plays, in order; `control` is a button that records no play.
// The effect shown under each is computed from its taps.
export const situationGroups = [
  {
    title: 'It did not go in',
    cases: [
      { id: 'stop', what: 'The goalie stops it with stick or body', taps: ['save'] },
      {
        id: 'pipe',
        what: 'It hits the pipe and stays out',
        taps: [],
        why: 'The goalie did not stop it, so it is not a shot on goal.',
      },
      { id: 'wide', what: 'It goes wide or high', taps: [], why: 'Even if the goalie catches it.' },
      {
        id: 'block',
        what: 'A defender blocks it',
        taps: [],
        why: "A block is not the goalie's save.",
      },
      {
        id: 'shortSave',
        what: 'A save while your player is in the penalty box',
        taps: ['man_up_save'],
        why: '"Man-up" is the other team here.',
      },
      { id: 'ontoPipe', what: 'The goalie tips a goal-bound shot onto the pipe', taps: ['save'] },
    ],
  },
  {
    title: 'It went in',
    cases: [
      {
        id: 'rebound',
        what: 'A save, then a goal on the rebound',
        taps: ['save', 'goal_against'],
        why: 'Two shots, two taps.',
      },
      {
        id: 'deflection',
        what: 'The goalie gets a piece, but it still goes in',
        taps: ['goal_against'],
        why: 'One shot, and it was not stopped.',
      },
      { id: 'soft', what: 'A soft goal the goalie usually stops', taps: ['should_save_goal'] },
      {
        id: 'shortGoal',
        what: 'A goal while your player is in the penalty box',
        taps: ['man_down_goal_against'],
      },
      {
        id: 'softShort',
        what: 'A soft goal while man-down',
        taps: ['should_save_goal'],
        why: 'When both fit, Should-Save wins.',
      },
      {
        id: 'ownGoal',
        what: 'Your own defender knocks it in',
        taps: ['goal_against'],
        why: 'Not Team Goal, which means that you scored.',
      },
      {
        id: 'emptyNet',
        what: 'They score into an empty net',
        taps: ['goal_against'],
        why: 'It keeps the score right. An official box score would charge it to the team.',
      },
      {
        id: 'wavedOff',
        what: 'The referee waves the goal off',
        taps: [],
        why: 'Already tapped it? Tap Undo.',
      },
      { id: 'weScore', what: 'Your team scores', taps: ['team_goal'] },
    ],
  },
  {
    title: 'Loose balls and clears',
    cases: [
      {
        id: 'saveAndClear',
        what: 'A save, then an outlet pass that reaches the attack',
        taps: ['save', 'clear'],
      },
      {
        id: 'outletLost',
        what: "The goalie's outlet pass is intercepted",
        taps: ['failed_clear'],
        why: 'One tap. Do not add Turnover.',
      },
      {
        id: 'behindCage',
        what: 'The goalie beats an attacker to a ball behind the cage',
        taps: ['ground_ball'],
        why: 'With nobody near, no tap.',
      },
      {
        id: 'check',
        what: 'The goalie checks the ball loose, then scoops it up',
        taps: ['caused_turnover', 'ground_ball'],
        why: 'Two plays, two taps.',
      },
      { id: 'stripped', what: 'The goalie is stripped before a clear starts', taps: ['turnover'] },
    ],
  },
  {
    title: 'Running the game',
    cases: [
      {
        id: 'goalieChange',
        what: 'Another goalie goes in',
        taps: [],
        control: 'switchGoalie',
        why: 'Later plays go to the new goalie. Earlier ones stay put.',
      },
      {
        id: 'newPeriod',
        what: 'A quarter or half ends',
        taps: [],
        control: 'nextPeriod',
        why: 'A game in halves uses Q1 and Q2. Went too far? Tap the score.',
      },
      {
        id: 'secondOvertime',
        what: 'A second overtime starts',
        taps: [],
        why: 'Stay in OT. It covers every overtime.',
      },
    ],
  },
];
