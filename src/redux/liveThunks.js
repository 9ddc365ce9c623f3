import {
  afterPeriodChange,
  afterSwitch,
  LIMITS,
  periodLabel,
  PERIODS,
  playLabel,
} from '../lacrosse';
import { gamePatch } from './gameThunks';
import { patchChange, putChange, removeChange } from '../storage';
import { strings } from '../strings';
import { problemShown } from './messagesSlice';
import { queueStep } from './saving';
import { selectGame, selectGoalieName } from './selectors';
import { selectIsAtUndoLimit, selectSideline } from './sidelineReducer';

const BOUNCE_MS = 500;

const patch = (game, fields) => patchChange('games', game.id, fields);

/**
 * Makes a thunk from a function that describes one live step, or gives nothing to do nothing.
 * The step is worked out from the state at the instant of the tap, so taps and undos cannot race.
 * The thunk returns a promise of the write, or undefined if there was no step.
 */
const liveStep =
  (describe, requiredStatus = 'in_progress') =>
  (gameId, ...args) =>
  (dispatch, getState, { newId }) => {
    const state = getState();
    const game = selectGame(state, gameId);
    if (game?.status !== requiredStatus) return undefined;
    const sideline = selectSideline(state, gameId);
    const step = describe({ game, sideline, state, dispatch, newId }, ...args);
    if (!step) return undefined;
    return dispatch(queueStep({ ...step, gameId, changes: [...step.changes, gamePatch(game)] }));
  };

export const recordPlay = liveStep(({ game, sideline: { lastTap }, dispatch, newId }, type) => {
  if (game.events.length >= LIMITS.eventsPerGame) {
    const body = strings.limits.eventsPerGame(LIMITS.eventsPerGame);
    dispatch(problemShown({ title: strings.live.gameFull, body }));
    return null;
  }
  const event = {
    id: newId(),
    gameId: game.id,
    goalieId: game.activeGoalieId,
    period: game.currentPeriod,
    createdAt: new Date().toISOString(),
    type,
  };
  const at = performance.now();
  const repeats = lastTap?.type === type && at - lastTap.at <= BOUNCE_MS ? lastTap.repeats + 1 : 1;
  return {
    changes: [putChange('events', event)],
    step: { kind: 'tap', tap: { type, at, repeats } },
    toast: { text: strings.live.toast.recorded(playLabel(type), repeats) },
  };
});

function removal(game, position, { byUndo }) {
  const event = game.events[position];
  return (
    event && {
      changes: [removeChange('events', event)],
      step: { kind: 'remove', play: { event, position, byUndo } },
      toast: {
        text: (byUndo ? strings.live.toast.undone : strings.live.toast.deleted)(
          playLabel(event.type),
        ),
        offersPutBack: true,
      },
    }
  );
}

export const undoPlay = liveStep(
  ({ game, state }) =>
    !selectIsAtUndoLimit(state, game.id) && removal(game, game.events.length - 1, { byUndo: true }),
);

export const deletePlay = liveStep(({ game }, eventId) =>
  removal(
    game,
    game.events.findIndex((event) => event.id === eventId),
    { byUndo: false },
  ),
);

export const putPlayBack = liveStep(({ game, sideline: { removed } }) => {
  if (removed.length === 0) return null;
  const { event, position } = removed.at(-1);
  // The goalie may have been taken off the game while the play was out.
  const rejoin = game.goalieIds.includes(event.goalieId)
    ? []
    : [patch(game, { goalieIds: [...game.goalieIds, event.goalieId] })];
  return {
    changes: [...rejoin, putChange('events', event, position)],
    step: { kind: 'putBack' },
    toast: {
      text: strings.live.toast.putBack(playLabel(event.type)),
      offersPutBack: removed.length > 1,
    },
  };
});

export const correctPlay = liveStep(({ game }, eventId, { type, goalieId, period }) => {
  const event = game.events.find((candidate) => candidate.id === eventId);
  if (!event) return null;
  const corrected = { ...event, type, goalieId, period };
  return {
    changes: [putChange('events', corrected)],
    toast: { text: strings.live.toast.corrected(playLabel(type)) },
  };
});

export const switchGoalie = liveStep(
  ({ game, state }, goalieId) =>
    goalieId !== game.activeGoalieId && {
      changes: [patch(game, afterSwitch(game, goalieId))],
      toast: { text: strings.live.toast.switched(selectGoalieName(state, goalieId)) },
    },
);

/** `by` is 1 or -1. */
export const movePeriod = liveStep(({ game }, by) => {
  const period = game.currentPeriod + by;
  return (
    PERIODS.includes(period) && {
      changes: [patch(game, afterPeriodChange(game, period))],
      toast: { text: strings.live.toast.period(periodLabel(period)) },
    }
  );
});

export const endGame = liveStep(({ game }) => ({ changes: [patch(game, { status: 'final' })] }));

export const reopenGame = liveStep(
  ({ game }) => ({ changes: [patch(game, { status: 'in_progress' })] }),
  'final',
);
