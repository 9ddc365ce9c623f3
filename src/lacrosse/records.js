/** A record never holds a blank field, so it is equal to itself after a trip through JSON. */
export function withoutBlanks(record) {
  const kept = {};
  for (const field in record) {
    const value = record[field];
    if (value !== undefined && value !== null && value !== '') kept[field] = value;
  }
  return kept;
}

/** Works `compute(record)` out once for each record. A record that changes is a new object. */
export function oncePerRecord(compute) {
  const results = new WeakMap();
  return (record) => {
    if (!results.has(record)) results.set(record, compute(record));
    return results.get(record);
  };
}

export const idsOf = (records) => new Set(records.map((record) => record.id));

export const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
