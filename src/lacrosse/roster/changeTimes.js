import { isLater, timeOfChangeAfter } from '../dates';

// A team, goalie or season has `updatedAt` and `renamedAt`, when the user last changed it and its
// name, and `mergedAt`, when another record was last merged into it. A missing time counts as the
// earliest.

/** Positive where `a` is the later time, negative where `b` is, and otherwise 0. */
export function compareTimes(a, b) {
  if (a === b) return 0;
  return a && (!b || isLater(a, b)) ? 1 : -1;
}

/** Positive where record `a` was changed later. A merge decides only where no edit does. */
export const compareChanges = (a, b) =>
  compareTimes(a.updatedAt, b.updatedAt) || compareTimes(a.mergedAt, b.mergedAt);

export const latestAmong = (times) => times.filter(Boolean).sort(compareTimes).at(-1);

export const lastEditOrMerge = ({ updatedAt, mergedAt }) => latestAmong([updatedAt, mergedAt]);

/** The time of a change made now to these records. */
export const timeOfChangeTo = (...records) =>
  timeOfChangeAfter(latestAmong(records.map(lastEditOrMerge)));
