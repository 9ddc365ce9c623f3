const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const globals = require('globals');
const hermes = require('./eslint.hermes.config');

// Each layer may import only those after it.
const LAYERS = ['navigation', 'screens', 'components', 'redux', 'storage', 'lacrosse', 'theme'];
const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
}));

module.exports = [
  { ignores: ['dist/', 'build/', '.expo/', 'test-results/', 'android/', 'ios/'] },
  ...expo,
  prettier,
  hermes,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: upwardImports }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/lacrosse/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*'] }] },
  },
  {
    files: [
      '*.config.js',
      'jest.*.js',
      'plugins/**',
      'scripts/**',
      'bench/**',
      'e2e/**',
      'tests/**',
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
];
