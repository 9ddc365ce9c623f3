import { editGame, selectGamesNotBackedUp } from '../../src/redux';
import { madeUpBackup } from '../support/madeUpBackup';
import { phoneWith, twoPhonesWith } from './phones';
import { startApp } from './startApp';

jest.useFakeTimers({ now: Date.UTC(2026, 8) });

const sample = madeUpBackup(5);
const ids = sample.games.map(({ id }) => id);
const notBackedUp = (app) => selectGamesNotBackedUp(app.getState()).map(({ id }) => id);

test('restored games are backed up until one is changed, and again after an export', async () => {
  const phone = await phoneWith(sample);
  expect(notBackedUp(await startApp(phone.keyValues))).toEqual([]);
  await phone.run(editGame(ids[0], { notes: 'Windy' }));
  expect(notBackedUp(phone)).toEqual([ids[0]]);
  await phone.backUp();
  await phone.importText(JSON.stringify(sample));
  expect(notBackedUp(phone)).toEqual([]);
});

test("another phone's later file is no backup of an edit that it lacks", async () => {
  const [first, second] = await twoPhonesWith(sample);
  await first.run(editGame(ids[0], { notes: 'Windy' }));
  await second.run(editGame(ids[1], { notes: 'Wet' }));
  await first.importText(await second.backUp());
  expect(notBackedUp(first)).toContain(ids[0]);
});

test('unreadable preferences do not stop a restore', async () => {
  const { keyValues } = await phoneWith(madeUpBackup(1, 2));
  const [key] = keyValues.entries().find(([each]) => each.includes('preferences'));
  keyValues.tamper(key, '[');
  const app = await startApp(keyValues.restart());
  expect(await app.importText(JSON.stringify(sample))).toBe(true);
  expect(await keyValues.getItem(key)).toBe('[');
});
