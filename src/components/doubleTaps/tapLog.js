import { distance } from './touches';

export const DOUBLE_TAP = { ms: 400, reach: 40 };

const follows = (tap, touch) =>
  Boolean(tap) && touch.at - tap.at <= DOUBLE_TAP.ms && distance(tap, touch) <= DOUBLE_TAP.reach;

/**
 * Follows every touch in the app, to tell which are the second half of a double tap. It compares
 * only the touches' own timestamps, so the answer does not depend on how fast the phone is.
 */
export function createTapLog() {
  const down = new Map();
  let latest;
  let guarded;

  const isSecondHalf = (touch) => follows(guarded, touch);

  return {
    isSecondHalf,
    isLatestSecondHalf: () => Boolean(latest?.isSecondHalf),

    land(touch) {
      latest = { ...touch, isRepeat: follows(latest, touch), isSecondHalf: isSecondHalf(touch) };
      down.set(touch.id, latest);
    },

    lift({ id, at }) {
      if (down.has(id)) latest = Object.assign(down.get(id), { at });
      down.delete(id);
    },

    /** Makes the latest touch the first half of a double tap, and gives it back if it can be one. */
    guardLatest() {
      if (!latest || latest.isSecondHalf) return null;
      guarded = latest;
      // A screen that waits for a write can open while the second touch is already down.
      latest.isSecondHalf = latest.isRepeat;
      return guarded;
    },
  };
}
