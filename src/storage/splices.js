// An edit of a list is stored as the one run of items that it replaces, and not as the whole list,
// so that it leaves alone a play that another browser tab has added meanwhile. An item is a record
// with an id, or is itself an id.

const idOf = (item) => item?.id ?? item;

export function spliceBetween(list, next) {
  const shorter = Math.min(list.length, next.length);
  let start = 0;
  while (start < shorter && list[start] === next[start]) start += 1;
  let fromEnd = 0;
  while (start + fromEnd < shorter && list.at(-1 - fromEnd) === next.at(-1 - fromEnd)) fromEnd += 1;
  return {
    afterId: idOf(list[start - 1]),
    removedIds: list.slice(start, list.length - fromEnd).map(idOf),
    added: next.slice(start, next.length - fromEnd),
  };
}

/** Applying a splice twice gives the same list, so a write that is tried again does no harm. */
export function withSplice(list, { afterId, removedIds, added }) {
  const replacedIds = new Set([...removedIds, ...added.map(idOf)]);
  const kept = list.filter((item) => !replacedIds.has(idOf(item)));
  const start =
    afterId === undefined
      ? 0
      : kept.findLastIndex((item) => idOf(item) === afterId) + 1 || kept.length;
  return [...kept.slice(0, start), ...added, ...kept.slice(start)];
}
