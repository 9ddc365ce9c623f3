import { formatSigned, MIN_SHOTS_FOR_BAND } from '../../../lacrosse';

// The Guide's headings, opening and benchmark notes. Figures that the app scores with are read
// from its tables, never typed here.

export const page = {
  title: 'Stats guide',
  contents: 'Contents',
  sections: {
    start: 'The one-minute start',
    whichButton: 'Which button?',
    buttons: 'The 11 buttons',
    stats: 'The stats',
    benchmarks: 'Benchmarks',
    reading: 'How to read the numbers',
  },
  ggsShortcut: 'Why did my GGS drop?',

  start: [
    [
      'One play is one tap.',
      'A soft goal is Should-Save Goal instead of Goal Against, never both.',
    ],
    [
      'Every shot on goal is a save or a goal.',
      'Tap one of the two large buttons. The app counts the shots.',
    ],
    [
      'Pipes, misses and blocks get no tap.',
      'If the goalie did not stop it and it did not go in, leave it.',
    ],
  ],
  startClose:
    'Save and Goal Against alone give a correct save %. Wrong tap? Use Undo, or tap the latest plays to fix an older one.',

  shortNames: 'GA is goals against, SOG is shots on goal, and GGS is the Goalie Game Score.',
  tapIt: 'Tap it',
  notFor: 'Not for',
  noTap: 'No tap',
  then: 'then',
  noEffect: 'No stat changes',
  teamScore: 'Your score',
  formula: 'Formula',
  example: 'Example',

  cage: {
    alt: 'A lacrosse cage. A ball that goes in and a ball the goalie stops are shots on goal. A ball off the pipe, a ball that goes wide and a ball blocked by a defender are not.',
    goal: 'Goal',
    save: 'Save',
    pipe: 'Pipe',
    wide: 'Wide',
    block: 'Blocked',
    onGoal: 'On goal: tap',
    notOnGoal: 'Not on goal: no tap',
  },
  pointsAlt: (rows) =>
    `GGS points. ${rows.map(({ points, labels }) => `${formatSigned(points)}: ${labels.join(', ')}`).join('. ')}.`,

  benchmarks: {
    intro:
      'A benchmark is the save % or GGS of a strong goalie at your level. Choose yours in Settings or on Trends.',
    bandsTitle: (whose) => `Save % for ${whose}`,
    bandsAlt: ({ whose, savePctGood, savePctElite }) =>
      `Save % bands for ${whose}: good from ${savePctGood}%, elite from ${savePctElite}%.`,
    columns: ['Good save %', 'Elite save %', 'Good GGS'],
    yours: 'Yours',
    fromData: 'Save % from data',
    ruleOfThumb: 'Rule of thumb',
    notes: [
      [
        'College men: from data.',
        'Good is the top quarter and elite the top tenth of 2,745 NCAA goalie seasons with 100 or more shots (Divisions I–III, 2010–23). The middle goalie saved 52.8%. Source: stats.ncaa.org, as compiled in octonion/lacrosse and dwillis/NCAALacrosseData.',
      ],
      [
        'College women: from data.',
        'The same two cuts, of 117 NCAA Division I teams in one season. The middle team saved 42.7%. Source: Jacqueline-Kelly/WLax-Scraper.',
      ],
      [
        'Youth and high school: rules of thumb.',
        "The high-school boys' figures were set by two regional leader lists. The girls' are the boys' less roughly the gap seen in college.",
      ],
      [
        'Every GGS figure is a rule of thumb,',
        'for a whole game in which clears and ground balls are tapped too.',
      ],
      [
        'In Live Game,',
        `a star marks good or elite from ${MIN_SHOTS_FOR_BAND} shots on, if the screen has room for it.`,
      ],
    ],
  },
};
