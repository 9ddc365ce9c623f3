const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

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

const SCREEN_TESTS = path.join(__dirname, 'tests/phone');
// `phone.storage` is the stand-in for AsyncStorage, which fails differently on each platform.
const NAMES_A_PLATFORM = /platform|describeOn|\bios\b|android|phone\.storage/i;
const USED_BY_EVERY_SUITE = ['app.js', 'mocks.js', 'asyncStorage.js'];

/** Whether a screen suite names a platform, in its own text or in that of a helper beside it. */
function dependsOnPlatform(file) {
  const source = readFileSync(path.join(SCREEN_TESTS, file), 'utf8');
  const helpers = [...source.matchAll(/(?:from|import) '\.\/(\w+)'/g)]
    .map(([, name]) => `${name}.js`)
    .filter((helper) => !USED_BY_EVERY_SUITE.includes(helper));
  return NAMES_A_PLATFORM.test(source) || helpers.some(dependsOnPlatform);
}

const screenSuites = readdirSync(SCREEN_TESTS).filter((file) => file.endsWith('.test.js'));

const EVERY_PROJECT = {
  setupFilesAfterEnv: ['<rootDir>/tests/support/quietConsole.js'],
  // Reading a global from inside Jest's sandbox is slow, and these are read all the time.
  sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Math', 'Object', 'Symbol'],
};

// Told the engine, Babel compiles as it does for the phones. Otherwise it goes all the way to ES5.
const babelFor = (caller) => ['babel-jest', { caller: { ...caller, engine: 'hermes' } }];

function phone(platform, suites) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = babelFor(preset.transform['\\.[jt]sx?$'][1].caller);
  const [untransformed, ...others] = preset.transformIgnorePatterns;
  return {
    ...EVERY_PROJECT,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: suites.map((file) => `<rootDir>/tests/phone/${file}`),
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
  projects: [
    node('rules'),
    node('logic'),
    // Every screen suite runs as on iOS, and again as on Android if it names a platform.
    phone('ios', screenSuites),
    phone('android', screenSuites.filter(dependsOnPlatform)),
  ],
  testTimeout: 120_000,
};
