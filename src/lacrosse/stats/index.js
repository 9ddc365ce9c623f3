export * from './benchmarks';
export * from './eventTypes';
export * from './placement';
export * from './stats';
