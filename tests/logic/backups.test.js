import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { Settings } from 'luxon';
import {
  eventsOf,
  formatScore,
  goalieStats,
  oldestFirst,
  parseBackup,
  statsOf,
  toDay,
} from '../../src/lacrosse';
import { deleteEverything, exportBackup, exportCsv } from '../../src/redux';
import { strings } from '../../src/strings';
import { fullSeason } from '../support/madeUpBackup';
import { startApp } from './startApp';

jest.useFakeTimers();
Settings.defaultZone = 'America/New_York';

const fixture = (name) => readFileSync(`tests/fixtures/backups/${name}`, 'utf8');
const namesOf = (records) => records.map((record) => record.name).sort();
const readCsv = async (app) =>
  parse(await app.exportText(exportCsv()), { bom: true, columns: true });

async function appWith(text) {
  const app = await startApp();
  expect(await app.importText(text)).toBe(true);
  return startApp(app.keyValues);
}

describe('sample backups', () => {
  test.each(['current.json', 'saved-by-notepad.txt'])('%s', async (name) => {
    const counts = { teams: 3, goalies: 2, seasons: 1, games: 3, events: 24 };
    expect(parseBackup(fixture(name)).counts).toEqual(counts);
    const app = await appWith(fixture(name));
    const [april, second] = oldestFirst(app.records().games);
    expect(formatScore(april)).toBe('2–4');
    expect(statsOf(eventsOf(april))).toMatchObject({ savePct: 71.4, ggs: 6 });
    expect(formatScore(second)).toBe('5–1');
    expect(toDay(second.startedAt)).toBe('2026-05-31');
    expect(second.goalieIds.map((id) => goalieStats(second, id))).toMatchObject([
      { saves: 2, shots: 2 },
      { saves: 0, shots: 1 },
    ]);
    expect(await readCsv(app)).toMatchObject([
      { 'Save %': '71.4', GGS: '6' },
      { Date: '2026-05-31', Opponent: "'=Montréal+1" },
      { Goalie: expect.stringContaining('Goalie B'), GGS: '-1' },
    ]);
  });

  test.each([
    ['older-without-names.json', ['Team 1'], ['Team 2', 'Team 3'], ['Goalie 1', 'Goalie 2']],
    [
      'older-with-some-names.json',
      ['Riverside U14'],
      ['Lakeshore', 'Team 1'],
      ['Goalie 1', 'Goalie Å'],
    ],
  ])('%s', async (name, own, opponents, goalieNames) => {
    const { teams, goalies, games } = (await appWith(fixture(name))).records();
    expect(namesOf(teams.filter((team) => team.kind === 'own'))).toEqual(own);
    expect(namesOf(teams.filter((team) => team.kind === 'opponent'))).toEqual(opponents);
    expect(namesOf(goalies)).toEqual(goalieNames);
    expect(games.map((game) => game.seasonId)).toEqual([undefined, undefined, undefined]);
  });

  test.each([
    ['newer-version.json', strings.backup.newerVersion],
    ['cut-off.json', strings.backup.notJson],
  ])('%s is refused', (name, cause) =>
    expect(parseBackup(fixture(name))).toEqual({ ok: false, cause }),
  );
});

describe('any backup', () => {
  const anyBackup = fc
    .tuple(fc.integer({ min: 1, max: 4 }), fc.nat())
    .map(([gameCount, seed]) => fullSeason(gameCount, seed));
  const check = (...property) =>
    fc.assert(fc.asyncProperty(...property), { seed: 2026, numRuns: 12 });

  test('survives export, deleting everything and import', () =>
    check(anyBackup, async (backup) => {
      const app = await appWith(JSON.stringify(backup));
      const before = app.records();
      const exported = await app.exportText(exportBackup());
      expect(JSON.parse(exported)).toMatchObject({
        ...backup,
        games: backup.games.map(({ goalieChanges, ...game }) => game),
        version: 3,
        exportedAt: expect.any(String),
      });
      await app.run(deleteEverything());
      expect((await startApp(app.keyValues)).records()).toEqual((await startApp()).records());
      await app.importText(exported);
      expect((await startApp(app.keyValues)).records()).toEqual(before);
    }));

  test('imported twice is the same as once', () =>
    check(anyBackup, async (backup) => {
      const app = await appWith(JSON.stringify(backup));
      const once = app.records();
      expect(await app.importText(JSON.stringify(backup))).toBe(true);
      expect(app.records()).toEqual(once);
      expect((await startApp(app.keyValues)).records()).toEqual(once);
    }));

  test('gives a CSV that reads back, whatever the names hold', () => {
    const awkward = fc.string({ unit: fc.constantFrom(...'",;\' é='), minLength: 1, maxLength: 8 });
    return check(anyBackup, awkward, async (backup, text) => {
      const name = `A${text}z`;
      const teams = backup.teams.map((team) => ({ ...team, name }));
      const rows = await readCsv(await appWith(JSON.stringify({ ...backup, teams })));
      const expected = backup.games.flatMap((game) =>
        game.goalieIds.map((goalieId) => {
          const plays = backup.events.filter(
            (play) => play.gameId === game.id && play.goalieId === goalieId,
          );
          const saves = plays.filter((play) => play.type.endsWith('save'));
          return {
            Team: name,
            Opponent: name,
            Location: game.location,
            Saves: plays.length > 0 ? `${saves.length}` : '',
          };
        }),
      );
      expect(rows).toMatchObject(expected);
    });
  });
});

describe('a damaged backup is read or refused with a cause, and never throws', () => {
  const text = fixture('current.json');
  const pathsIn = (value) =>
    Object.entries(typeof value === 'object' && value ? value : {}).flatMap(([key, inner]) => [
      [key],
      ...pathsIn(inner).map((path) => [key, ...path]),
    ]);
  const check = (damaged) =>
    fc.assert(
      fc.property(damaged, (file) => {
        const { ok, cause } = parseBackup(file);
        if (!ok) expect(cause).toMatch(/\w/);
      }),
      { seed: 2026, numRuns: 500 },
    );

  test('with text cut out or put in', () =>
    check(
      fc
        .tuple(fc.nat(text.length), fc.nat(40), fc.string())
        .map(([at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut)),
    ));

  test('with any value replaced or missing', () => {
    const anyPath = fc.constantFrom(...pathsIn(JSON.parse(text)));
    const oddValue = fc.constantFrom(undefined, null, '', -1, '2026-02-30T00:00:00Z', {
      toString: 1,
    });
    check(
      fc.tuple(anyPath, fc.oneof(fc.jsonValue(), oddValue)).map(([path, value]) => {
        const file = JSON.parse(text);
        path.slice(0, -1).reduce((inner, key) => inner[key], file)[path.at(-1)] = value;
        return JSON.stringify(file);
      }),
    );
  });
});
