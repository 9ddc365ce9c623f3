import * as fc from 'fast-check';
import { EVENT_TYPE_IDS } from '../../src/lacrosse';
import { recordPlay, selectGame, undoPlay } from '../../src/redux';
import { madeUpBackup } from '../support/madeUpBackup';
import { createMemoryStore, PHONES } from '../support/memoryStore';
import { startApp } from './startApp';

jest.useFakeTimers();

const sample = madeUpBackup(2);
const games = sample.games.map((game) => ({ ...game, status: 'in_progress' }));
const playsOf = (app, gameId) => selectGame(app.getState(), gameId).tapOrder;

const gameId = fc.constantFrom(...games.map(({ id }) => id));
const anyStep = fc.oneof(
  { weight: 4, arbitrary: fc.record({ gameId, type: fc.constantFrom(...EVENT_TYPE_IDS) }) },
  { weight: 2, arbitrary: fc.record({ gameId }) },
  { weight: 2, arbitrary: fc.record({ millis: fc.constantFrom(0, 300, 700) }) },
  // Single turns of the event loop stop the app in the middle of a write.
  { weight: 2, arbitrary: fc.record({ turns: fc.nat(30) }) },
  fc.record({ fault: fc.constantFrom('failNextWrite', 'killAfterWrites', 'revive') }),
);

test.each(PHONES)('a force-quit on %s keeps, in order, every step reported as stored', (platform) =>
  fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 40, size: 'max' }), async (script) => {
      const keyValues = createMemoryStore([], platform);
      let lastId = 0;
      const app = await startApp(keyValues, () => `play-${(lastId += 1)}`);
      await app.importText(JSON.stringify({ ...sample, games, events: [] }));
      // Each game's plays after each of its steps.
      const histories = Object.fromEntries(games.map(({ id }) => [id, [[]]]));

      for (const { gameId: id, type, millis, turns = 0, fault } of script) {
        const history = histories[id];
        if (type) {
          app.dispatch(recordPlay(id, type));
          history.push([...history.at(-1), `play-${lastId}`]);
        } else if (id && app.dispatch(undoPlay(id))) history.push(history.at(-1).slice(0, -1));
        if (fault) keyValues[fault](0);
        if (millis !== undefined) await jest.advanceTimersByTimeAsync(millis);
        for (let turn = 0; turn < turns; turn += 1) await null;
      }

      const { waiting } = app.getState().storage;
      const restarted = await startApp(createMemoryStore(keyValues.entries()));
      for (const [id, history] of Object.entries(histories)) {
        const unconfirmed = waiting.filter((step) => step.gameId === id).length;
        expect(playsOf(app, id)).toEqual(history.at(-1));
        expect(history.slice(-1 - unconfirmed)).toContainEqual(playsOf(restarted, id));
      }
    }),
    { seed: 2027, numRuns: 100 },
  ),
);
