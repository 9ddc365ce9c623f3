export { discardDamaged, storeHeldCopies } from './damageThunks';
export { deleteEverything } from './deleteEverything';
export { readStorage, reload } from './loadThunks';
