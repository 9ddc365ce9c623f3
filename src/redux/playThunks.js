import {
  eventsOf,
  findPlay,
  isShot,
  PLACEMENT_PROMPTS,
  playLabel,
  shotOf,
  withCorrectedPlay,
  withoutPlay,
} from '../lacrosse';
import { putChange } from '../storage';
import { strings } from '../strings';
import { FRESH_SESSION, selectIsAtUndoLimit } from './liveSessionSlice';
import { inAnyStatus, liveStep } from './liveStep';
import { newPlay } from './newPlay';
import { selectPreferences } from './selectors';
import { reversible } from './waysBack';

// The steps that add, change and remove plays.

const REPEAT_MS = 500;

export const recordPlay = liveStep((context, type) => {
  const play = newPlay(context, type);
  if (!play) return null;
  const { session, state } = context;
  const at = performance.now();
  const isRepeat = session.lastTap?.type === type && at - session.lastTap.at <= REPEAT_MS;
  const repeats = isRepeat ? session.lastTap.repeats + 1 : 1;
  return {
    changes: [putChange('events', play)],
    toast: { type, text: strings.live.toast.recorded(playLabel(type), repeats) },
    session: {
      ...FRESH_SESSION,
      lastTap: { type, at, repeats },
      shotId: isShot(play) ? play.id : null,
      isCageOpen: PLACEMENT_PROMPTS[selectPreferences(state).placementPrompt].includes(
        shotOf(play),
      ),
    },
  };
});

const removal = (context, play, describe, more) =>
  play &&
  reversible(context, {
    next: withoutPlay(context.game, play.id),
    toast: {
      icon: 'undo-variant',
      text: describe(playLabel(play.type)),
      restored: { type: play.type, text: strings.live.toast.putBack(playLabel(play.type)) },
    },
    isRemoval: true,
    ...more,
  });

export const undoPlay = liveStep((context) => {
  const { game, session, state } = context;
  if (selectIsAtUndoLimit(state, game.id)) return null;
  const undosInARow = session.undosInARow + 1;
  return removal(context, eventsOf(game).at(-1), strings.live.toast.undone, { undosInARow });
});

export const deletePlay = liveStep((context, id) =>
  removal(context, findPlay(context.game, id), strings.live.toast.deleted),
);

/** Put back after a removal, and Take back after any other step that offers it. */
export const stepBack = liveStep(({ session }) => {
  const way = session.waysBack.at(-1);
  if (!way) return null;
  const waysBack = session.waysBack.slice(0, -1);
  const takenBack = {
    icon: 'undo-variant',
    text: strings.live.toast.takenBack,
    detail: way.toast.text,
  };
  return {
    next: way.game,
    toast: { ...(way.toast.restored ?? takenBack), stays: waysBack.length > 0 },
    session: { ...FRESH_SESSION, undosInARow: way.undosInARow, waysBack },
  };
});

/** A placement is no play and no fix, so it also works on a final game, and Where? stays. */
export const placeShot = liveStep(({ game, session }, id, placement) => {
  const shot = findPlay(game, id);
  return (
    shot && {
      next: withCorrectedPlay(game, id, { placement }),
      toast: {
        type: shot.type,
        text: playLabel(shot.type),
        detail: strings.placement.zones[placement],
      },
      session: { ...session, waysBack: [], isCageOpen: false },
    }
  );
}, inAnyStatus);
