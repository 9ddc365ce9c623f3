import { selectMessages } from '../../src/redux';
import { madeUpBackup } from '../support/madeUpBackup';
import { phoneWith } from './phones';

jest.useFakeTimers();

const sample = { ...madeUpBackup(1), events: [] };

test('no stored value is short enough for iOS to lose it', async () => {
  const phone = await phoneWith(sample, 'ios');
  const lengths = phone.keyValues.entries().map(([, text]) => text.length);
  // The head, the game, and the four lists.
  expect(lengths).toHaveLength(6);
  expect(Math.min(...lengths)).toBeGreaterThan(1024);
});

test.each([
  ['a', 12_000, true],
  ['a', 12_300, false],
  ['語', 7000, false],
])('names of %s for %i teams are stored (%s) only under 1.9 MB', async (letter, length, fits) => {
  const phone = await phoneWith(sample, 'android');
  const before = phone.keyValues.entries();
  // Each team takes 157 characters.
  const teams = Array.from({ length }, (_, index) => ({
    ...sample.teams[1],
    id: `${index}`.padStart(5, '0'),
    name: letter.repeat(59),
  }));
  expect(await phone.importText(JSON.stringify({ ...sample, teams }))).toBe(fits);
  if (fits) return;
  expect(selectMessages(phone.getState()).problem.body).toMatch(/over the 1\.9 MB limit/);
  expect(phone.keyValues.entries()).toEqual(before);
});
