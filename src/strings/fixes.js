export const editor = {
  listHint: 'Tap a line to fix it, or + to add a missed play.',
  title: 'Change this play',
  play: 'Play',
  period: 'Period',
  apply: 'Change play',
  deletePlay: 'Delete play',
  before: 'Or, just before this play:',
  beforeThis: (what) => `${what} before this play`,
  began: (period) => `${period} began`,
  addPlay: 'Add a missed play',
  addTitle: 'Which play was missed?',
};

export const timeline = {
  change: (name, isStart) => `${name} ${isStart ? 'started' : 'went in'}`,
  left: (clock) => `${clock} left`,
  played: (clock) => `${clock} played`,
  addTo: (period) => `Add a missed play to ${period}`,
  clock: 'Time left on the scoreboard',
  overtimeClock: 'Time played in overtime by then',
  clockHint: 'For minutes and GAA. A change at a break needs none.',
  removeChange: 'Remove change',
  moveHint: 'To move this change, tap the first play after it really happened.',
  reopenHint: 'To change who was in, reopen the game.',
};
