import { nameWithJersey } from '../../lacrosse';
import { strings } from '../../strings';

// Records and labels as the `{ value, label }` options that fields take.

export const labelOptions = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

export function recordOptions(records) {
  return records.map((record) => {
    const text = record.label ?? nameWithJersey(record);
    return { value: record.id, label: record.archived ? strings.common.archived(text) : text };
  });
}

export const withBlank = (label, options) => [{ value: '', label }, ...options];

/** Archived records are hidden from pickers, unless the record being edited already uses them. */
export const pickable = (records, usedIds = []) =>
  records.filter((record) => !record.archived || usedIds.includes(record.id));
