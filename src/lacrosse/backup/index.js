export * from './buildBackup';
export * from './describeConflict';
export * from './lastBackup';
export * from './mergeBackup';
export * from './parseBackup';
export * from './previewImport';
export * from './recoverRoster';
