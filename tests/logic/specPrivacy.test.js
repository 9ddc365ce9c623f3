import { readdirSync, readFileSync } from 'node:fs';

const NETWORK =
  /\b(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon)\s*\(|['"`](http|ws)s?:\/\//;

test("the app's own code makes no network call and holds no address", () => {
  const sources = readdirSync('src', { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .map((name) => `src/${name}`);
  expect(sources).not.toEqual([]);
  const reaching = ['index.js', 'App.js', ...sources].filter((path) =>
    NETWORK.test(readFileSync(path, 'utf8')),
  );
  expect(reaching).toEqual([]);
});
