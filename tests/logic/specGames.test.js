import { parse } from 'csv-parse/sync';
import { eventsOf, formatScore, gameStats, trendOf } from '../../src/lacrosse';
import {
  endGame,
  exportCsv,
  nextPeriod,
  recordPlay,
  reopenGame,
  saveRecord,
  selectWriteFailure,
  setScore,
  switchGoalie,
  undoPlay,
} from '../../src/redux';
import { gameAboutToStart } from '../support/madeUpBackup';
import { phoneWith } from './phones';
import { startApp } from './startApp';

jest.useFakeTimers();

const sample = gameAboutToStart({ onGame: 1 });
const withGames = (...ids) => ({ ...sample, games: ids.map((id) => ({ ...sample.games[0], id })) });

const gameIn = (app, gameId = 'first') => app.records().games.find(({ id }) => id === gameId);
const playsIn = (app, gameId) => eventsOf(gameIn(app, gameId)).map(({ type }) => type);

let phone;
beforeEach(async () => {
  phone = await phoneWith(withGames('first', 'second', 'third'));
});

async function record(types, gameId = 'first') {
  for (const type of types) await phone.run(recordPlay(gameId, type));
}
const restarted = () => startApp(phone.keyValues);
const csvRows = async (filters) =>
  parse(await phone.exportText(exportCsv(filters)), { bom: true, columns: true });

describe('recording', () => {
  const FIVE_PLAYS = ['save', 'clear', 'goal_against', 'turnover', 'team_goal'];

  test('several games can be in progress, each with its own plays and its own Undo', async () => {
    await record(FIVE_PLAYS);
    await record(['ground_ball', 'save'], 'second');
    await record(['failed_clear'], 'third');
    await phone.run(undoPlay('second'));
    const app = await restarted();
    expect(['first', 'second', 'third'].map((id) => playsIn(app, id))).toEqual([
      FIVE_PLAYS,
      ['ground_ball'],
      ['failed_clear'],
    ]);
    expect(app.records().games).toMatchObject(Array(3).fill({ status: 'in_progress' }));
  });

  test('plays keep their order when the clock stands still or goes back, also in a backup', async () => {
    for (const [index, hour] of [15, 15, 14, 16, 13].entries()) {
      jest.setSystemTime(Date.UTC(2026, 3, 11, hour));
      await record([FIVE_PLAYS[index]]);
    }
    expect(playsIn(await restarted())).toEqual(FIVE_PLAYS);
    const other = await phoneWith(JSON.parse(await phone.backUp()));
    await other.run(undoPlay('first'));
    expect(playsIn(other)).toEqual(FIVE_PLAYS.slice(0, 4));
  });

  test('Undo passes over a goalie switch and a new period, and leaves both in place', async () => {
    await record(['clear', 'save']);
    await phone.run(switchGoalie('first', 'B'));
    await phone.run(nextPeriod('first'));
    await phone.run(undoPlay('first'));
    const { games, events } = JSON.parse(await phone.backUp());
    expect(events).toMatchObject([{ type: 'clear', goalieId: 'A', period: 1 }]);
    expect(games[0]).toMatchObject({ id: 'first', activeGoalieId: 'B', currentPeriod: 2 });
  });

  test('a restart allows more undos after 20 in a row', async () => {
    await record(Array(22).fill('save'));
    for (let undos = 0; undos < 21; undos += 1) await phone.run(undoPlay('first'));
    const app = await restarted();
    expect(playsIn(app)).toHaveLength(2);
    await app.run(undoPlay('first'));
    expect(playsIn(app)).toHaveLength(1);
  });

  test('a failed write is retried once, and then waits for the next tap', async () => {
    const tries = jest.spyOn(phone.keyValues, 'setItem');
    phone.keyValues.killAfterWrites(0);
    await record(['save']);
    expect(tries.mock.calls.filter(([, text]) => text.includes('"save"'))).toHaveLength(2);
    expect(playsIn(phone)).toEqual(['save']);

    phone.keyValues.revive();
    await record(['clear']);
    expect(selectWriteFailure(phone.getState())).toBeNull();
    expect(playsIn(await restarted())).toEqual(['save', 'clear']);
  });

  test("the opponent's score cannot be set below the goals against, and changes no stat", async () => {
    await record(['goal_against', 'should_save_goal', 'save']);
    await phone.run(endGame('first', { team: 4, opponent: 1 }));
    expect(formatScore(gameIn(phone))).toBe('4–2');
    await phone.run(setScore('first', { team: 4, opponent: 7 }));
    expect(formatScore(gameIn(phone))).toBe('4–7');
    expect(gameStats(gameIn(phone))).toMatchObject({ goalsAgainst: 2, savePct: 33.3 });
  });
});

