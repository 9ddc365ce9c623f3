import { isGoaliePlay, shotOf } from '../stats/eventTypes';
import { isPlay } from './timeline';

const SECOND_THOUGHT_MS = 10_000;
const DOUBLE_TAP_MS = 1000;

const msBetween = (earlier, later) => Date.parse(later.createdAt) - Date.parse(earlier.createdAt);

/**
 * Whether two taps in a row look like one play. A face-off follows every goal, so two in ten seconds
 * are rare. A rebound makes two saves common, so those count only if the second is of another kind.
 */
function lookLikeOne(earlier, later) {
  const ms = msBetween(earlier, later);
  if (!isPlay(earlier) || ms < 0) return false;
  const shot = shotOf(earlier) === shotOf(later) && shotOf(later);
  const isSameButton = earlier.type === later.type;
  if (shot === 'goal' || (shot === 'save' && !isSameButton)) return ms <= SECOND_THOUGHT_MS;
  return isSameButton && ms <= DOUBLE_TAP_MS;
}

/** What a scorer calls a play: a 'goal', a 'save' or just a 'play'. */
export const kindOfPlay = (play) => shotOf(play) ?? (isGoaliePlay(play) ? 'play' : 'goal');

/**
 * The `taps` in a row, ending with the new `play`, that may all be one play, and the `seconds` that
 * they took. It is null if `play` does not look like the last entry of the `timeline`.
 */
export function repeatsEndingWith(timeline, play) {
  const taps = [play];
  const joinsRun = (entry) =>
    lookLikeOne(entry, taps[0]) && msBetween(entry, play) <= SECOND_THOUGHT_MS;
  while (joinsRun(timeline.at(-taps.length))) taps.unshift(timeline.at(-taps.length));
  if (taps.length === 1) return null;
  return { taps, seconds: Math.max(1, Math.round(msBetween(taps[0], play) / 1000)) };
}
