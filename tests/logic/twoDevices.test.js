import * as fc from 'fast-check';
import { EVENT_TYPE_IDS, eventsOf, ROSTER_KINDS } from '../../src/lacrosse';
import { idsMeaning } from '../../src/lacrosse/roster/merging';
import {
  deleteSeason,
  editGame,
  endGame,
  mergeRecords,
  nextPeriod,
  recordPlay,
  reopenGame,
  saveRecord,
  selectGame,
  switchGoalie,
  undoPlay,
} from '../../src/redux';
import { madeUpBackup } from '../support/madeUpBackup';
import { modeledPhone } from './modeledPhone';
import { phoneWith, sharedRecords, twoPhonesWith } from './phones';
import { startApp } from './startApp';

jest.useFakeTimers({ now: Date.UTC(2026, 8) });

// One short game is in progress and in no season, and the other is finished.
const madeUp = madeUpBackup(2, 1, { goalieCount: 3 });
const [{ seasonId, ...game }, finished] = madeUp.games;
const sample = {
  ...madeUp,
  teams: madeUp.teams.slice(0, 4),
  games: [{ ...game, status: 'in_progress' }, finished],
  events: madeUp.events.filter((_, index) => index % 20 === 0),
};
const YEAR = { label: '2026 season', startDate: '2026-01-01', endDate: '2026-12-31' };

const pick = (items, index) => items[index % items.length];

/** A step that edits one of a phone's records, by the thunk that `thunkFor(record, n, phone)` gives. */
const edit =
  (kind, thunkFor) =>
  async (phone, { step, index, n, isRename }) => {
    const record = pick(phone.records()[kind], index);
    if (!record) return;
    await phone.run(thunkFor(record, n, phone));
    if (phone.find(kind, record.id) !== record)
      phone.noteEdit(`${kind}/${record.id}`, step, isRename);
  };
const save = (kind, fieldsFor) =>
  edit(kind, (record, n) => saveRecord(kind, fieldsFor(n, record), record.id));

const STEPS = {
  tap: edit('games', ({ id }, n) => recordPlay(id, pick(EVENT_TYPE_IDS, n))),
  undo: edit('games', ({ id }) => undoPlay(id)),
  switch: edit('games', ({ id }, n, phone) =>
    switchGoalie(id, pick(phone.records().goalies, n).id),
  ),
  period: edit('games', ({ id }) => nextPeriod(id)),
  note: edit('games', ({ id }, n) => editGame(id, { notes: `Note ${n}` })),
  reopen: (phone, { index }) => phone.run(reopenGame(pick(phone.records().games, index).id)),
  end: (phone, { index }) => phone.run(endGame(pick(phone.records().games, index).id)),
  renameTeam: save('teams', (n) => ({ name: `Team ${n}` })),
  renameGoalie: save('goalies', (n) => ({ name: `Sam ${n}` })),
  renameSeason: save('seasons', (n) => ({ label: `Year ${n}` })),
  setGradYear: save('goalies', (n) => ({ gradYear: 2030 + n })),
  archiveTeam: save('teams', (_, team) => ({ archived: !team.archived })),
  archiveGoalie: save('goalies', (_, goalie) => ({ archived: !goalie.archived })),
  async addSeason(phone, { step }) {
    phone.noteEdit(`seasons/${await phone.run(saveRecord('seasons', YEAR))}`, step);
  },
  async deleteSeason(phone, { index }) {
    const season = pick(phone.records().seasons, index);
    if (!season) return;
    await phone.run(deleteSeason(season.id));
    phone.noteDeletion(idsMeaning(season).map((id) => `seasons/${id}`));
  },
  async merge(phone, { kind, index, n }, story) {
    const peers = phone.records()[kind].filter((record) => record.kind !== 'own');
    if (peers.length < 2) return;
    const [from] = peers.splice(index % peers.length, 1);
    const into = pick(peers, n);
    await phone.run(mergeRecords(kind, from.id, into.id));
    phone.noteMerge(`${kind}/${from.id}`, `${kind}/${into.id}`);
    story.merges.push({ phone, ids: [from.id, into.id] });
  },
  export: async (phone, _, { files }) => files.push(await phone.exportFile()),
  import: (phone, { n }, { files }) => files.length > 0 && phone.importFile(pick(files, n)),
};