describe('with two games finished and one in progress', () => {
  beforeEach(async () => {
    for (const id of ['first', 'second', 'third']) await record(['save'], id);
    for (const id of ['first', 'second']) await phone.run(endGame(id));
  });

  test('the CSV and Trends have those two, and lose one for as long as it is reopened', async () => {
    const counted = async () => [
      (await csvRows()).length,
      trendOf(phone.records().games, { goalieId: 'A' }, 'saves').points.length,
    ];
    expect(await counted()).toEqual([2, 2]);
    await phone.run(reopenGame('first'));
    expect(await counted()).toEqual([1, 1]);
    await phone.run(endGame('first'));
    expect(await counted()).toEqual([2, 2]);
  });

  test('the CSV tells two goalies of one name apart by their jerseys', async () => {
    await phone.run(saveRecord('goalies', { name: 'Sam', jersey: 1 }, 'A'));
    await phone.run(saveRecord('goalies', { name: 'Sam', jersey: 30 }, 'B'));
    await phone.run(switchGoalie('third', 'B'));
    await record(['save'], 'third');
    await phone.run(endGame('third'));
    expect(await csvRows({ goalieId: 'A' })).toMatchObject(Array(3).fill({ Goalie: 'Sam #1' }));
    expect(await csvRows({ goalieId: 'B' })).toMatchObject([{ Goalie: 'Sam #30' }]);
  });
});

describe('an import', () => {
  test('does not bring back a play that was undone after the backup was made', async () => {
    await record(['save', 'goal_against']);
    const earlier = await phone.backUp();
    await phone.run(undoPlay('first'));
    expect(await phone.importText(earlier)).toBe(true);
    expect(playsIn(phone)).toEqual(['save']);
  });

  test('writes no game that the file does not mention', async () => {
    const writes = ['setItem', 'multiSet'].map((call) => jest.spyOn(phone.keyValues, call));
    await phone.importText(JSON.stringify(withGames('fourth')));
    const written = JSON.stringify(writes.map(({ mock }) => mock.calls));
    expect(written).toMatch(/fourth/);
    expect(written).not.toMatch(/first|second|third/);
  });

  test('never merges two records because they have one name', async () => {
    const namesake = { ...sample.goalies[0], id: 'namesake' };
    await phone.importText(JSON.stringify({ ...withGames(), goalies: [namesake] }));
    const named = phone.records().goalies.filter(({ name }) => name === 'Goalie A');
    expect(named).toMatchObject([{ id: 'A' }, { id: 'namesake' }]);
  });

  test('recreates the roster when its lists are empty, as when they are missing', async () => {
    const app = await phoneWith({ ...sample, version: 1, teams: [], goalies: [] });
    expect(app.records()).toMatchObject({
      teams: [
        { name: 'Team 1', kind: 'own' },
        { name: 'Team 2', kind: 'opponent' },
      ],
      goalies: [{ name: 'Goalie 1' }],
    });
  });

  test('can hold 2,500 games, which are all there after a restart', async () => {
    phone = await phoneWith(withGames(...Array.from({ length: 2500 }, (_, index) => `${index}`)));
    expect((await restarted()).records().games).toHaveLength(2500);
  });
});
