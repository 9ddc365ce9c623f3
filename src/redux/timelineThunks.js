import {
  findPlay,
  formatClock,
  formatStatLine,
  inPeriod,
  isFinal,
  isInPastPeriod,
  periodAfter,
  periodLabel,
  playedIn,
  statsOf,
  STATUS,
  withChangeBefore,
  withCorrectedChange,
  withoutChange,
  withPeriodBefore,
  withSwitch,
} from '../lacrosse';
import { strings } from '../strings';
import { inAnyStatus, liveStep } from './liveStep';
import { selectGoalieName } from './selectors';
import { reversible } from './waysBack';

// The steps that change the goalie, the period and the game's status.

const GOALIE_ICON = 'account-switch';
const PERIOD_ICON = 'timer-outline';

/** How many plays have another `field` in `next`. */
const movedPlays = (game, next, field) =>
  strings.live.toast.moved(
    game.events.filter((event, index) => event[field] !== next.events[index][field]).length,
  );

const goalieFix = (context, next, text) =>
  reversible(context, {
    next,
    toast: { icon: GOALIE_ICON, text, detail: movedPlays(context.game, next, 'goalieId') },
  });

function putIn(context, goalieId, atBreak) {
  const { game, state } = context;
  if (!goalieId || goalieId === game.activeGoalieId) return null;
  const text = strings.live.toast.switched(selectGoalieName(state, goalieId));
  const next = withSwitch(game, goalieId, atBreak);
  return reversible(context, { next, toast: { icon: GOALIE_ICON, text } });
}

export const switchGoalie = liveStep((context, goalieId) => putIn(context, goalieId));

/** Takes up the swap that a break offers. */
export const swapAtBreak = liveStep((context) => putIn(context, context.session.swapId, true));

/** The first goalie who has not played yet, or else any other. */
function relieverFor(game) {
  const others = game.goalieIds.filter((id) => id !== game.activeGoalieId);
  return others.find((id) => !playedIn(game, id)) ?? others[0] ?? null;
}

/** `by` is 1 or -1. */
export const movePeriod = liveStep((context, by) => {
  const { game, state } = context;
  const period = periodAfter(game, game.currentPeriod, by);
  if (!period) return null;
  const next = inPeriod(game, period);
  const toast = { icon: PERIOD_ICON, text: strings.live.toast.period(periodLabel(period, game)) };
  if (next.activeGoalieId !== game.activeGoalieId) {
    toast.detail = strings.live.toast.inGoal(selectGoalieName(state, next.activeGoalieId));
  }
  if (by < 0 || isInPastPeriod(game)) return reversible(context, { next, toast });

  const ended = statsOf(game.events.filter((event) => event.period === game.currentPeriod));
  toast.detail = `${periodLabel(game.currentPeriod, game)}: ${formatStatLine(ended)}`;
  return reversible(context, { next, toast, swapId: relieverFor(next) });
});

export const putGoalieInBefore = liveStep((context, playId, goalieId) => {
  const { game, state } = context;
  const text = strings.live.toast.wentIn(selectGoalieName(state, goalieId));
  return (
    findPlay(game, playId) && goalieFix(context, withChangeBefore(game, playId, goalieId), text)
  );
});

export const beginPeriodBefore = liveStep((context, playId, period) => {
  const { game } = context;
  if (!findPlay(game, playId)) return null;
  const next = withPeriodBefore(game, playId, period);
  const text = strings.live.toast.periodMoved(periodLabel(period, game));
  const toast = { icon: PERIOD_ICON, text, detail: movedPlays(game, next, 'period') };
  return reversible(context, { next, toast });
});

/** `number` counts the game's changes from 0, the starter. The clock can be entered after the game. */
export const correctGoalieChange = liveStep((context, number, { goalieId, clock }) => {
  const { game, state } = context;
  const before = game.goalieChanges?.[number];
  if (!before || (goalieId === before.goalieId && clock === before.clock)) return null;
  const next = withCorrectedChange(game, number, { goalieId, clock });
  const text = strings.timeline.change(selectGoalieName(state, goalieId), number === 0);
  if (goalieId !== before.goalieId) return goalieFix(context, next, text);
  const detail = clock === undefined ? strings.live.toast.noClock : formatClock(clock);
  return reversible(context, { next, toast: { icon: GOALIE_ICON, text, detail } });
}, inAnyStatus);

export const removeGoalieChange = liveStep(
  (context, number) =>
    number > 0 &&
    context.game.goalieChanges?.[number] &&
    goalieFix(context, withoutChange(context.game, number), strings.live.toast.changeRemoved),
);

export const endGame = liveStep(({ game }) => ({ next: { ...game, status: STATUS.final } }));

export const reopenGame = liveStep(
  ({ game }) => ({ next: { ...game, status: STATUS.inProgress } }),
  isFinal,
);

export const nextPeriod = (gameId) => movePeriod(gameId, 1);
