import {
  activeGoalieOf,
  currentPeriodOf,
  describePlace,
  eventsOf,
  findEntry,
  isShot,
  kindOfPlay,
  PLACEMENT_PROMPTS,
  playLabel,
  repeatsEndingWith,
  shotOf,
  withCorrectedPlay,
  withoutPlay,
} from '../lacrosse';
import { putChange } from '../storage';
import { strings } from '../strings';
import { FRESH_SESSION, selectIsAtUndoLimit } from './liveSessionSlice';
import { inAnyStatus, liveStep } from './liveStep';
import { newPlay } from './newPlay';
import { selectNames, selectPreferences } from './selectors';
import { reversible } from './waysBack';

// The steps that record, place and remove plays.

/** The goalie and period that a play of this `type` would get now, in words. */
const describePresent = (state, game, type) =>
  describePlace(
    game,
    { type, goalieId: activeGoalieOf(game), period: currentPeriodOf(game) },
    selectNames(state),
  );

export const latestShotOf = (game) => game.timeline.findLast(isShot);

function repeatWords({ taps, seconds }) {
  const play = taps.at(-1);
  const label = playLabel(play.type);
  const isOneButton = taps.every(({ type }) => type === play.type);
  return {
    text: isOneButton ? strings.live.toast.repeated(label, taps.length) : label,
    detail: strings.live.toast.inARow(taps.length, kindOfPlay(play), seconds),
  };
}

export const recordPlay = liveStep((context, type) => {
  const play = newPlay(context, type);
  if (!play) return null;
  const { game, state } = context;
  const repeats = repeatsEndingWith(game.timeline, play);
  const shotsToAskAbout = PLACEMENT_PROMPTS[selectPreferences(state).placementPrompt];
  return {
    changes: [putChange('events', play)],
    toast: repeats
      ? { type, ...repeatWords(repeats), stays: true }
      : { type, text: playLabel(type), caption: describePresent(state, game, type) },
    session: {
      ...FRESH_SESSION,
      repeatIds: repeats && repeats.taps.map(({ id }) => id),
      isCageOpen: shotsToAskAbout.includes(shotOf(play)),
    },
  };
});

/** Says that a run of taps was one play. The last tap stays, with the latest placement of any. */
export const keepLastTap = liveStep((context) => {
  const { game, session } = context;
  if (!session.repeatIds) return null;
  const taps = session.repeatIds.map((id) => findEntry(game, id));
  const kept = taps.at(-1);
  const placement = taps.findLast((tap) => tap.placement)?.placement;
  const without = taps.slice(0, -1).reduce((rest, { id }) => withoutPlay(rest, id), game);
  return reversible(context, {
    next: placement ? withCorrectedPlay(without, kept.id, { placement }) : without,
    toast: {
      type: kept.type,
      text: playLabel(kept.type),
      detail: strings.live.toast.countedOnce(kindOfPlay(kept)),
    },
    backLabel: strings.live.countAll(taps.length),
    offersWhere: true,
    isCageOpen: session.isCageOpen && !placement,
  });
});

const removal = (context, play, describe, more) =>
  play &&
  reversible(context, {
    next: withoutPlay(context.game, play.id),
    toast: { icon: 'undo-variant', text: describe(playLabel(play.type)) },
    removedType: play.type,
    ...more,
  });

export const undoPlay = liveStep((context) => {
  const { game, session, state } = context;
  if (selectIsAtUndoLimit(state, game.id)) return null;
  const undosInARow = session.undosInARow + 1;
  return removal(context, eventsOf(game).at(-1), strings.live.toast.undone, { undosInARow });
});

export const deletePlay = liveStep((context, id) =>
  removal(context, findEntry(context.game, id), strings.live.toast.deleted),
);

/** Takes the way back that the last step offered. */
export const stepBack = liveStep(({ session, state }) => {
  const way = session.waysBack.at(-1);
  if (!way) return null;
  const { game, undosInARow, removedType } = way;
  const waysBack = session.waysBack.slice(0, -1);
  const toast = removedType
    ? { type: removedType, text: strings.live.toast.putBack(playLabel(removedType)) }
    : {
        icon: 'undo-variant',
        text: strings.live.toast.takenBack,
        detail: describePresent(state, game),
      };
  const hasMore = waysBack.length > 0;
  return {
    next: game,
    toast: { ...toast, stays: hasMore },
    session: { ...FRESH_SESSION, undosInARow, waysBack, offersWhere: !hasMore },
  };
});

const placing = ({ game, session }, shot, placement) =>
  shot && {
    next: withCorrectedPlay(game, shot.id, { placement }),
    toast: {
      type: shot.type,
      text: playLabel(shot.type),
      detail: strings.placement.zones[placement] ?? strings.placement.clear,
    },
    session: { ...FRESH_SESSION, undosInARow: session.undosInARow, repeatIds: session.repeatIds },
  };

/** A placement changes no stat, so it can also be given in a final game. */
export const placeShot = liveStep(
  (context, id, placement) => placing(context, findEntry(context.game, id), placement),
  inAnyStatus,
);

export const placeLatestShot = liveStep((context, placement) =>
  placing(context, latestShotOf(context.game), placement),
);
