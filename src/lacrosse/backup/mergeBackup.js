import { dequal } from 'dequal/lite';
import { byId, idsOf, withoutBlanks } from '../records';
import { latestAmong } from '../roster/changeTimes';
import { ROSTER_KINDS } from '../roster/roster';
import { isBenchmarkChosen } from '../stats/benchmarks';
import { lastBackupAfterImport } from './lastBackup';
import { pairCopies } from './pairCopies';

/** The file's preferences, less those that the user has chosen on this device. */
function preferencesToTake({ placementPrompt, ...benchmark }, { preferences, games }) {
  // "Never" is also the default, so it counts as chosen once the device has a game.
  const isPromptChosen = games.length > 0 || preferences.placementPrompt !== 'never';
  return withoutBlanks({
    ...(!isBenchmarkChosen(undefined, preferences) && benchmark),
    ...(!isPromptChosen && { placementPrompt }),
  });
}

/** The preference that counts the games `taken` from the file as backed up, if it has to change. */
function backupTimeToSet(taken, { preferences, games }) {
  const takenIds = idsOf(taken);
  const others = games.filter(({ id }) => !takenIds.has(id));
  const lastBackupAt = lastBackupAfterImport(preferences.lastBackupAt, taken, others);
  return lastBackupAt === preferences.lastBackupAt ? {} : { lastBackupAt };
}

/** One copy of a team, goalie or season. The time of its last merge is true of both, so it stays. */
function chosenCopy({ fromFile, onDevice }, takesFile) {
  const mergedAt = latestAmong([fromFile.mergedAt, onDevice?.mergedAt]);
  return withoutBlanks({ ...(takesFile ? fromFile : onDevice), mergedAt });
}

/**
 * What an import writes: whole `teams`, `goalies`, `seasons` and `games`, some `preferences`, the
 * `merges` that are new to the device, and the `{ id, seasonId }` of its games that change season.
 *
 * Each record is one side's copy, whole. `choices` holds, by a conflict's key, whether the user
 * took the file's. What is already stored is left out, so that a nearly full device can import its
 * own backup.
 */
export function mergeBackup(backup, stored, choices = {}) {
  const { pairs, device, merges } = pairCopies(backup, stored);
  const pairsOf = (kind) => pairs.filter((pair) => pair.kind === kind);
  const takesFile = (pair) => choices[pair.key] ?? pair.takesFile;
  const notStored = (kind, records) => {
    const storedById = byId(stored[kind]);
    return records.filter((record) => !dequal(record, storedById[record.id]));
  };
  const roster = ROSTER_KINDS.map((kind) => {
    const chosen = pairsOf(kind).map((pair) => chosenCopy(pair, takesFile(pair)));
    const kept = new Map([...device[kind], ...chosen].map((record) => [record.id, record]));
    return [kind, notStored(kind, [...kept.values()])];
  });
  const games = pairsOf('games')
    .filter(takesFile)
    .map((pair) => pair.fromFile);
  return {
    ...Object.fromEntries(roster),
    games: notStored('games', games),
    preferences: {
      ...preferencesToTake(backup.preferences, stored),
      ...backupTimeToSet(games, stored),
    },
    merges,
    seasonMoves: device.games
      .filter((game, index) => game.seasonId !== stored.games[index].seasonId)
      .map(({ id, seasonId }) => ({ id, seasonId })),
  };
}
