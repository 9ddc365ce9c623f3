const { existsSync } = require('node:fs');
const path = require('node:path');

const onPath = process.env.PATH.split(path.delimiter)
  .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => path.join(folder, name)))
  .find(existsSync);

/** How tests, benchmarks and scripts start Chromium: CHROMIUM_PATH, else PATH, else Playwright's own. */
exports.launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  // The chart needs WebGL, which a machine with no graphics card draws in software.
  args: ['--enable-unsafe-swiftshader', '--disable-quic'],
};
