// Every screen suite runs as on iOS, and again as on Android only if it names a platform. The choice
// is made here because a list in the config would empty Jest's cache whenever the list changed.
const { readFileSync } = require('node:fs');
const path = require('node:path');
const Sequencer = require('@jest/test-sequencer').default;

// `phone.storage` is the stand-in for AsyncStorage, which fails differently on each platform.
const NAMES_A_PLATFORM = /platform|describeOn|\bios\b|android|phone\.storage/i;
const USED_BY_EVERY_SUITE = ['app', 'mocks', 'asyncStorage'];

/** Looks in the file's own text, and in that of the helpers beside it that it imports. */
function namesAPlatform(file) {
  const source = readFileSync(file, 'utf8');
  const helpers = [...source.matchAll(/(?:from|import) '\.\/(\w+)'/g)]
    .filter(([, name]) => !USED_BY_EVERY_SUITE.includes(name))
    .map(([, name]) => path.join(path.dirname(file), `${name}.js`));
  return NAMES_A_PLATFORM.test(source) || helpers.some(namesAPlatform);
}

const isWanted = (suite) =>
  suite.context.config.displayName.name !== 'android' || namesAPlatform(suite.path);

module.exports = class extends Sequencer {
  sort(suites) {
    return super.sort(suites.filter(isWanted));
  }
};
