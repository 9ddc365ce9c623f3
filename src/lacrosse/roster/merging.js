import { timeOfChangeTo } from './changeTimes';

/** A record's own id, and those of the records that were merged into it. */
export const idsMeaning = (record) => [record.id, ...(record.mergedIds ?? [])];

/** `into`, with the details that only `from` has. It is in use if either of them was. */
export function withDetailsOf(into, from) {
  const { createdAt, updatedAt, renamedAt, ...details } = from;
  const merged = { ...details, ...into };
  if (into.archived) merged.archived = from.archived;
  if (from.active) merged.active = true;
  return merged;
}

/** The team, goalie or season that is left when the user merges `from` into `into`. */
export const survivorOfMerge = (from, into) => ({
  ...withDetailsOf(into, from),
  mergedIds: [...(into.mergedIds ?? []), ...idsMeaning(from)].sort(),
  mergedAt: timeOfChangeTo(from, into),
});
