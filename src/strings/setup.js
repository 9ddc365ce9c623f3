import { count } from './phrases';

export const home = {
  title: 'Goalie Stats',
  newGame: 'New game',
  resume: 'Resume game',
  emptyPrompt: 'Add your team and a goalie to start.',
  addTeam: 'Add team',
  addGoalie: 'Add goalie',
  recent: 'Recent games',
  backupReminder: (games) =>
    `${count(games, 'finished game')} since your last backup. Only a backup outlasts a lost or reset phone.`,
  noGamesTitle: 'Ready for game day',
  noGames: 'Finished games appear here. First time keeping stats? The Guide takes a minute.',
};

export const forms = {
  discardTitle: 'Discard your changes?',
  discardBody: 'What you entered here has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  fixFields: 'Check the marked fields above.',
  moreOptions: 'More options',
  minutes: 'Minutes',
  seconds: 'Seconds',
  duplicate: (name, isArchived) =>
    `You already have "${name}"${isArchived ? ' in the archive' : ''}.`,
  optional: (label) => `${label} (optional)`,
};

export const gameForm = {
  newTitle: 'New game',
  editTitle: 'Edit game',
  team: 'Your team',
  startedAt: 'Date and time',
  homeAway: 'Home or away',
  goalies: 'Goalies',
  lockedGoalies: 'A goalie who has plays or is in the cage stays on the game.',
  starter: 'Starting goalie',
  periods: 'Periods',
  quarters: 'Quarters',
  halves: 'Halves',
  periodMinutes: 'Minutes in a period',
  minutesEach: (minutes) => `${minutes} min`,
  outsideSeason: {
    after: (season, day) => `${season} ended on ${day}. Check the season.`,
    before: (season, day) => `${season} starts on ${day}. Check the season.`,
  },
  notes: 'Notes',
  start: 'Start game',
  save: 'Save changes',
};

export const teamForm = {
  newTitles: { own: 'New team', opponent: 'New opponent' },
  editTitle: 'Edit team',
  name: 'Team name',
  noLevel: 'No level chosen for benchmarks',
  benchmarkHint: "These two choose the benchmark that the team's goalies are compared with.",
  save: 'Save team',
};

export const goalieForm = {
  newTitle: 'New goalie',
  editTitle: 'Edit goalie',
  name: 'Goalie name',
  jersey: 'Jersey number',
  jerseyInWords: (jersey) => (jersey ? `#${jersey}` : 'No jersey number'),
  gradYear: 'Graduation year',
  classOf: (year) => `Class of ${year}`,
  team: 'Team',
  hand: 'Top hand',
  hands: { right: 'Right', left: 'Left' },
  handsInWords: { right: 'Right-handed', left: 'Left-handed' },
  save: 'Save goalie',
};
