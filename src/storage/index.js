// device.js is left out so that everything here also runs in plain Node.
export {
  changeGame,
  changeList,
  changesBetween,
  gameIdOf,
  goaliesChange,
  mergeChange,
  patchChange,
  putChange,
  removeChange,
  valueNameOf,
} from './changes';
export { LateWriteError } from './confirmedWrites';
export { explainFailure, isStoreFull } from './explainFailure';
export { DamagedError, gameIdIn, gameValueName, isGameValue } from './storedValues';
