import { Linter } from 'eslint';
import hermes from '../../eslint.hermes.config';

const complaints = (code) =>
  new Linter().verify(code, [hermes], 'src/example.js').map(({ message }) => message);

test.each([
  'games.toSorted()',
  'Object.groupBy(games, seasonOf)',
  'const { groupBy } = Map',
  'Array.fromAsync(reads)',
  'Iterator.from(games)',
  'crypto.randomUUID()',
  'byId.values().map(nameOf)',
  'text.matchAll(WORD).toArray()',
])('ESLint refuses %s', (code) =>
  expect(complaints(code)).toEqual([expect.stringContaining('Hermes')]),
);

test.each([
  'Object.values(byId).map(nameOf)',
  '[...byId.values()].map(nameOf)',
  'byId.keys().next()',
])('ESLint allows %s', (code) => expect(complaints(code)).toEqual([]));
