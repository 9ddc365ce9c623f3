import { isLater } from '../dates';
import { isFinal } from '../game/status';
import { compareTimes, latestAmong } from '../roster/changeTimes';

// The preference `lastBackupAt` is a time up to which every finished game is known to be in a backup.

/** The finished games that have changed since `lastBackupAt`. */
export const gamesNotBackedUp = (games, lastBackupAt) =>
  games.filter((game) => isFinal(game) && compareTimes(game.updatedAt, lastBackupAt) > 0);

const changeTimesOf = (games) => games.map((game) => game.updatedAt);

/** A game's own time counts too, since it may come from a clock that runs ahead. */
export const lastBackupAfterExport = (games) =>
  latestAmong([new Date().toISOString(), ...changeTimesOf(games)]);

/**
 * An imported file is a backup of the games that were `taken` from it. The time moves up to them,
 * but never past a change to one of the `others`, or into the future, where it would hide new games.
 */
export function lastBackupAfterImport(lastBackupAt, taken, others) {
  const unsaved = changeTimesOf(gamesNotBackedUp(others, lastBackupAt));
  const [limit] = [new Date().toISOString(), ...unsaved].sort(compareTimes);
  return latestAmong([lastBackupAt, ...changeTimesOf(taken).filter((at) => isLater(limit, at))]);
}