const anyStep = fc.record({
  device: fc.nat(1),
  does: fc.constantFrom(...Object.keys(STEPS), 'merge', 'export', 'export', 'import', 'import'),
  kind: fc.constantFrom(...ROSTER_KINDS),
  index: fc.nat(11),
  n: fc.nat(11),
});

/** Each phone imports the other's backup. In turn, the second exports after it has imported. */
async function swap([first, second], { inTurn }) {
  const early = await second.exportFile();
  await second.importFile(await first.exportFile());
  second.expectAsModeled();
  await first.importFile(inTurn ? await second.exportFile() : early);
  first.expectAsModeled();
}

/** Whether one phone merged away a record that is also part of a merge on the other. */
const overlap = (merges) =>
  merges.some((a) => merges.some((b) => a.phone !== b.phone && b.ids.includes(a.ids[0])));

test('whatever two phones do, no later edit is dropped, and two swaps make them the same', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 50, size: 'max' }), async (script) => {
      const shared = { mergedAway: new Set(), namesGivenSinceMerge: new Set() };
      const phones = (await twoPhonesWith(sample)).map((phone) => modeledPhone(phone, shared));
      const story = { files: [], merges: [] };
      for (const [step, { device, does, ...choice }] of script.entries()) {
        await STEPS[does](
          phones[device],
          { step, isRename: does.startsWith('rename'), ...choice },
          story,
        );
        phones[device].expectAsModeled();
      }

      await swap(phones, { inTurn: false });
      // Merges that overlap can leave two copies with neither the later. Each phone then takes the
      // file's, so they agree only once they take turns.
      if (!overlap(story.merges)) {
        expect(sharedRecords(phones[0])).toEqual(sharedRecords(phones[1]));
      }
      await swap(phones, { inTurn: true });
      for (const { keyValues } of phones) {
        expect(sharedRecords(await startApp(keyValues.restart()))).toEqual(
          sharedRecords(phones[0]),
        );
      }
    }),
    { seed: 2027, numRuns: 50 },
  ));

test('a step counts as later than the copy it began from, even if the clock went back', async () => {
  const phone = await phoneWith(sample);
  const earlier = await phone.backUp();
  jest.setSystemTime(0);
  await phone.run(undoPlay(game.id));
  const undone = phone.find('games', game.id);
  await phone.importText(earlier);
  expect(phone.find('games', game.id)).toEqual(undone);
});

test('waiting taps are written before a form, so neither undoes the other', async () => {
  const phone = await phoneWith({ ...sample, events: [] });
  phone.keyValues.faults.isFull = true;
  await phone.run(recordPlay(game.id, 'save'));
  phone.keyValues.revive();
  await phone.run(editGame(game.id, { notes: 'Windy' }));
  const stored = selectGame((await startApp(phone.keyValues.restart())).getState(), game.id);
  expect([stored.notes, eventsOf(stored)]).toMatchObject(['Windy', [{ type: 'save' }]]);
});

test.each([
  ['ends its stale copy', endGame(game.id)],
  ['saves Edit game unchanged', editGame(game.id, { goalies: { added: [], removed: [] } })],
])('a phone that only %s takes the fuller game from the other', async (_, tidying) => {
  const [scorer, other] = await twoPhonesWith(sample);
  await scorer.run(recordPlay(game.id, 'save'));
  const beforeTheEnd = await scorer.backUp();
  await scorer.run(endGame(game.id));
  const whole = scorer.find('games', game.id);
  await other.run(tidying);
  for (const text of [await other.backUp(), beforeTheEnd]) await scorer.importText(text);
  await other.importText(await scorer.backUp());
  expect([scorer, other].map((phone) => phone.find('games', game.id))).toEqual([whole, whole]);
});
