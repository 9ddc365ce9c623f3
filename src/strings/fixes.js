import { count, grouped, listed } from './phrases';

// The wording of the timeline, its fixes, and the check of the score and times at the end.

const entries = (plays, lines) =>
  listed(
    [plays > 0 && count(plays, 'play'), lines > 0 && count(lines, 'goalie change')].filter(Boolean),
  );

export const timeline = {
  hint: 'Tap a line to fix it, or + to add a missed play.',
  gameTotal: (line) => `Game: ${line}`,
  started: (name) => `${name} started`,
  wentIn: (name) => `${name} went in`,
  madeIt: (score) => `made it ${score}`,
  addTo: (period) => `Add a missed play to ${period}`,
  full: (limit) => `A game holds at most ${grouped(limit)} goalie and period changes.`,
  notAnEntry: "It must be a play's id, a goalie line or a period line.",
  impossible: (place) =>
    `${place} has a timeline that does not start with a goalie, repeats a line or has too many periods.`,
};

export const fixes = {
  // A play's sheet, and the question that each of its rows leads to.
  anotherPlay: 'It was another play',
  whichPlay: 'Which play was it?',
  where: 'Where it went',
  whichZone: 'Where did it go?',
  anotherGoalieWasIn: 'Another goalie was in',
  whoWasIn: 'Who was in goal?',
  fromHereOn: 'From here on',
  thisPlayOnly: 'For this play only',
  fromHereCovers: (plays) => `“From here on” covers ${count(plays, 'play')}.`,
  notOnGame: 'Not on this game yet',
  anotherPeriod: 'It was in another period',
  whichPeriod: 'Which period was it?',
  wasStill: (period) => `It was still ${period}`,
  wasAlready: (period) => `It was already ${period}`,
  onlyThisPlayTo: (period) => `Only this play, to the end of ${period}`,
  addBefore: 'Add a missed play before it',
  whichMissed: 'Which play was missed?',
  deletePlay: 'Delete play',

  // A goalie line's sheet.
  when: 'When it was',
  anotherGoalie: 'It was another goalie',
  whoStarted: 'Who started?',
  whoWentIn: 'Who went in?',
  swapTitle: (name) => `${name} also played`,
  swap: (one, other) => `Swap ${one} and ${other}`,
  swapNote: 'Each gets the plays and times of the other',
  onlyThisLine: 'Change only this line',
  removeChange: 'Remove change',

  // The period's sheet.
  isStill: (period) => `It is still ${period}`,
  firstPeriod: 'This is the first period. Period + moves to the next.',

  // What a choice would do.
  wouldMove: (plays, lines, period) =>
    plays + lines > 0 ? `Moves ${entries(plays, lines)} to ${period}` : 'Moves nothing',
  wouldGive: (plays, name) => `Gives ${count(plays, 'play')} to ${name}`,

  // Toasts.
  nowInGoal: (name) => `Now in goal: ${name}`,
  nowIn: (period) => `Now in ${period}`,
  stillIn: (period) => `Still in ${period}`,
  added: (play) => `Added ${play}`,
  changedTo: (play) => `Changed to ${play}`,
  movedPlay: (play) => `Moved ${play}`,
  movedTo: (period) => `Moved to ${period}`,
  givenTo: (name) => `Given to ${name}`,
  swapped: 'Goalies swapped',
  changeRemoved: 'Change removed',
  moved: (plays, lines) => `${entries(plays, lines) || 'No plays'} moved`,

  // The ways back that a toast offers.
  backTo: (what) => `Back to ${what}`,
  moveBack: 'Move back',
  changeBack: 'Change back',
  swapBack: 'Swap back',
  removeIt: 'Remove it',
  putItBack: 'Put it back',
};

export const times = {
  startOf: (period) => `Start of ${period}`,
  endOf: (period) => `End of ${period}`,
  fullTime: 'Full time',
  during: (period) => `During ${period}`,
  untimed: (period) => `${period} · no time yet`,
  left: (period, clock) => `${period} · ${clock} left`,
  played: (period, clock) => `${period} · ${clock} played`,
  add: 'Add time',
  check: 'Check time',
  whenIn: (name) => `When did ${name} go in?`,
  whenEnded: 'When did the game end?',
  clock: (period) => `Time left in ${period}, as on the scoreboard`,
  overtimeClock: 'Time played in overtime, all periods of it together',
  stoppedEarly: 'Stopped early, time not known',
  save: 'Save time',
  refusals: {
    outOfOrder: "That is out of order with a goalie change, or with the game's end.",
    leavesNoTime:
      'That leaves no time for a play that was recorded. Check the time, or fix the play.',
  },
};

export const scoreboard = {
  title: 'Score and times',
  endTitle: 'End this game?',
  subtitle: 'Check it against the scoreboard.',
  save: 'Save score',
  keepRecording: 'Keep recording',
  add: { team: 'Add a goal for us', opponent: 'Add a goal for them' },
  remove: { team: 'Take a goal from us', opponent: 'Take a goal from them' },
  noGoals: 'We really scored no goals',
  noResult: 'Unticked, a score of 0 gives no result.',
  uncharged: (goals) => `${count(goals, 'goal is', 'goals are')} charged to no goalie.`,
  goalieIn: (name) => `${name} in`,
  ended: 'Ended',
};
