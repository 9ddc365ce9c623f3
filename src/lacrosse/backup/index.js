export * from './buildBackup';
export * from './mergeBackup';
export * from './parseBackup';
export * from './recoverRoster';
