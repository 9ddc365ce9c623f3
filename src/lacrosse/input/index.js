export * from './fields';
export * from './forms';
export * from './limits';
