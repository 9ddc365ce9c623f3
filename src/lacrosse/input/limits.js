export const LIMITS = {
  nameLength: 60,
  seasonLabelLength: 30,
  locationLength: 200,
  notesLength: 5000,
  eventsPerGame: 2000,
  undosInARow: 20,
  periodMinutes: 60,
  overtimeMinutes: 99,
  backupMegabytes: 64,
  backupGames: 100_000,
  // Teams, goalies and seasons each have this limit, which is more than one stored list can hold.
  rosterRecords: 50_000,
  // These are about twice what a real backup of the largest size holds.
  backupRecords: 1_000_000,
  backupValues: 7_000_000,
};

export const MAX_BACKUP_BYTES = LIMITS.backupMegabytes * 1024 * 1024;

/**
 * Whether `text` takes more than `bytes` as UTF-8. A character takes 1 to 3 bytes, so the length
 * alone decides for most texts, without encoding them.
 */
export const isLargerThan = (text, bytes) =>
  text.length > bytes || (text.length * 3 > bytes && new TextEncoder().encode(text).length > bytes);
