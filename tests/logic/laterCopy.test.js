import { eventsOf, formatScore } from '../../src/lacrosse';
import {
  chooseBenchmark,
  choosePreferences,
  correctPlay,
  deleteSeason,
  endGame,
  mergeRecords,
  reopenGame,
  retireRecord,
  saveRecord,
  setActiveSeason,
} from '../../src/redux';
import { madeUpBackup } from '../support/madeUpBackup';
import { phoneWith, sharedRecords, swapBackups, twoPhonesWith } from './phones';

jest.useFakeTimers();

const sample = madeUpBackup(2);
const [team] = sample.teams;
const [ava, bea] = sample.goalies;
const [season] = sample.seasons;
const [game] = sample.games;
const FALL = { label: 'Fall', startDate: '2026-09-01', endDate: '2026-11-30' };

test.each([
  ['merges its goalie', () => mergeRecords('goalies', ava.id, bea.id)],
  ['merges its opponent', () => mergeRecords('teams', game.opponentId, sample.teams.at(-1).id)],
  ['deletes its season', () => deleteSeason(season.id)],
  ['reopens it', () => reopenGame(game.id)],
  [
    'reopens and ends it',
    () => (dispatch) => [reopenGame, endGame].map((step) => dispatch(step(game.id))),
  ],
])('a corrected game outlasts the copy on a phone that then %s', async (_, tidy) => {
  const [first, second] = await twoPhonesWith(sample);
  const scoreOn = (phone) => formatScore(phone.find('games', game.id));
  const goal = eventsOf(first.find('games', game.id)).find(({ type }) => type === 'goal_against');
  await first.run(reopenGame(game.id));
  await first.run(correctPlay(game.id, goal.id, { type: 'team_goal' }));
  await first.run(endGame(game.id));
  const corrected = scoreOn(first);
  expect(corrected).not.toBe(scoreOn(second));

  await second.run(tidy());
  await swapBackups(first, second);
  expect([first, second].map(scoreOn)).toEqual([corrected, corrected]);
  expect(sharedRecords(first)).toEqual(sharedRecords(second));
});

test('a game that one phone has only reopened stays finished on the other', async () => {
  const [first, second] = await twoPhonesWith(sample);
  await second.run(reopenGame(game.id));
  await swapBackups(first, second);
  for (const phone of [first, second]) expect(phone.find('games', game.id).status).toBe('final');
});

test('a version 1 game was last changed by its latest play', async () => {
  const play = { ...sample.events[0], id: 'late', period: 4, createdAt: '2026-08-01T00:00:00Z' };
  const phone = await phoneWith({ ...sample, events: [...sample.events, play] });
  await phone.importText(JSON.stringify(sample));
  expect(eventsOf(phone.find('games', game.id)).at(-1).id).toBe('late');
});

describe('after the roster is edited, an earlier backup', () => {
  let phone;
  let earlier;
  beforeEach(async () => {
    phone = await phoneWith(sample);
    earlier = await phone.backUp();
    await phone.run(saveRecord('goalies', { name: 'Ava', jersey: 7, hand: 'left' }, ava.id));
    await phone.run(chooseBenchmark(team.id, { benchmarkGame: 'girls', benchmarkLevel: 'youth' }));
    await phone.run(retireRecord('goalies', bea.id));
    await phone.run(saveRecord('seasons', { label: 'Spring' }, season.id));
  });

  test('undoes nothing', async () => {
    const edited = sharedRecords(phone);
    await phone.importText(earlier);
    await phone.importText(JSON.stringify(sample));
    expect(sharedRecords(phone)).toEqual(edited);
  });

  test('offers each of its copies, and a chosen one is taken whole', async () => {
    const { conflicts } = phone.preview(earlier);
    expect(conflicts.map(({ fromFile, takesFile }) => [fromFile, takesFile])).toEqual(
      [team, ava, bea, season].map((record) => [record, false]),
    );
    await phone.importText(earlier, { [conflicts[1].key]: true });
    expect(phone.records().goalies).toEqual([ava, expect.objectContaining({ archived: true })]);
  });
});

