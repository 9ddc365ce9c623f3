export * from './fonts';
export * from './metrics';
export * from './themes';
