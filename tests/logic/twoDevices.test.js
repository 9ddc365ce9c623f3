import * as fc from 'fast-check';
import { EVENT_TYPE_IDS, eventsOf } from '../../src/lacrosse';
import {
  editGame,
  endGame,
  exportBackup,
  nextPeriod,
  recordPlay,
  reopenGame,
  selectGame,
  switchGoalie,
  undoPlay,
} from '../../src/redux';
import { madeUpBackup } from '../support/madeUpBackup';
import { createMemoryStore, PHONES } from '../support/memoryStore';
import { startApp } from './startApp';

jest.useFakeTimers();

const sample = madeUpBackup(2);
const games = sample.games.map((game) => ({ ...game, status: 'in_progress' }));
const gameIds = games.map(({ id }) => id);

const action = (thunk, ...args) => fc.tuple(fc.constant(thunk), ...args);
const anyStep = fc.record({
  device: fc.nat(1),
  gameId: fc.constantFrom(...gameIds),
  does: fc.oneof(
    { weight: 3, arbitrary: action(recordPlay, fc.constantFrom(...EVENT_TYPE_IDS)) },
    { weight: 2, arbitrary: action(undoPlay) },
    action(switchGoalie, fc.constantFrom(...sample.goalies.map(({ id }) => id))),
    action(nextPeriod),
    action(editGame, fc.record({ notes: fc.constantFrom('', 'Windy', 'Wet') })),
    action(endGame),
    action(reopenGame),
    { weight: 2, arbitrary: action('export') },
    { weight: 2, arbitrary: action('import', fc.nat()) },
  ),
});

test('after any swap of backups each game is one whole copy, and the later one', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 40, size: 'max' }), async (script) => {
      // Each copy is numbered by the step that last changed it.
      const devices = [];
      for (const platform of PHONES) {
        const app = await startApp(createMemoryStore([], platform));
        await app.importText(JSON.stringify({ ...sample, games }));
        const copies = gameIds.map((id) => [
          id,
          { game: selectGame(app.getState(), id), step: -1 },
        ]);
        devices.push({ app, copies: Object.fromEntries(copies) });
      }
      const files = [];

      for (const [step, { device, gameId, does }] of script.entries()) {
        const { app, copies } = devices[device];
        const [what, ...args] = does;
        await jest.advanceTimersByTimeAsync(1000);
        if (what === 'export') {
          files.push({ text: await app.exportText(exportBackup()), copies: { ...copies } });
        } else if (what !== 'import') {
          const before = selectGame(app.getState(), gameId);
          await app.run(what(gameId, ...args));
          const game = selectGame(app.getState(), gameId);
          if (game !== before) copies[gameId] = { game, step };
        } else if (files.length > 0) {
          const file = files[args[0] % files.length];
          expect(await app.importText(file.text)).toBe(true);
          for (const id of gameIds) {
            if (file.copies[id].step > copies[id].step) copies[id] = file.copies[id];
          }
        }
        for (const id of gameIds) expect(selectGame(app.getState(), id)).toEqual(copies[id].game);
      }

      for (const { app, copies } of devices) {
        const restarted = await startApp(app.keyValues.restart());
        for (const id of gameIds) {
          expect(selectGame(restarted.getState(), id)).toEqual(copies[id].game);
        }
      }
    }),
    { seed: 2027, numRuns: 40 },
  ));

test('a step counts as later than the copy it began from, even if the clock went back', async () => {
  const app = await startApp();
  await app.importText(JSON.stringify({ ...sample, games }));
  const earlier = await app.exportText(exportBackup());
  jest.setSystemTime(0);
  await app.run(undoPlay(gameIds[0]));
  const undone = selectGame(app.getState(), gameIds[0]);
  await app.importText(earlier);
  expect(selectGame(app.getState(), gameIds[0])).toEqual(undone);
});

test('waiting taps are written before a form, so neither undoes the other', async () => {
  const app = await startApp();
  await app.importText(JSON.stringify({ ...sample, games }));
  const plays = eventsOf(selectGame(app.getState(), gameIds[0])).length;
  app.keyValues.faults.isFull = true;
  await app.run(recordPlay(gameIds[0], 'man_up_save'));
  app.keyValues.revive();
  await app.run(editGame(gameIds[0], { notes: 'Windy' }));
  const restarted = await startApp(app.keyValues.restart());
  const game = selectGame(restarted.getState(), gameIds[0]);
  expect([game.notes, eventsOf(game).at(-1).type]).toEqual(['Windy', 'man_up_save']);
  expect(eventsOf(game)).toHaveLength(plays + 1);
});
