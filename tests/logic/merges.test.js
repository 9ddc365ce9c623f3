import { eventsOf } from '../../src/lacrosse';
import { mergeRecords, saveRecord, selectMessages } from '../../src/redux';
import { madeUpBackup } from '../support/madeUpBackup';
import { phoneWith, sharedRecords, swapBackups, twoPhonesWith } from './phones';
import { startApp } from './startApp';

jest.useFakeTimers();

// Two people typed the same teams, goalies and season, so each has two ids.
const [ours, theirs] = [madeUpBackup(2, 1), madeUpBackup(3, 2)];
const KINDS = ['teams', 'goalies', 'seasons'];
const both = {
  ...ours,
  ...Object.fromEntries(
    [...KINDS, 'games', 'events'].map((kind) => [kind, [...ours[kind], ...theirs[kind]]]),
  ),
};
const [ava, bea] = ours.goalies.map(({ id }) => id);
const duplicate = theirs.goalies[0].id;

async function mergeDuplicates(phone) {
  for (const kind of KINDS) {
    for (const [index, { id }] of theirs[kind].entries()) {
      await phone.run(mergeRecords(kind, id, ours[kind][index].id));
    }
  }
}

test.each([
  ['the duplicates', theirs],
  ['both sets', both],
  ['the duplicates, with no roster', { ...theirs, teams: [], goalies: [], seasons: [] }],
])('after a merge, a backup of %s brings nothing new', async (_, backup) => {
  const phone = await phoneWith(both);
  await mergeDuplicates(phone);
  const restarted = await startApp(phone.keyValues.restart());
  const text = JSON.stringify(backup);
  expect(restarted.preview(text)).toMatchObject({
    counts: Array(5).fill({ added: 0, changed: 0 }),
    conflicts: [],
  });
  await restarted.importText(text);
  expect(sharedRecords(restarted)).toEqual(sharedRecords(phone));
});

test('a merge reaches the other phone, and the games that only it has', async () => {
  const first = await phoneWith({ ...both, games: ours.games, events: ours.events });
  const second = await phoneWith(theirs);
  await mergeDuplicates(first);
  await swapBackups(first, second);
  const restarted = await startApp(second.keyValues.restart());
  expect(sharedRecords(restarted)).toEqual(sharedRecords(first));
  expect(restarted.records().seasons).toMatchObject(ours.seasons);
  const game = second.find('games', theirs.games[0].id);
  expect(game).toMatchObject({
    teamId: ours.teams[0].id,
    opponentId: ours.teams[1].id,
    seasonId: ours.seasons[0].id,
    goalieIds: [ava],
    updatedAt: theirs.games[0].updatedAt,
  });
  expect(new Set(eventsOf(game).map(({ goalieId }) => goalieId))).toEqual(new Set([ava]));
});

test('two seasons become one, which is active if either was', async () => {
  const phone = await phoneWith(both);
  const [into, from] = phone.records().seasons;
  expect([from.active, into.active]).toEqual([true, false]);
  await phone.run(mergeRecords('seasons', from.id, into.id));
  expect(phone.records()).toMatchObject({
    seasons: [{ ...into, active: true }],
    games: Array(5).fill({ seasonId: into.id }),
  });
});

test('a record merged twice over still means its survivor', async () => {
  const phone = await phoneWith(both);
  await phone.run(mergeRecords('goalies', duplicate, ava));
  const between = await phone.backUp();
  await phone.run(mergeRecords('goalies', ava, bea));
  const merged = sharedRecords(phone);
  for (const text of [JSON.stringify(theirs), between]) await phone.importText(text);
  expect(sharedRecords(phone)).toEqual(merged);
});

test.each(['left', undefined])(
  'an earlier backup leaves the hand (%s) that a merge passed on',
  async (hand) => {
    const phone = await phoneWith(theirs);
    await phone.run(saveRecord('goalies', { hand: 'right' }, duplicate));
    const withoutSurvivor = await phone.backUp();
    await phone.importText(JSON.stringify(ours));
    const withSurvivor = await phone.backUp();
    await phone.run(saveRecord('goalies', { hand }, duplicate));
    await phone.run(mergeRecords('goalies', duplicate, ava));
    for (const text of [withoutSurvivor, withSurvivor]) await phone.importText(text);
    expect(phone.find('goalies', ava).hand).toBe(hand);
    expect(phone.find('goalies', duplicate)).toBeUndefined();
  },
);

