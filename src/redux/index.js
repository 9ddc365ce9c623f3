export * from './benchmarkSelectors';
export * from './exportThunks';
export * from './filterSelectors';
export * from './fixes/goalieFixes';
export * from './fixes/periodFixes';
export * from './fixes/playFixes';
export * from './fixes/timeFixes';
export * from './gameThunks';
export * from './importThunks';
export * from './playThunks';
export * from './timelineThunks';
export * from './rosterThunks';
export * from './selectors';
export { discardDamaged, storeHeldCopies } from './damageThunks';
export { deleteEverything } from './deleteEverything';
export { reload } from './loadThunks';
export { noteShown, problemShown, selectMessages } from './messagesSlice';
export { choosePreferences } from './preferencesSlice';
export { storeWaiting } from './saving';
export {
  liveGameOpened,
  selectIsAtUndoLimit,
  selectSession,
  selectToast,
  toastCleared,
  toggleCage,
} from './liveSessionSlice';
export {
  describeValues,
  selectHasUnsavedSteps,
  selectHeldValues,
  selectLoadFailure,
  selectMissingValues,
  selectWriteFailure,
} from './storageStatusSlice';
export { createAppStore } from './store';
