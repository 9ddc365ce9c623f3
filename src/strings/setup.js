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
    `${count(games, 'finished game')} since your last backup. A new or reset phone starts empty without one.`,
  noGamesTitle: 'Ready for game day',
  noGames: 'Finished games appear here. First time keeping stats? The Guide takes a minute.',
};

export const forms = {
  discardTitle: 'Discard your changes?',
  discardBody: 'What you entered here has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  fixFields: 'Check the marked fields above.',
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
  outsideSeason: {
    after: (season, day) => `${season} ended on ${day}. Check the season.`,
    before: (season, day) => `${season} starts on ${day}. Check the season.`,
  },
  notes: 'Notes',
  start: 'Start game',
  save: 'Save changes',
};

export const teamForm = {
  newTitle: 'New team',
  editTitle: 'Edit team',
  name: 'Team name',
  kind: 'Kind',
  kinds: { own: 'Your team', opponent: 'Opponent' },
  benchmarkHint:
    "Your team's game and level choose the benchmark that its goalies are compared with.",
  save: 'Save team',
};

export const goalieForm = {
  newTitle: 'New goalie',
  editTitle: 'Edit goalie',
  name: 'Goalie name',
  jersey: 'Jersey number',
  gradYear: 'Graduation year',
  team: 'Team',
  hand: 'Top hand',
  hands: { right: 'Right', left: 'Left' },
  save: 'Save goalie',
};
