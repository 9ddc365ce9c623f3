import { mergeInGame } from '../game/game';
import { compareChanges, compareTimes, lastEditOrMerge, latestAmong } from '../roster/changeTimes';
import { withDetailsOf } from '../roster/merging';
import { ROSTER_KINDS } from '../roster/roster';
import { byId, groupBy, idsOf, withoutBlanks } from '../records';
import { compareText } from '../reports/filters';

// Before a file is compared with the device, each merge that either of them knows of is made on
// both. The two sides then call every team, goalie and season by the same id.

const latestFirst = (records) =>
  [...records].sort((a, b) => compareChanges(b, a) || compareText(a.id, b.id));

/**
 * The id that survives each merged id, given both sides' records of one kind. Two phones may have
 * merged one record into different ones, or two into each other. Both settle that the same way.
 */
function survivorIds(records) {
  const mergedInto = new Map();
  for (const record of latestFirst(records).reverse()) {
    for (const id of record.mergedIds ?? []) mergedInto.set(id, record);
  }
  const survivorOf = (id) => {
    const path = [mergedInto.get(id)];
    while (mergedInto.has(path.at(-1).id)) {
      const next = mergedInto.get(path.at(-1).id);
      if (path.includes(next)) return latestFirst(path.slice(path.indexOf(next)))[0].id;
      path.push(next);
    }
    return path.at(-1).id;
  };
  const pairs = [...mergedInto.keys()].map((id) => [id, survivorOf(id)]);
  return new Map(pairs.filter(([id, survivorId]) => id !== survivorId));
}

/**
 * The survivor gains the details that it lacks. If `from` was edited after the merge, on a phone that
 * had not heard of it, its details replace the survivor's, and so does a name that was given then.
 * What it passes on is as recent as its own last change, so an old backup's counts as old.
 */
function inherit(into, from, survivorCopies) {
  const { id, name, label, archived, active, createdAt, updatedAt, renamedAt, ...details } = from;
  const since = latestAmong(survivorCopies.map(lastEditOrMerge));
  const isSince = (time) => time && compareTimes(time, since) >= 0;
  const wasNameTaken = renamedAt && survivorCopies.some((copy) => copy.renamedAt === renamedAt);
  return {
    ...withDetailsOf(into, from),
    ...(isSince(updatedAt) && details),
    ...((isSince(renamedAt) || wasNameTaken) && { name, label, renamedAt }),
    mergedAt: latestAmong([into.mergedAt, lastEditOrMerge(from)]),
  };
}

/** An edit made after a merge stands whole, even if it archived the survivor or cleared a detail. */
const isEditedSince = (survivor, from, { mergedAt } = {}) =>
  compareTimes(survivor.updatedAt, latestAmong([mergedAt, lastEditOrMerge(from)])) > 0;

/** A survivor that has taken a record in already lacks only what was changed in it since. */
const isNewTo = (survivor, from) =>
  compareTimes(lastEditOrMerge(from), lastEditOrMerge(survivor)) > 0;

/** One side's records after the merges. A survivor that it lacks is taken from the `others`. */
function mergedList(records, others, survivors) {
  const othersById = byId(others);
  const mergedIdsOf = groupBy([...survivors.keys()].sort(), (id) => survivors.get(id));
  const groups = groupBy(records, ({ id }) => survivors.get(id) ?? id);
  return [...groups].map(([id, group]) => {
    const own = group.find((record) => record.id === id);
    const into = own ?? othersById[id];
    const passesOn = (from) =>
      own ? from !== own && !isEditedSince(own, from, othersById[id]) : isNewTo(into, from);
    const copies = [own, othersById[id]].filter(Boolean);
    const merged = latestFirst(group.filter(passesOn)).reduce(
      (survivor, from) => inherit(survivor, from, copies),
      into,
    );
    return withoutBlanks({ ...merged, mergedIds: mergedIdsOf.get(id) });
  });
}

/**
 * Gives `{ file, device, merges }`: both sides after every merge, and the `{ kind, fromId, intoId }`
 * of those that the device has yet to store. A link to a team or season that neither has is dropped.
 */
export function withSharedMerges(file, device) {
  const forEachKind = (compute) =>
    Object.fromEntries(
      ROSTER_KINDS.map((kind) => [kind, compute([...file[kind], ...device[kind]])]),
    );
  const survivors = forEachKind(survivorIds);
  const knownIds = forEachKind(idsOf);

  const mergesOf = (kind, ids) =>
    ids
      .filter((id) => survivors[kind].has(id))
      .map((fromId) => ({ kind, fromId, intoId: survivors[kind].get(fromId) }));

  function relinked(record, field, kind) {
    const id = survivors[kind].get(record[field]) ?? record[field];
    const linkedId = knownIds[kind].has(id) ? id : undefined;
    return linkedId === record[field] ? record : withoutBlanks({ ...record, [field]: linkedId });
  }

  const mergedGame = (game) =>
    [
      ...mergesOf('teams', [game.teamId, game.opponentId]),
      ...mergesOf('goalies', game.goalieIds),
    ].reduce(mergeInGame, relinked(game, 'seasonId', 'seasons'));

  function mergedSide(side, other) {
    const [teams, goalies, seasons] = ROSTER_KINDS.map((kind) =>
      mergedList(side[kind], other[kind], survivors[kind]),
    );
    return {
      teams,
      goalies: goalies.map((goalie) => relinked(goalie, 'teamId', 'teams')),
      seasons,
      games: side.games.map(mergedGame),
    };
  }

  return {
    file: mergedSide(file, device),
    device: mergedSide(device, file),
    merges: ROSTER_KINDS.flatMap((kind) => mergesOf(kind, [...idsOf(device[kind])])),
  };
}
