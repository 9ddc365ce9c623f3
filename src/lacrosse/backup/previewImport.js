import { dequal } from 'dequal/lite';
import { eventsOf } from '../game/timeline';
import { namesakeGroups, ROSTER_KINDS, rosterNames } from '../roster/roster';
import { byId } from '../records';
import { isAlike, pairCopies } from './pairCopies';

const countsOf = (kind, total, changed, same) => ({
  kind,
  added: total - changed - same,
  changed,
  same,
});

/** A record that gains something by a merge or a new season is changed, though it is no conflict. */
function countRecords(kind, pairs, stored) {
  const storedById = byId(stored);
  const known = pairs.filter(({ onDevice }) => onDevice);
  const same = known.filter(({ fromFile, onDevice }) =>
    [fromFile, storedById[onDevice.id] ?? {}].every((copy) => isAlike(copy, onDevice)),
  );
  return countsOf(kind, pairs.length, known.length - same.length, same.length);
}

function countEvents(total, gamePairs) {
  let changed = 0;
  let same = 0;
  for (const { fromFile, onDevice } of gamePairs.filter((pair) => pair.onDevice)) {
    const known = new Map(eventsOf(onDevice).map((event) => [event.id, event]));
    for (const event of eventsOf(fromFile).filter(({ id }) => known.has(id))) {
      if (dequal(event, known.get(event.id))) same += 1;
      else changed += 1;
    }
  }
  return countsOf('events', total, changed, same);
}

/** For each name that both `added` and `known` records have, the id of an added one. */
function newNamesakes(added, known) {
  const isNew = new Set(added);
  return namesakeGroups([...known, ...added])
    .filter((group) => !isNew.has(group[0]) && isNew.has(group.at(-1)))
    .map((group) => group.at(-1).id);
}

/**
 * What the user confirms: the `counts` for each kind, the `conflicts` between two copies of a
 * record, the `merges` that the file brings, the `namesakes` that it makes, and everything's `names`.
 */
export function previewImport(backup, stored) {
  const { pairs, device, merges } = pairCopies(backup, stored);
  const pairsOf = (kind) => pairs.filter((pair) => pair.kind === kind);
  const added = (kind) => pairsOf(kind).flatMap((pair) => (pair.onDevice ? [] : [pair.fromFile]));
  const everyRecord = ROSTER_KINDS.map((kind) => [
    kind,
    Object.values(byId([...added(kind), ...device[kind], ...stored[kind]])),
  ]);
  return {
    counts: [
      ...[...ROSTER_KINDS, 'games'].map((kind) => countRecords(kind, pairsOf(kind), stored[kind])),
      countEvents(backup.events.length, pairsOf('games')),
    ],
    conflicts: pairs.filter(({ fromFile, onDevice }) => onDevice && !isAlike(fromFile, onDevice)),
    merges,
    namesakes: ROSTER_KINDS.flatMap((kind) => newNamesakes(added(kind), device[kind])),
    names: rosterNames(Object.fromEntries(everyRecord)),
  };
}
