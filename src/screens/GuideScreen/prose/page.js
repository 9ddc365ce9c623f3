import { formatSigned } from '../../../lacrosse';

// The Guide's opening, its controls and the words in its pictures.

export const page = {
  title: 'Stats guide',
  search: 'Search the guide',
  clearSearch: 'Clear search',
  otherAnswers: 'Or did you mean this?',
  noAnswer: 'No answer found',
  tryQuestions: 'Try other words, or choose the question that fits.',
  openAll: 'Open all',
  closeAll: 'Close all',

  startTitle: 'The one-minute start',
  start: [
    [
      'Two buttons give you the save %.',
      'Tap Save when the goalie stops a shot, and Goal Against when the other team scores. When yours does, tap Team Goal.',
    ],
    [
      'One shot gets one tap.',
      'If an easy shot goes in, tap Should-Save Goal instead of Goal Against, never both.',
    ],
    ['Only the goalie can make a save.', 'A shot that stays out for any other reason gets no tap.'],
  ],
  shortNames: 'GA is goals against, SOG is shots on goal, and GGS is the Goalie Game Score.',

  noTap: 'No tap',
  then: 'and then',
  or: 'or',
  teamScore: 'Your score',
  formula: (formula) => `Formula: ${formula}`,

  pictures: {
    shots: {
      save: {
        title: 'The goalie stops it',
        tap: 'Tap Save',
        alt: "The goalie stops a ball in front of the net with the stick's head.",
      },
      pipe: {
        title: 'It hits the frame (pipe)',
        alt: 'A ball hits the frame of the cage and bounces back.',
      },
      wide: { title: 'It goes wide', alt: 'A ball flies past the cage and touches nothing.' },
      block: {
        title: 'A defender stops it',
        alt: "A defender in the goalie's colors stops a ball before it reaches the cage.",
      },
    },
    clear: {
      alt: 'A field. The goalie passes to a teammate, who runs over midfield into the attacking end.',
      start: 'Your end',
      end: 'Attacking end: tap Clear',
      key: {
        goalie: 'Your goalie',
        ours: 'Teammate',
        theirs: 'Opponent',
        pass: 'Pass',
        run: 'Run with the ball',
      },
    },
    manDown: {
      alt: 'Six attackers against five of your defenders and the goalie, with one of your players in the penalty box.',
      box: 'Penalty box',
      key: { theirs: 'Their 6: man-up', ours: 'Your 5: man-down', goalie: 'Your goalie' },
    },
    placement: {
      alt: "The cage as the shooter sees it, in nine zones. A right-handed goalie's stick is on the left.",
      heights: ['High', 'Mid', 'Low'],
      stick: 'Stick side',
      offStick: 'Off-stick',
    },
    pointsAlt: (rows) =>
      `GGS points. ${rows.map(({ points, labels }) => `${formatSigned(points)}: ${labels.join(', ')}`).join('. ')}.`,
  },

  benchmarks: {
    bandsTitle: (whose) => `Save % for ${whose}`,
    ask: 'Who is playing? Choose to see what counts as good.',
    team: 'Team',
    wholeGame: 'Game total',
    forTeam: (team) => `The choice is kept for ${team}.`,
    figure: (name, savePct) => `${name}: ${savePct}`,
    bandsAlt: ({ whose, savePctGood, savePctElite }) =>
      `Save % bands for ${whose}: good from ${savePctGood}%, elite from ${savePctElite}%.`,
    columns: ['Good save\u00A0%', 'Elite save\u00A0%', 'Good GGS'],
    tableName: (game) => `Benchmarks: ${game}`,
    yours: 'Yours',
    fromData: 'Save % from data',
    ruleOfThumb: 'Rule of thumb',
  },
};
