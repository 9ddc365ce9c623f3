import { count, grouped, listed } from './phrases';

const excerpt = (value) => {
  if (typeof value === 'object') return Array.isArray(value) ? 'a list' : 'a record';
  const text = JSON.stringify(value);
  return text.length > 40 ? `${text.slice(0, 40)}…` : text;
};

const listedInBrief = (items) =>
  listed(items.length > 4 ? [...items.slice(0, 3), `${grouped(items.length - 3)} more`] : items);

const KIND_NAMES = {
  teams: 'Team',
  goalies: 'Goalie',
  seasons: 'Season',
  games: 'Game',
  events: 'Event',
};

export const roster = {
  sections: {
    own: 'Your teams',
    goalies: 'Goalies',
    opponent: 'Opponents',
    archived: 'Archived',
  },
  add: { own: 'Add team', goalies: 'Add goalie', opponent: 'Add opponent' },
  empty: {
    own: 'Add the team you keep stats for.',
    goalies: 'Add each goalie you track.',
    opponent: 'Add opponents here, or type one when you start a game.',
  },
  kinds: { own: 'Your team', goalies: 'Goalie', opponent: 'Opponent' },
  mergeInto: 'Merge into…',
  games: (games) => count(games, 'game'),
  mergeWhich: (name, games) => `Merge ${name} (${count(games, 'game')}) into…`,
  mergeTitle: (name, into) => `Merge ${name} into ${into}?`,
  mergeBody: (games, into, intoGames) =>
    `${count(games, 'game')} will move to ${into} (${count(intoGames, 'game')}). The two become one, also on any device that imports your backup. This cannot be undone.`,
  sharedGames: (games) =>
    `These goalies shared ${count(games, 'game')}, so they may be two people. Their plays would be added together.`,
  merge: 'Merge',
  merging: 'Merging…',
  merged: 'Merged.',
  notMerged: 'Nothing was merged',
  classOf: (year) => `Class of ${year}`,
  archive: 'Archive',
  restore: 'Restore',
  deleteTitle: (name) => `Delete ${name}?`,
  deleteBody: 'This cannot be undone.',
  archiveTitle: (name) => `Archive ${name}?`,
  archiveBody:
    'Saved games use this name, so it is archived instead of deleted. It stays in those games, leaves the pickers, and can be restored.',
};

export const seasonForm = {
  newTitle: 'New season',
  editTitle: 'Edit season',
  label: 'Season name',
  startDate: 'Start date',
  endDate: 'End date',
  save: 'Save season',
  added: (games) => `Season added.${games > 0 ? ` ${count(games, 'game')} joined it.` : ''}`,
};

export const settings = {
  title: 'Settings',
  seasons: 'Seasons',
  noSeasons:
    'Add a season to group games. It takes in those in its dates, and new games join the active one.',
  addSeason: 'Add season',
  active: (label) => `${label} · Active`,
  setActive: 'Set active',
  setInactive: 'Make inactive',
  benchmarks: 'Benchmarks',
  data: 'Your data',
  benchmarksHint: 'For teams that have no game and level of their own in Roster.',
  deleteSeasonBody: 'Its games stay, in no season.',
  placement: 'Shot placement',
  opensCage: 'Open the cage by itself',
  prompts: { never: 'Never', goals: 'After goals', shots: 'After every shot' },
  privacy:
    'Your data lives only on this device. It is kept out of iCloud and Google backups, so a new phone may start empty. Export a backup to move or keep it.',
  finishedGames: (games) => count(games, 'finished game'),
  exportCsv: 'Export CSV',
  whichGames: 'Export which games?',
  allGames: 'All games',
  currentFilters: 'Current filters',
  exportBackup: 'Export full backup',
  deleteAll: 'Delete all data',
  deleteTitle: 'Delete all data?',
  deleteBody:
    'Every team, goalie, season and game goes for good. Only a backup can bring them back.',
  deleteWord: 'DELETE',
  deleteField: 'Type DELETE to confirm',
  deleteConfirm: 'Delete everything',
  deleting: 'Deleting…',
  deleted: 'All data deleted.',
  notErased: {
    title: 'Not fully erased yet',
    body: "Your data is gone from the app, but the device's storage did not remove all of it. The app finishes that the next time it starts.",
  },
};

export const exports = {
  notExported: 'Nothing was exported',
  incomplete: 'This export is incomplete',
  leftOut: (values) =>
    `It leaves out what couldn't be read: ${values}. Keep your earlier backups, and see the notice on Home.`,
  noRows: 'There are no finished games to export yet.',
  noMatchingRows: 'No finished games match the current filters.',
  wasItSaved: 'Did you save or send the backup?',
  shareFailed: (detail) => `It could not be shared (${detail}).`,
};