describe('while one phone merges a goalie, the other', () => {
  let first;
  let second;
  beforeEach(async () => {
    [first, second] = await twoPhonesWith(both);
  });

  test('has renamed the survivor, and gives the duplicate a hand: both are kept', async () => {
    await second.run(saveRecord('goalies', { name: 'Ava' }, ava));
    await first.run(mergeRecords('goalies', duplicate, ava));
    await second.run(saveRecord('goalies', { hand: 'left' }, duplicate));
    await swapBackups(first, second);
    expect(first.find('goalies', ava)).toMatchObject({ name: 'Ava', hand: 'left' });
    expect(sharedRecords(first)).toEqual(sharedRecords(second));
  });

  test("then renames the duplicate and changes her jersey: those are the survivor's", async () => {
    await first.run(mergeRecords('goalies', duplicate, ava));
    await second.run(saveRecord('goalies', { name: 'Ava Lee' }, duplicate));
    await second.run(saveRecord('goalies', { jersey: 22 }, duplicate));
    const beforeTheSwap = await second.backUp();
    await swapBackups(first, second);
    await first.importText(beforeTheSwap);
    expect(first.find('goalies', ava)).toMatchObject({ name: 'Ava Lee', jersey: 22 });
    expect(sharedRecords(first)).toEqual(sharedRecords(second));
  });

  test('edits the duplicate: that undoes no rename of the survivor', async () => {
    await first.run(mergeRecords('goalies', duplicate, ava));
    await first.run(saveRecord('goalies', { name: 'Ava' }, ava));
    await second.run(saveRecord('goalies', { archived: true }, duplicate));
    await swapBackups(first, second);
    expect(first.find('goalies', ava)).toMatchObject({ name: 'Ava', archived: false });
    expect(sharedRecords(first)).toEqual(sharedRecords(second));
  });

  test('archives the survivor afterward: she stays archived', async () => {
    await first.run(mergeRecords('goalies', duplicate, ava));
    await second.run(saveRecord('goalies', { archived: true }, ava));
    await swapBackups(first, second);
    expect(first.find('goalies', ava).archived).toBe(true);
    expect(sharedRecords(first)).toEqual(sharedRecords(second));
  });

  test('has archived the survivor: she is in use on both, as the duplicate was', async () => {
    await second.run(saveRecord('goalies', { archived: true }, ava));
    await first.run(mergeRecords('goalies', duplicate, ava));
    await first.importText(await second.backUp());
    await second.importText(await first.backUp());
    for (const phone of [first, second])
      expect(phone.find('goalies', ava)).toMatchObject({
        archived: false,
        mergedAt: expect.any(String),
      });
  });

  test.each([0, 1])('merges the other way: the one that phone %i renames stays', async (index) => {
    await first.run(mergeRecords('goalies', duplicate, ava));
    await second.run(mergeRecords('goalies', ava, duplicate));
    const id = [ava, duplicate][index];
    await [first, second][index].run(saveRecord('goalies', { name: 'Ava' }, id));
    await swapBackups(first, second);
    expect(first.records().goalies).toHaveLength(3);
    expect(first.find('goalies', id).name).toBe('Ava');
    expect(sharedRecords(first)).toEqual(sharedRecords(second));
  });

  test('merges her into someone else: those two stay apart, and her games are asked about', async () => {
    await first.run(mergeRecords('goalies', duplicate, ava));
    await second.run(mergeRecords('goalies', duplicate, bea));
    const text = await second.backUp();
    expect(first.preview(text).conflicts).toMatchObject(Array(3).fill({ kind: 'games' }));
    await first.importText(text);
    expect(first.records().goalies.map(({ id }) => id)).toEqual([ava, bea, theirs.goalies[1].id]);
  });

  test('has a game that it cannot read: the import waits, so that game keeps its goalie', async () => {
    await first.run(mergeRecords('goalies', duplicate, ava));
    const [key] = second.keyValues.entries().find(([each]) => each.includes(theirs.games[0].id));
    second.keyValues.tamper(key, '{');
    const damaged = await startApp(second.keyValues.restart());
    const roster = { ...JSON.parse(await first.backUp()), games: [], events: [] };
    expect(await damaged.importText(JSON.stringify(roster))).toBe(false);
    expect(selectMessages(damaged.getState()).problem.body).toMatch(/couldn't be read: 1 game/);
    expect(damaged.records().goalies).toHaveLength(4);
  });
});