test('the later of two renames wins on both phones', async () => {
  const [first, second] = await twoPhonesWith(sample);
  await first.run(saveRecord('goalies', { name: 'Eva' }, ava.id));
  await second.run(saveRecord('goalies', { name: 'Ava' }, ava.id));
  await swapBackups(first, second);
  for (const phone of [first, second]) expect(phone.find('goalies', ava.id).name).toBe('Ava');
});

test('a rename counts as later than the copy it began from, even if the clock went back', async () => {
  const phone = await phoneWith(sample);
  await phone.run(saveRecord('goalies', { name: 'Eva' }, ava.id));
  const earlier = await phone.backUp();
  jest.setSystemTime(Date.now() - 3_600_000);
  await phone.run(saveRecord('goalies', { name: 'Ava' }, ava.id));
  await phone.importText(earlier);
  expect(phone.find('goalies', ava.id).name).toBe('Ava');
});

test('saving a form as it was, or making a season inactive, is no later change', async () => {
  const [first, second] = await twoPhonesWith(sample);
  await first.run(saveRecord('goalies', { name: 'Ava' }, ava.id));
  await first.run(saveRecord('seasons', { label: 'Spring' }, season.id));
  await second.run(saveRecord('goalies', { name: ava.name, hand: '' }, ava.id));
  await second.run(setActiveSeason(''));
  await swapBackups(first, second);
  expect(second.find('goalies', ava.id).name).toBe('Ava');
  expect(first.find('seasons', season.id)).toMatchObject({ label: 'Spring', active: true });
});

test('a name made up for an older backup never replaces the real one', async () => {
  const first = await phoneWith();
  const id = await first.run(saveRecord('teams', { name: 'Hilltop', kind: 'opponent' }));
  const games = [{ ...game, opponentId: id, startedAt: '2099-01-01T00:00:00.000Z' }];
  const second = await phoneWith({ ...sample, games, events: [] });
  await swapBackups(first, second);
  for (const phone of [first, second]) expect(phone.find('teams', id).name).toBe('Hilltop');
});

test('a team deleted on one phone keeps its goalie on the other', async () => {
  const [first, second] = await twoPhonesWith({ ...sample, games: [], events: [] });
  await second.run(retireRecord('teams', team.id));
  expect(second.find('goalies', ava.id)).not.toHaveProperty('teamId');
  await swapBackups(first, second);
  for (const phone of [first, second]) expect(phone.find('goalies', ava.id)).toEqual(ava);
});

describe("a file's settings", () => {
  const girls = { benchmarkGame: 'girls', benchmarkLevel: 'youth', benchmarkChosen: true };
  const file = JSON.stringify({ ...sample, preferences: { ...girls, placementPrompt: 'goals' } });
  const activeLabels = (phone) =>
    phone.records().seasons.flatMap(({ label, active }) => (active ? [label] : []));

  test('leave alone what was chosen on a phone with no games yet', async () => {
    const phone = await phoneWith();
    const boys = { benchmarkGame: 'boys', benchmarkLevel: 'high_school' };
    await phone.run(saveRecord('seasons', FALL));
    await phone.run(chooseBenchmark(undefined, boys));
    await phone.run(choosePreferences({ placementPrompt: 'shots' }));
    await phone.importText(file);
    expect(activeLabels(phone)).toEqual(['Fall']);
    expect(phone.records().preferences).toMatchObject({ ...boys, placementPrompt: 'shots' });
  });

  test('give a phone with games the season and benchmark that it lacks', async () => {
    const phone = await phoneWith({ ...madeUpBackup(1, 2), seasons: [] });
    await phone.importText(file);
    expect(activeLabels(phone)).toEqual([season.label]);
    expect(phone.records().preferences).toMatchObject({ ...girls, placementPrompt: 'never' });
  });
});
