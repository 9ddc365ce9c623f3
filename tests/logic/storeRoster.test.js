import { NO_SEASON } from '../../src/lacrosse';
import * as redux from '../../src/redux';
import { namesakesShown } from '../../src/redux/messagesSlice';
import { startApp } from './startApp';

// Teams, goalies and seasons, as the lists, the game form and the filters see them.

jest.useFakeTimers();

let app;
let us;
let ava;
const select = (selector, ...args) => selector(app.getState(), ...args);
const namesIn = (selector) => select(selector).map(({ name, label }) => name ?? label);
const addTeam = (name, kind) => app.run(redux.saveRecord('teams', { name, kind }));
const addGoalie = (name, teamId) => app.run(redux.saveRecord('goalies', { name, teamId }));

function addSeason(label) {
  const dates = { startDate: `${label}-03-01`, endDate: `${label}-06-30` };
  return app.run(redux.saveRecord('seasons', { label, ...dates }));
}

async function playAgainst(opponentName, startedAt = '2026-04-11T15:00:00.000Z') {
  const form = { teamId: us, homeAway: 'home', goalieIds: [ava], activeGoalieId: ava };
  const id = await app.run(redux.startGame({ ...form, opponentName, startedAt }));
  return select(redux.selectGame, id);
}

beforeEach(async () => {
  app = await startApp();
  us = await addTeam('Riverside', 'own');
  ava = await addGoalie('Ava', us);
});

test('teams and goalies are listed by name, whatever its case', async () => {
  await addTeam('Summit', 'opponent');
  await addTeam('eastfield', 'opponent');
  await addGoalie('abby');
  expect(namesIn(redux.selectOwnTeams)).toEqual(['Riverside']);
  expect(namesIn(redux.selectOpponents)).toEqual(['eastfield', 'Summit']);
  expect(namesIn(redux.selectGoalies)).toEqual(['abby', 'Ava']);
  expect(select(redux.selectRecord, 'goalies', ava).archived).toBe(false);
  expect(select(redux.selectMessages).note).toBeNull();
});

test('seasons are listed newest first, and at most one is active', async () => {
  const active = () => namesIn((state) => redux.selectSeasons(state).filter((one) => one.active));
  await addSeason('2025');
  const latest = await addSeason('2026');
  await addSeason('2024');
  expect(namesIn(redux.selectSeasons)).toEqual(['2026', '2025', '2024']);
  expect(active()).toEqual(['2025']);
  await app.run(redux.setActiveSeason(latest));
  expect(active()).toEqual(['2026']);
  await app.run(redux.setActiveSeason());
  expect(active()).toEqual([]);
});

test('a record that a game uses is archived, and any other is deleted', async () => {
  const juniors = await addTeam('Juniors', 'own');
  await addGoalie('Bo', juniors);
  const { opponentId } = await playAgainst('Lakeshore');
  await playAgainst('Summit');
  await app.run(redux.retireRecord('teams', opponentId));
  await app.run(redux.retireRecord('teams', juniors));
  expect(select(redux.selectTeams)).toMatchObject([
    { name: 'Lakeshore', archived: true },
    { name: 'Riverside', archived: false },
    { name: 'Summit', archived: false },
  ]);
  expect(select(redux.selectGoalies).map(({ teamId }) => teamId)).toEqual([us, undefined]);
});

test.each([
  ['goalie', redux.saveRecord('goalies', { name: 'Bo' }, 'gone')],
  ['game', redux.editGame('gone', { notes: 'Windy' })],
])('saving a %s that another tab has deleted says so', async (_, thunk) => {
  expect(await app.run(thunk)).toBeNull();
  expect(select(redux.selectMessages).problem.body).toMatch(/is no longer stored on this device.$/);
});

