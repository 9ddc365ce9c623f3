export {
  selectBenchmark,
  selectChosenBenchmark,
  selectIsBenchmarkChosen,
} from './benchmarkSelectors';
export { discardDamaged, storeHeldCopies } from './damageThunks';
export { deleteEverything } from './deleteEverything';
export { exportBackup, exportCsv, shareMessage } from './exportThunks';
export { selectFilteredGames, selectFilters, selectHasSeveralTeams } from './filterSelectors';
export { deleteGame, editGame, startGame } from './gameThunks';
export { importBackup, pickBackup } from './importThunks';
export {
  liveGameOpened,
  selectIsAtUndoLimit,
  selectSession,
  selectToast,
  toastCleared,
  toggleCage,
} from './liveSessionSlice';
export { reload } from './loadThunks';
export { namesakesShown, noteShown, problemShown, selectMessages } from './messagesSlice';
export {
  deletePlay,
  keepLastTap,
  latestShotOf,
  placeLatestShot,
  placeShot,
  recordPlay,
  stepBack,
  undoPlay,
} from './playThunks';
export { choosePreferences } from './preferencesSlice';
export {
  chooseBenchmark,
  deleteSeason,
  mergeRecords,
  retireRecord,
  saveRecord,
  setActiveSeason,
} from './rosterThunks';
export { newRecordId, storeWaiting } from './saving';
export {
  selectGame,
  selectGameCount,
  selectGames,
  selectGamesNotBackedUp,
  selectGoalieName,
  selectGoalies,
  selectHasNamesake,
  selectImportedNamesakes,
  selectMayBeInAGame,
  selectNames,
  selectOpponents,
  selectOwnTeams,
  selectPreferences,
  selectRecord,
  selectSeasons,
  selectTeamName,
  selectTeams,
} from './selectors';
export {
  describeValues,
  selectHasUnsavedSteps,
  selectHeldValues,
  selectLoadFailure,
  selectMissingValues,
  selectWriteFailure,
} from './storageStatusSlice';
export { createAppStore } from './store';
export {
  endGame,
  nextPeriod,
  reopenGame,
  setScore,
  swapAtBreak,
  switchGoalie,
} from './timelineThunks';

export {
  correctGoalieLine,
  givePlayTo,
  putGoalieInFrom,
  removeGoalieLine,
  swapGoalies,
} from './fixes/goalieFixes';
export { beginNextPeriodAt, extendEarlierPeriodTo, removeLastPeriod } from './fixes/periodFixes';
export { addMissedPlay, correctPlay, movePlayToPeriod } from './fixes/playFixes';
export { moveGoalieLineToBreak, timeEnding, timeGoalieLine } from './fixes/timeFixes';
