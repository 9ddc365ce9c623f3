// The questions about using the app. contents.js describes their fields.

export const breaks = {
  id: 'breaks',
  title: 'There is a break or a substitution',
  question: 'What changes?',
  ideas: { pausing: 12, switching: 9, period: 5 },
  mainCases: [
    {
      id: 'goalieChange',
      when: ['Another goalie goes in,', 'and gets the plays from now on'],
      control: 'Switch goalie',
    },
    {
      id: 'newPeriod',
      when: ['A new quarter or half starts,', 'or overtime does'],
      control: 'Period +',
    },
    {
      id: 'timeout',
      when: ['Nothing:', 'it is a timeout, or a second overtime'],
      taps: [],
      note: 'OT covers every overtime.',
    },
  ],
  otherCases: [
    {
      id: 'stepAway',
      when: ['You have to put the phone away'],
      control: 'Leave',
      note: 'Every tap is already stored. “Resume game” is on Home, even after the battery dies.',
    },
  ],
};

export const wrongPlay = {
  id: 'wrongPlay',
  title: 'A tap is wrong or missing',
  question: 'Which one?',
  ideas: { undoing: 14, mistake: 7, deleting: 6, accident: 5 },
  alongWith: ['tapping', 'stopping', 'scoring', 'goal', 'clearing', 'looseBall'],
  mainCases: [
    {
      id: 'lastTap',
      when: ['The last one'],
      control: 'Undo',
      note: 'If you undo too much, tap “Put back”.',
    },
    {
      id: 'olderPlay',
      when: ['An earlier one'],
      control: 'All plays',
      note: 'Tap the play, then “It was another play” or “Delete play”.',
    },
    {
      id: 'missedPlay',
      when: ['One that you never tapped'],
      control: 'All plays',
      note: 'Tap the play that came next, then “Add a missed play before it”.',
    },
  ],
  otherCases: [
    {
      id: 'sameGoal',
      when: ['You tapped one goal twice'],
      control: 'Same goal',
      note: 'It appears at once, and keeps the second tap. Other plays offer “Same save” or “Same play”.',
    },
    {
      id: 'afterTheEnd',
      when: ['The game has already ended'],
      control: 'Reopen game',
      note: 'Open the game from History and tap the three dots. Fix the play, then end the game again.',
    },
  ],
};

export const wrongLine = {
  id: 'wrongLine',
  title: 'The goalie or the period is wrong',
  question: 'What happened?',
  ideas: { wrongGoalie: 16, mistake: 6, tooSoon: 6, accident: 5, switching: 2 },
  alongWith: ['tapping', 'switching', 'period'],
  mainCases: [
    {
      id: 'missedSwitch',
      when: ['You missed a goalie switch'],
      control: 'All plays',
      note: "Tap the new goalie's first play, then “Another goalie was in”, then “From here on” by that goalie's name.",
    },
    {
      id: 'missedPeriod',
      when: ['You missed Period +'],
      control: 'All plays',
      note: "Tap the new period's first play, then “It was in another period”, then “It was already Q2” or whichever it was.",
    },
    {
      id: 'earlyPeriod',
      when: ['You tapped Period + too soon'],
      control: 'It is still Q2',
      note: 'To find it, tap the period (such as Q3) beside Period +. Undo would take away a play instead.',
    },
  ],
  otherCases: [
    {
      id: 'wrongStarter',
      when: ['You chose the wrong goalie,', 'or had the two reversed'],
      control: 'All plays',
      note: 'Tap the line that says who started or went in, then “It was another goalie”. If nobody went in, tap “Remove change”.',
    },
    {
      id: 'missedBeforeBreak',
      when: ['The period before is missing its last play'],
      control: 'Add a missed play to Q2',
      note: 'To find it, tap the period beside Period +.',
    },
  ],
};

export const ending = {
  id: 'ending',
  title: 'The game is over',
  question: 'How did it end?',
  ideas: { wrongScore: 16, oddEnd: 14, ending: 7 },
  mainCases: [
    {
      id: 'fullTime',
      when: ['At full time,', 'or in overtime'],
      control: 'End game',
      note: 'If the score is wrong, set it there with + and −. A goal added there counts against no goalie.',
    },
    {
      id: 'stoppedEarly',
      when: ['It was stopped early,', 'such as for lightning'],
      control: 'End game',
      note: 'The game still counts. If asked when it ended, give the time on the clock.',
    },
    {
      id: 'tiebreak',
      when: ['In a tiebreak,', 'such as a shootout'],
      control: 'End game',
      note: 'Tap none of its shots, and set the final score.',
    },
  ],
  otherCases: [
    {
      id: 'forfeit',
      when: ['It was a forfeit'],
      taps: [],
      note: 'Record no game. If you started one, delete it.',
    },
    {
      id: 'wrongFinalScore',
      when: ['You ended it with the wrong score or times'],
      control: 'Score and times',
      note: 'Open the game from History and tap the three dots. If your score is 0, the game has no result until you confirm that.',
    },
  ],
};

export const afterwards = {
  id: 'afterwards',
  title: 'Sharing, backing up and deleting',
  question: 'What do you want to do?',
  ideas: { wholeGame: 16, backingUp: 14, signal: 14, sharing: 12, deleting: 4, phone: 4 },
  mainCases: [
    {
      id: 'share',
      when: ['Send a game to family'],
      control: 'Share',
      note: 'Open the game from History to find it.',
    },
    {
      id: 'deleteGame',
      when: ['Delete a game for good'],
      control: 'Delete game',
      note: 'It is under the three dots, with “Edit game”.',
    },
    {
      id: 'backUp',
      when: ['Keep your games safe,', 'or move them to a new phone'],
      control: 'Export full backup',
      note: 'It is in Settings. “Import backup” reads the file.',
    },
    {
      id: 'noSignal',
      when: [
        'Recording needs no signal or account.',
        'Your games are stored on this phone, not online.',
      ],
    },
  ],
  otherCases: [
    {
      id: 'spreadsheet',
      when: ['Get a spreadsheet', 'of your finished games'],
      control: 'Export CSV',
      note: 'It is in Settings too.',
    },
  ],
};
