export * from './names';
export * from './roster';
