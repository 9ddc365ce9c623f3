// These packages ship ES modules, which Jest runs only once Babel has compiled them.
const ES_MODULES = [
  'react-redux',
  '@reduxjs',
  'immer',
  'redux',
  'reselect',
  'react-error-boundary',
  '@shopify/react-native-skia',
  'victory-native',
  'd3-',
  'internmap',
  'its-fine',
  'stemmer',
];

const EVERY_PROJECT = {
  setupFilesAfterEnv: ['<rootDir>/tests/support/quietConsole.js'],
  // Reading a global from inside Jest's sandbox is slow, and these are read all the time.
  sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Math', 'Object', 'Symbol'],
};

// Told the engine, Babel compiles as it does for the phones. Otherwise it goes all the way to ES5.
const babelFor = (caller) => ['babel-jest', { caller: { ...caller, engine: 'hermes' } }];

function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = babelFor(preset.transform['\\.[jt]sx?$'][1].caller);
  const [untransformed, ...others] = preset.transformIgnorePatterns;
  return {
    ...EVERY_PROJECT,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/phone/*.test.js'],
    setupFiles: ['<rootDir>/tests/phone/setup.js'],
    // Metro takes these libraries' sources too, and only those can be loaded lazily (babel.config.js).
    moduleNameMapper: { '^(react-native-(?:paper|svg))$': '$1/src' },
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [untransformed.replace('.pnpm', ES_MODULES.join('|')), ...others],
  };
}

// The rules and the store need no phone, so they run in plain Node.
const node = (folder) => ({
  ...EVERY_PROJECT,
  displayName: folder,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/tests/${folder}/*.test.js`],
  transform: { '\\.js$': babelFor({}) },
  transformIgnorePatterns: ['/node_modules/(?!stemmer)'],
});

module.exports = {
  projects: [node('rules'), node('logic'), phone('ios'), phone('android')],
  testSequencer: '<rootDir>/jest.sequencer.js',
  // By default Jest leaves one core idle, which on two cores is half of them.
  maxWorkers: '100%',
  testTimeout: 120_000,
};
