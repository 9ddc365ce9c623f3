import { count } from './phrases';

export const live = {
  leave: 'Leave',
  endGame: 'End game',
  switchGoalie: 'Switch goalie',
  nextPeriod: 'Period +',
  weScored: 'We scored',
  changePeriod: (period) => `${period}. Change period`,
  undo: 'Undo',
  nothingToUndo: 'nothing left',
  undoLimit: (limit) => `limit: ${limit} in a row`,
  putBack: 'Put back',
  same: { goal: 'Same goal', save: 'Same save', play: 'Same play' },
  countAll: (taps) => (taps === 2 ? 'Count both' : `Count all ${taps}`),
  whereWas: { goal: 'Where was the goal?', save: 'Where was the save?' },
  allPlays: 'All plays',
  putIn: 'Put in',

  noPlays: 'No plays yet',
  firstHint: 'Tap a button once for each play',
  lastPlay: (whoAndWhen) => `Last play · ${whoAndWhen}`,
  announcement: (toast, savePct) =>
    `${toast}. ${savePct === null ? 'No shots yet' : `Save percentage ${savePct}`}.`,
  gameFull: 'This play was not recorded',
  fromRoster: 'Add from the roster',

  toast: {
    repeated: (label, times) => `${label} ×${times}`,
    inARow: (plays, kind, seconds) => `${count(plays, kind)} in ${count(seconds, 'second')}`,
    countedOnce: (kind) => `Counted as one ${kind}`,
    undone: (label) => `Undid ${label}`,
    deleted: (label) => `Deleted ${label}`,
    putBack: (label) => `Restored ${label}`,
    takenBack: 'Back as it was',
  },
};

export const placeShots = {
  which: 'Shots to place',
  all: 'All shots',
  goalsOnly: 'Goals only',
};
