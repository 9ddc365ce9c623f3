import { findEntry } from '../../lacrosse';
import { strings } from '../../strings';
import { liveStep } from '../liveStep';
import { reversible } from '../waysBack';

/**
 * Makes a thunk `(gameId, entryId, ...args)` for a fix that the toast can take back. `describe` gets
 * the timeline's entry, and is not called if another browser tab has removed that meanwhile.
 */
export const entryFix = (describe, isAllowed) =>
  liveStep((context, id, ...args) => {
    const entry = findEntry(context.game, id);
    const fix = entry && describe(context, entry, ...args);
    return fix && reversible(context, { backLabel: strings.fixes.moveBack, ...fix });
  }, isAllowed);
