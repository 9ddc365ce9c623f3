export * from './changeTimes';
export * from './merging';
export * from './names';
export * from './roster';
