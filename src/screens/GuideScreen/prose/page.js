import { formatSigned } from '../../../lacrosse';

// The Guide's opening, its controls and the words in its pictures.

export const page = {
  title: 'Stats guide',
  search: 'Search the guide',
  clearSearch: 'Clear search',
  answers: (number) => `${number} ${number === 1 ? 'answer' : 'answers'}`,
  noAnswer: 'Nothing matches. Try one word, such as pipe, penalty or clear.',
  openAll: 'Open all',
  closeAll: 'Close all',

  startTitle: 'The one-minute start',
  start: [
    [
      'One play is one tap.',
      'A soft goal is Should-Save Goal instead of Goal Against, never both.',
    ],
    ['Save and Goal Against are enough', 'for a correct save %. The app counts the shots.'],
    ['Pipes, misses and blocks get no tap.', 'Counting them as saves is the commonest mistake.'],
  ],
  shortNames: 'GA is goals against, SOG is shots on goal, and GGS is the Goalie Game Score.',

  noTap: 'No tap',
  then: 'then',
  teamScore: 'Your score',
  formula: (formula) => `Formula: ${formula}`,

  pictures: {
    shots: {
      save: {
        title: 'Save',
        tap: 'Tap Save',
        alt: "The goalie stops a ball in front of the net with the stick's head. Tap Save.",
      },
      pipe: {
        title: 'Pipe',
        tap: 'No tap',
        alt: 'A ball bounces off the frame of the cage. No tap.',
      },
      wide: {
        title: 'Wide',
        tap: 'No tap',
        alt: 'A ball flies past the side of the cage. No tap.',
      },
      block: {
        title: 'Block',
        tap: 'No tap',
        alt: 'A defender stops a ball before it reaches the goalie. No tap.',
      },
    },
    clear: {
      alt: 'A field. The goalie passes to a teammate, who carries the ball over midfield into the attacking end.',
      start: 'Starts: goalie has it',
      end: 'Arrives: tap Clear',
      lost: 'Lost on the way: Failed Clear',
    },
    manDown: {
      alt: 'Six attackers against five of your defenders and the goalie, with one of your players in the penalty box.',
      them: 'Them: 6, man-up',
      us: 'You: 5, man-down',
      box: 'Penalty box',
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
    notChosen: 'Choose the game and level to see the marks that fit.',
    forTeam: (team) => `The choice is for ${team}.`,
    figure: (name, savePct) => `${name}: ${savePct}`,
    bandsAlt: ({ whose, savePctGood, savePctElite }) =>
      `Save % bands for ${whose}: good from ${savePctGood}%, elite from ${savePctElite}%.`,
    columns: ['Good save %', 'Elite save %', 'Good GGS'],
    yours: 'Yours',
    fromData: 'Save % from data',
    ruleOfThumb: 'Rule of thumb',
  },
};
