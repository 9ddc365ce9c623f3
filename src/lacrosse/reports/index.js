export * from './csv';
export * from './filters';
export * from './seasonTotals';
export * from './summary';
export * from './trends';