describe('the game form', () => {
  test('reuses and restores a saved opponent, however its name is typed', async () => {
    const { opponentId } = await playAgainst("St. Mary's");
    await app.run(redux.retireRecord('teams', opponentId));
    expect(await playAgainst('st. mary’s')).toMatchObject({ opponentId, status: 'in_progress' });
    expect(select(redux.selectOpponents)).toMatchObject([{ name: "St. Mary's", archived: false }]);
  });

  test.each([
    ['Lake Shore', ['Lake Shore']],
    ['Summit', ['lakeshore', 'Summit']],
  ])('respells or replaces an opponent that is retyped as %s', async (opponentName, saved) => {
    const { id } = await playAgainst('lakeshore');
    await app.run(redux.editGame(id, { opponent: { opponentName } }));
    const { opponentId } = select(redux.selectGame, id);
    expect(select(redux.selectTeamName, opponentId)).toBe(opponentName);
    expect(namesIn(redux.selectOpponents)).toEqual(saved);
  });

  test('puts a goalie on a game and takes her off', async () => {
    const [{ id }, bo] = [await playAgainst('Summit'), await addGoalie('Bo')];
    await app.run(redux.editGame(id, { goalies: { added: [bo], removed: [] } }));
    expect(select(redux.selectGame, id).goalieIds).toEqual([ava, bo]);
    await app.run(redux.editGame(id, { goalies: { added: [], removed: [bo] } }));
    expect(select(redux.selectGameCount, 'goalies', bo)).toBe(0);
  });
});

test('a goalie put in from the roster leaves the game when that is taken back', async () => {
  const { id } = await playAgainst('Summit');
  await app.run(redux.switchGoalie(id, await addGoalie('Bo')));
  await app.run(redux.stepBack(id));
  expect(select(redux.selectGame, id).goalieIds).toEqual([ava]);
});

test('the namesakes that an import brought are pointed out until they are merged', async () => {
  const hasNamesake = () => select(redux.selectHasNamesake, select(redux.selectGoalies)[0]);
  await addTeam('Riverside', 'own');
  await addSeason('2026');
  const imported = [await addGoalie('AVA'), await addSeason('2026')];
  app.dispatch(namesakesShown(imported));
  expect([select(redux.selectImportedNamesakes), hasNamesake()]).toEqual([['AVA', '2026'], true]);
  await app.run(redux.mergeRecords('goalies', imported[0], ava));
  expect([select(redux.selectImportedNamesakes), hasNamesake()]).toEqual([['2026'], false]);
  expect(select(redux.selectMessages).note).toBe('Merged.');
});

test("a team has no benchmark until one is chosen, and its own beats everyone's", async () => {
  const whose = (teamId) => select(redux.selectChosenBenchmark, teamId)?.whose;
  const choose = (teamId, benchmarkGame, benchmarkLevel) =>
    app.run(redux.chooseBenchmark(teamId, { benchmarkGame, benchmarkLevel }));
  expect(whose(us)).toBeUndefined();
  await choose(undefined, 'boys', 'high_school');
  expect(whose(us)).toBe('high-school boys');
  await choose(us, 'girls', 'youth');
  expect([whose(us), whose()]).toEqual(['youth girls', 'high-school boys']);
});

describe("History's filters", () => {
  async function filterBy(lastFilters) {
    await app.run(redux.choosePreferences({ lastFilters }));
    return select(redux.selectFilters);
  }

  test('list the games that match, newest first', async () => {
    await addTeam('Juniors', 'own');
    const first = await playAgainst('Summit');
    const rematch = await playAgainst('Summit', '2026-05-02T15:00:00.000Z');
    await playAgainst('Lakeshore');
    const seasonId = await addSeason('2026');
    const filters = { teamId: us, goalieId: ava, opponentId: first.opponentId, seasonId };
    expect(await filterBy(filters)).toEqual(filters);
    expect(select(redux.selectFilteredGames).map(({ id }) => id)).toEqual([rematch.id, first.id]);
  });

  test('leave out whatever the filter sheet could no longer show', async () => {
    const stillShown = { seasonId: NO_SEASON, status: 'final' };
    expect(await filterBy({ ...stillShown, teamId: us })).toEqual(stillShown);
    await addTeam('Juniors', 'own');
    const deleted = { teamId: 'gone', goalieId: 'gone', opponentId: 'gone', seasonId: 'gone' };
    expect(await filterBy(deleted)).toEqual({});
  });
});
