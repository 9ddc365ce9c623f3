import { eventsOf, ROSTER_KINDS } from '../../src/lacrosse';
import { idsMeaning } from '../../src/lacrosse/roster/merging';
import { sharedRecords } from './phones';

/** What the steps of a test edit in a record. */
function editsIn(key, record) {
  if (key.startsWith('games/')) {
    const plays = eventsOf(record).map(({ id, type, period }) => `${id} ${type} ${period}`);
    return { plays, notes: record.notes };
  }
  const { name, label, archived, gradYear } = record;
  return { name: name ?? label, archived, gradYear };
}

const linksOf = (game) => [
  `teams/${game.opponentId}`,
  ...(game.seasonId ? [`seasons/${game.seasonId}`] : []),
  ...game.goalieIds.map((id) => `goalies/${id}`),
  ...eventsOf(game).map(({ goalieId }) => `goalies/${goalieId}`),
];

/**
 * A phone, beside a model of what it has heard of: by a record's key, the `latest` edit and the step
 * that made it, and the `merges` as pairs of keys. The model knows nothing of times. Its second
 * argument holds the two sets that both phones of a test share.
 */
export function modeledPhone(phone, { mergedAway, namesGivenSinceMerge }) {
  const latest = {};
  let merges = [];
  const noteEdit = (key, step, isRename) => {
    latest[key] = { step, edits: editsIn(key, sharedRecords(phone)[key]) };
    if (isRename && mergedAway.has(key)) namesGivenSinceMerge.add(latest[key].edits.name);
  };
  Object.keys(sharedRecords(phone)).forEach((key) => noteEdit(key, -1));

  return {
    ...phone,
    noteEdit,
    noteMerge(fromKey, intoKey) {
      merges.push([fromKey, intoKey]);
      mergedAway.add(fromKey);
    },
    /** A deleted record may come back from a backup, and so may those that were merged into it. */
    noteDeletion(keys) {
      keys.forEach((key) => delete latest[key]);
      merges = merges.filter((pair) => !pair.some((key) => keys.includes(key)));
    },

    exportFile: async () => ({
      text: await phone.backUp(),
      latest: { ...latest },
      merges: [...merges],
    }),
    async importFile(file) {
      expect(await phone.importText(file.text)).toBe(true);
      for (const [key, copy] of Object.entries(file.latest)) {
        if (!latest[key] || latest[key].step < copy.step) latest[key] = copy;
      }
      merges = [...new Set([...merges, ...file.merges])];
    },

    expectAsModeled() {
      const held = sharedRecords(phone);
      const records = phone.records();
      const meant = ROSTER_KINDS.flatMap((kind) =>
        records[kind].flatMap(idsMeaning).map((id) => `${kind}/${id}`),
      );
      for (const key of Object.keys(latest).filter((each) => !held[each])) {
        expect(meant).toContain(key);
        delete latest[key];
      }
      for (const [key, record] of Object.entries(held)) {
        const [edits, expected] = [editsIn(key, record), latest[key].edits];
        // A merge passes details on to its survivor, and a name only if that was given after it.
        if (record.mergedAt || record.mergedIds)
          expect([expected.name, ...namesGivenSinceMerge]).toContain(edits.name);
        else expect(edits).toEqual(expected);
      }
      expect(merges.filter((pair) => pair.every((key) => held[key]))).toEqual([]);
      expect(records.games.flatMap(linksOf).filter((key) => !held[key])).toEqual([]);
      expect(records.seasons.filter(({ active }) => active).length).toBeLessThan(2);
    },
  };
}
