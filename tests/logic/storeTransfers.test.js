import { UserError } from '../../src/lacrosse';
import * as redux from '../../src/redux';
import { strings } from '../../src/strings';
import { madeUpBackup } from '../support/madeUpBackup';
import { phoneWith } from './phones';

// What the store hands to the share sheet, and what it makes of a picked file.

jest.useFakeTimers({ now: new Date(2026, 8, 5, 21) });

const sample = { ...madeUpBackup(2), events: [] };
const [game] = sample.games;

let phone;
let files;
const shown = () => redux.selectMessages(phone.getState());

beforeEach(async () => {
  phone = await phoneWith(sample);
  files = phone.dispatch((dispatch, getState, device) => device.files);
  for (const call of ['shareFile', 'shareText', 'pickBackupText', 'deleteExports']) {
    files[call] = jest.fn();
  }
});

describe('an export', () => {
  test.each([
    [
      'goalie-stats-2026-09-05.csv',
      redux.exportCsv,
      'text/csv',
      'public.comma-separated-values-text',
    ],
    ['goalie-stats-backup-2026-09-05.json', redux.exportBackup, 'application/json', 'public.json'],
  ])('is shared as %s', async (name, thunk, mimeType, uti) => {
    await phone.run(thunk());
    const text = expect.stringContaining('Lakeshore');
    expect(files.shareFile).toHaveBeenCalledWith({ name, text, mimeType, uti });
    expect(shown().problem).toBeNull();
  });

  test.each([
    [undefined, 'There are no finished games to export yet.'],
    [{ location: 'Field 1' }, 'No finished games match the current filters.'],
  ])('of no rows under the filters %j says so, and shares no file', async (filters, body) => {
    for (const { id } of sample.games) await phone.run(redux.reopenGame(id));
    expect(await phone.run(redux.exportCsv(filters))).toBe(false);
    expect(shown().problem).toEqual({ title: 'Nothing was exported', body });
    expect(files.shareFile).not.toHaveBeenCalled();
  });

  test('of a summary says whether it was shared, and why not', async () => {
    const share = () => phone.run(redux.shareMessage('Won 9–7'));
    expect(await share()).toBe(true);
    expect(files.shareText).toHaveBeenCalledWith('Won 9–7');
    files.shareText.mockResolvedValue(null);
    expect([await share(), shown().problem]).toEqual([false, null]);
    files.shareText.mockRejectedValue(new Error('No app'));
    expect(await share()).toBe(false);
    expect(shown().problem.body).toBe('It could not be shared (No app).');
  });

  test('left in the cache goes when everything is deleted', async () => {
    await phone.run(redux.deleteEverything());
    expect(files.deleteExports).toHaveBeenCalled();
  });
});

describe('an edited game counts as backed up', () => {
  const notBackedUp = () => redux.selectGamesNotBackedUp(phone.getState()).length;
  const backUp = () => phone.run(redux.exportBackup());

  beforeEach(() => phone.run(redux.editGame(game.id, { notes: 'Windy' })));

  test('after a download, but not after one that failed', async () => {
    files.shareFile.mockRejectedValueOnce(new Error('Blocked'));
    expect([await backUp(), notBackedUp()]).toEqual([null, 1]);
    expect([await backUp(), notBackedUp()]).toEqual([null, 0]);
  });

  test("after a share sheet only on the user's word, which is not asked for again", async () => {
    files.hidesCancel = true;
    const ifSaved = await backUp();
    expect(notBackedUp()).toBe(1);
    await phone.run(redux.choosePreferences(ifSaved));
    expect([notBackedUp(), await backUp()]).toEqual([0, null]);
  });
});

describe('a picked file', () => {
  test('is counted first, and imported only when that is confirmed', async () => {
    await phone.run(redux.deleteGame(game.id));
    files.pickBackupText.mockResolvedValue(JSON.stringify(sample));
    const { records, counts } = await phone.run(redux.pickBackup());
    expect(counts).toContainEqual({ kind: 'games', added: 1, changed: 0, same: 1 });
    expect(phone.records().games).toHaveLength(1);

    phone.dispatch(redux.noteShown(null));
    phone.keyValues.failNextWrite();
    await phone.run(redux.importBackup(records));
    expect(shown()).toMatchObject({ note: null, problem: { title: 'Nothing was imported' } });
    await phone.run(redux.importBackup(records));
    expect([shown().note, phone.records().games.length]).toEqual(['Backup imported.', 2]);
  });

  const refusal = (body) => ({ title: 'Nothing was imported', body });

  test.each([
    ['the picker is canceled', async () => null, null],
    [
      'it is cut off',
      async () => '{"format":',
      { title: "This file isn't a valid backup.", body: strings.backup.notJson },
    ],
    ['it is too large', () => Promise.reject(new UserError('Too large.')), refusal('Too large.')],
    [
      'it cannot be opened',
      () => Promise.reject(new Error('No such file')),
      refusal('The file could not be opened (No such file).'),
    ],
  ])('gives nothing to confirm when %s', async (_, pick, problem) => {
    files.pickBackupText = pick;
    expect(await phone.run(redux.pickBackup())).toBeNull();
    expect(shown()).toMatchObject({ problem, busy: null });
  });
});

describe("an import's preview", () => {
  const previewOf = (fields) => phone.preview(JSON.stringify({ ...sample, ...fields }));

  test('points only to a new record that has the name of one on the device', () => {
    const [goalie] = sample.goalies;
    const named = (id, name) => ({ ...goalie, id, name });
    const goalies = [named('twin', goalie.name), named('first', 'Robin'), named('second', 'Robin')];
    expect(previewOf({ goalies }).namesakes).toEqual(['twin']);
  });

  test('counts the plays that are new, changed and the same', async () => {
    const [kept, changed, added] = madeUpBackup(2).events;
    await phone.importText(JSON.stringify({ ...sample, events: [kept, changed] }));
    const events = [kept, { ...changed, createdAt: kept.createdAt }, added];
    expect(previewOf({ events }).counts.at(-1)).toEqual({
      kind: 'events',
      added: 1,
      changed: 1,
      same: 1,
    });
  });
});
