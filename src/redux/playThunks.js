import {
  findPlay,
  isInPastPeriod,
  isShot,
  LIMITS,
  periodLabel,
  PLACEMENT_PROMPTS,
  playLabel,
  shotOf,
  withCorrectedPlay,
  withoutPlay,
  withPlayAtEndOf,
  withPlayBefore,
} from '../lacrosse';
import { putChange } from '../storage';
import { strings } from '../strings';
import { FRESH_SESSION, selectIsAtUndoLimit } from './liveSessionSlice';
import { inAnyStatus, liveStep, reversible } from './liveStep';
import { problemShown } from './messagesSlice';
import { selectGoalieName, selectPreferences } from './selectors';

// The steps that add, change and remove plays.

const REPEAT_MS = 500;

/** Null, and a message, when the game is full. */
function newPlay({ game, dispatch, newId }, type) {
  if (game.events.length >= LIMITS.eventsPerGame) {
    const body = strings.limits.eventsPerGame(LIMITS.eventsPerGame);
    dispatch(problemShown({ title: strings.live.gameFull, body }));
    return null;
  }
  return {
    id: newId(),
    gameId: game.id,
    goalieId: game.activeGoalieId,
    period: game.currentPeriod,
    createdAt: new Date().toISOString(),
    type,
  };
}

export const recordPlay = liveStep((context, type) => {
  const play = newPlay(context, type);
  if (!play) return null;
  const { game, session, state } = context;
  const at = performance.now();
  const isRepeat = session.lastTap?.type === type && at - session.lastTap.at <= REPEAT_MS;
  const repeats = isRepeat ? session.lastTap.repeats + 1 : 1;
  return {
    // A play simply goes last, which takes no timeline, unless the scorer has gone back a period.
    ...(isInPastPeriod(game)
      ? { next: withPlayAtEndOf(game, game.currentPeriod, play) }
      : { changes: [putChange('events', play)] }),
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

/** Who made a play and when, for the toast of a fix. */
const whoAndWhen = ({ game, state }, play) =>
  `${selectGoalieName(state, play.goalieId)} · ${periodLabel(play.period, game)}`;

/** `place` is `{ beforeId }`, another play's, or `{ period }` for the end of one. */
export const addMissedPlay = liveStep((context, { beforeId, period }, type) => {
  const { game } = context;
  if (beforeId && !findPlay(game, beforeId)) return null;
  const play = newPlay(context, type);
  if (!play) return null;
  const next = beforeId
    ? withPlayBefore(game, beforeId, play)
    : withPlayAtEndOf(game, period, play);
  const text = strings.live.toast.added(playLabel(type));
  const toast = { type, text, detail: whoAndWhen(context, findPlay(next, play.id)) };
  return reversible(context, { next, toast, undosInARow: 0 });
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
  return removal(context, game.events.at(-1), strings.live.toast.undone, { undosInARow });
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

/** Sets the `fields` of a play that were edited. */
export const correctPlay = liveStep((context, id, fields) => {
  const before = findPlay(context.game, id);
  if (!before || Object.keys(fields).length === 0) return null;
  const next = withCorrectedPlay(context.game, id, fields);
  const play = findPlay(next, id);
  const describe =
    play.type === before.type ? strings.live.toast.edited : strings.live.toast.corrected;
  const zone = fields.placement && strings.placement.zones[fields.placement];
  const detail = [zone, whoAndWhen(context, play)].filter(Boolean).join(' · ');
  const toast = { type: play.type, text: describe(playLabel(play.type)), detail };
  return reversible(context, { next, toast });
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
