import { Settings } from 'luxon';
import { deleteSeason, editGame, saveRecord, selectMessages } from '../../src/redux';
import { madeUpBackup } from '../support/madeUpBackup';
import { phoneWith, sharedRecords, swapBackups, twoPhonesWith } from './phones';
import { startApp } from './startApp';

jest.useFakeTimers();
Settings.defaultZone = 'America/New_York';

const APRIL = { label: 'April', startDate: '2026-04-01', endDate: '2026-04-30' };
const STARTS = ['03-31T23:59', '04-01T00:00', '04-30T23:59', '05-01T00:00', '04-15T12:00'];
const madeUp = madeUpBackup(STARTS.length);
const spring = madeUp.seasons[0].id;
// Only the last game is in a season.
const sample = {
  ...madeUp,
  games: madeUp.games.map((game, index) => ({
    ...game,
    startedAt: `2026-${STARTS[index]}:00-04:00`,
    seasonId: index === 4 ? spring : undefined,
  })),
};
const gameId = sample.games[1].id;
const gamesOn = (app) => sample.games.map(({ id }) => sharedRecords(app)[`games/${id}`]);
const seasonsOn = (app) => gamesOn(app).map(({ seasonId }) => seasonId);
const withAprilAs = (id) => [undefined, id, id, undefined, spring];

test('a new season takes in the games on its local days that have none, and says how many', async () => {
  const phone = await phoneWith(sample);
  const april = await phone.run(saveRecord('seasons', APRIL));
  expect(selectMessages(phone.getState()).note).toBe('Season added. 2 games joined it.');
  expect(seasonsOn(await startApp(phone.keyValues.restart()))).toEqual(withAprilAs(april));
  expect(gamesOn(phone)).toMatchObject(sample.games.map(({ updatedAt }) => ({ updatedAt })));

  await phone.run(saveRecord('seasons', APRIL));
  expect(selectMessages(phone.getState()).note).toBe('Season added.');
});

test('a deleted season is not left on its games, and nothing else about them changes', async () => {
  const phone = await phoneWith(sample);
  const before = gamesOn(phone);
  await phone.run(deleteSeason(spring));
  const restarted = await startApp(phone.keyValues.restart());
  expect(restarted.records().seasons).toEqual([]);
  expect(gamesOn(restarted)).toEqual(before.map(({ seasonId, ...game }) => game));
});

test('an earlier backup takes no game out of a season that was added since', async () => {
  const phone = await phoneWith(sample);
  const inNone = await phone.backUp();
  const mistake = await phone.run(saveRecord('seasons', APRIL));
  const inAnother = await phone.backUp();
  await phone.run(deleteSeason(mistake));
  const april = await phone.run(saveRecord('seasons', APRIL));
  expect(phone.preview(inNone).conflicts).toEqual([]);
  for (const text of [inNone, inAnother]) await phone.importText(text);
  expect(seasonsOn(phone)).toEqual(withAprilAs(april));
});

describe('one phone adds a season', () => {
  let first;
  let second;
  let april;
  beforeEach(async () => {
    [first, second] = await twoPhonesWith(sample);
    april = await first.run(saveRecord('seasons', APRIL));
  });

  async function gameAfterSwap() {
    await swapBackups(first, second);
    expect(sharedRecords(first)).toEqual(sharedRecords(second));
    return first.find('games', gameId);
  }

  test('and it holds a game that the other phone edits', async () => {
    await second.run(editGame(gameId, { notes: 'Windy' }));
    expect(await gameAfterSwap()).toMatchObject({ notes: 'Windy', seasonId: april });
  });

  test('and it loses a game that the other phone dates outside it', async () => {
    await second.run(editGame(gameId, { startedAt: '2026-08-01T15:00:00.000Z' }));
    expect(await gameAfterSwap()).not.toHaveProperty('seasonId');
  });

  test('and it loses a game that the other phone takes out of it', async () => {
    expect(await gameAfterSwap()).toMatchObject({ seasonId: april });
    await second.run(editGame(gameId, { seasonId: '' }));
    expect(await gameAfterSwap()).not.toHaveProperty('seasonId');
  });

  test('and so does the other: both agree on the later one', async () => {
    const later = await second.run(saveRecord('seasons', APRIL));
    expect(await gameAfterSwap()).toMatchObject({ seasonId: later });
  });
});