export const backup = {
  import: 'Import backup',
  reading: 'Reading the backup…',
  importing: 'Importing…',
  confirmTitle: 'Import this backup?',
  countLine: ({ kind, added, changed, same }) =>
    `${KIND_NAMES[kind]}s: ${grouped(added)} new, ${grouped(changed)} changed, ${grouped(same)} the same`,
  conflicts: (records) =>
    `The file and this device have different copies of ${count(records, 'record')}. Choose which to keep. The file's is marked unless this device's was changed later.`,
  merges: 'Merged in the file, and so merged here too:',
  merge: (kind, from, into) => `${KIND_NAMES[kind]}: ${from} into ${into}`,
  record: (kind, name) => `${KIND_NAMES[kind]}: ${name}`,
  fileCopy: 'In the file',
  deviceCopy: 'On this device',
  plays: (plays) => count(plays, 'play'),
  lastChanged: (time) => `Last changed ${time}`,
  facts: {
    name: 'Name',
    kind: 'Kind',
    archived: 'Archived',
    jersey: 'Jersey',
    team: 'Team',
    gradYear: 'Graduation year',
    hand: 'Top hand',
    goalies: 'Goalies',
    startedAt: 'Date',
    homeAway: 'Home or away',
    halves: 'In halves',
    periodMinutes: 'Minutes in a period',
    notes: 'Notes',
  },
  yesOrNo: (isSo) => (isSo ? 'Yes' : 'No'),
  namesakesDiffer: 'They use different records that have the same name.',
  timelinesDiffer:
    "They differ in a detail, such as who was in goal, a time, or a play's place or placement.",
  leftOut: (plays) => `Left out: ${count(plays, 'play')} whose game is not in the file.`,
  confirmNote: 'Records that the file does not mention stay.',
  confirm: 'Import',
  imported: 'Backup imported.',
  namesakes: (names) =>
    `The backup brought another ${listedInBrief(names.map((name) => `"${name}"`))}.`,
  howToMerge:
    'If two are the same, choose Merge into… in the menu of one. Teams and goalies are in Roster, and seasons in Settings.',
  dismiss: 'Dismiss',
  notImported: 'Nothing was imported',
  unreadable: (detail) => `The file could not be opened (${detail}).`,
  invalid: "This file isn't a valid backup.",
  notJson: 'It is incomplete or not JSON. Use the file as it was exported, in UTF-8.',
  otherFormat: 'It is in another format, not one that this app exports.',
  newerVersion: 'It comes from a newer version of the app. Update the app, then import it.',
  theFile: 'The file',
  place: (kind, number) => `${KIND_NAMES[kind]} ${grouped(number)}`,
  badField: (place, field, found, rule) =>
    found === undefined || found === null
      ? `${place}${field && `: ${field}`} is missing.`
      : `${place}${field && `: ${field}`} is ${excerpt(found)}. ${rule}`,
  repeatedId: (place, id) => `${place} has a repeated id, ${id}.`,
  borrowedId: (id) => `A play has a repeated id, ${id}, which another game on this device uses.`,
  notHalves: (place) => `${place} is in halves, but has a third or fourth period.`,
  strayEvent: (place) =>
    `${place} belongs to a game that is neither in the file nor on this device.`,
  placeholderTeam: (number) => `Team ${number}`,
  placeholderGoalie: (number) => `Goalie ${number}`,
};

export const limits = {
  eventsPerGame: (limit) => `A game holds at most ${grouped(limit)} plays.`,
  backupToRead: (limit) => `This file is over the ${limit} MB limit for a backup.`,
  backupParts: (records, values) =>
    `It is over the limit of ${grouped(records)} records or ${grouped(values)} values.`,
  backupToWrite: (limit) =>
    `The backup would be over the ${limit} MB limit. Delete some old games first.`,
};

export const storage = {
  retrying: "Couldn't save, retrying",
  waiting: (number) => `${count(number, 'tap')} not saved`,
  fullInBrief: 'Storage is full',
  keepOpen: 'Keep the app open',
  notSaved: 'Not saved',
  notDeleted: 'Nothing was deleted',
  playsFirst: (cause) => `Some taps are still waiting to be saved. ${cause}`,
  slow: "The device's storage is not answering.",
  notKnown: {
    title: 'The result is not known yet',
    body: "The device's storage is not answering, so this may still go through. The app will show what is stored once it answers.",
  },
  answered: {
    title: 'Storage has answered',
    body: 'The app now shows what is stored. Check whether your last change is there.',
  },
  values: (games, lists) => [...(games ? [count(games, 'game')] : []), ...lists].join(', '),
  needsMissing: (values) =>
    `This needs stored data that couldn't be read: ${values}. See the notice on Home.`,
  recordMissing: 'It is no longer stored on this device.',
  held: 'The stored copy is damaged, but the app still has it whole.',
  heldInBrief: 'Stored copy damaged',
  heldTitle: 'Some stored data is damaged',
  heldBody: (values) =>
    `Damaged: ${values}. The app still has a whole copy. Store it before you close the app.`,
  storeCopy: 'Store this copy',
  full: 'Storage is full. Export a backup, then delete old games to make room.',
  failed: (detail) => `The device's storage did not respond${detail ? ` (${detail})` : ''}.`,
  damaged: "It would change stored data that couldn't be read. See the notice on Home.",
  gameMissing: 'The game is no longer stored on this device.',
  valueTooLarge: 'It is over the 1.9 MB limit for one game or one list.',
  newerVersion: 'Your data was stored by a newer version of the app. Update the app to open it.',
  loadFailedTitle: "Couldn't read your data",
  loadFailedBody: (cause) => `${cause} Nothing has been changed or erased.`,
  damagedTitle: "Some data couldn't be read",
  damagedBody: (values) =>
    `Unreadable: ${values}. It is left untouched, and missing from totals and new backups. Everything else works.`,
  discard: 'Discard unreadable data',
  discardTitle: 'Discard the unreadable data?',
  discardBody: 'It will be gone for good. You can then import an earlier backup to get it back.',
};
