// device.js is left out so that everything here also runs in plain Node.
export * from './changes';
export { LateWriteError } from './confirmedWrites';
export * from './database';
export * from './explainFailure';
export { DamagedError, gameIdIn, gameValueName, isGameValue } from './storedValues';
