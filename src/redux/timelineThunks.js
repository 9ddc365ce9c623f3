import { dequal } from 'dequal/lite';
import {
  activeGoalieOf,
  currentPeriodOf,
  eventsOf,
  fieldsForScore,
  formatStatLine,
  isFinal,
  OVERTIME,
  periodLabel,
  relieverFor,
  statsOf,
  STATUS,
  withNextPeriod,
  withoutBlanks,
  withSwitch,
} from '../lacrosse';
import { strings } from '../strings';
import { GOALIE_ICON, PERIOD_ICON, timeOfLine } from './lineToasts';
import { inAnyStatus, liveStep } from './liveStep';
import { selectGoalieName } from './selectors';
import { reversible } from './waysBack';

// The steps that move a game on: a goalie goes in, a period begins, and the game ends.

function putIn(context, goalieId) {
  const { game, state } = context;
  if (!goalieId || goalieId === activeGoalieOf(game)) return null;
  const next = withSwitch(game, goalieId);
  const { when, untimedId } = timeOfLine(next, next.timeline.at(-1).id);
  const text = strings.fixes.nowInGoal(selectGoalieName(state, goalieId));
  return reversible(context, {
    next,
    toast: { icon: GOALIE_ICON, text, detail: when },
    backLabel: strings.fixes.backTo(selectGoalieName(state, activeGoalieOf(game))),
    untimedId,
  });
}

export const switchGoalie = liveStep(putIn);

/** Takes up the swap that a break offers. */
export const swapAtBreak = liveStep((context) => putIn(context, context.session.swapId));

export const nextPeriod = liveStep((context) => {
  const { game } = context;
  const ended = currentPeriodOf(game);
  if (ended === OVERTIME) return null;
  const next = withNextPeriod(game);
  const stats = statsOf(eventsOf(game).filter(({ period }) => period === ended));
  return reversible(context, {
    next,
    toast: {
      icon: PERIOD_ICON,
      text: strings.fixes.nowIn(periodLabel(currentPeriodOf(next), game)),
      detail: `${periodLabel(ended, game)}: ${formatStatLine(stats)}`,
    },
    backLabel: strings.fixes.backTo(periodLabel(ended, game)),
    swapId: relieverFor(next),
  });
});

/** `score` is `{ team, opponent, isConfirmed }`, as the scorer read it off the scoreboard. */
const withScore = (game, score) =>
  withoutBlanks({ ...game, ...(score && fieldsForScore(game, score)) });

export const setScore = liveStep(({ game }, score) => {
  const next = withScore(game, score);
  return dequal(next, game) ? null : { next };
}, inAnyStatus);

// Reopening and ending record nothing new. If they counted as changes, a copy that was only looked
// into, or a stale one that was only tidied away, would beat a fuller one in an import.

export const reopenGame = liveStep(
  ({ game }) => ({ next: { ...game, status: STATUS.inProgress }, keepsLastChange: true }),
  isFinal,
);

export const endGame = liveStep(({ game }, score) => {
  const scored = withScore(game, score);
  return { next: { ...scored, status: STATUS.final }, keepsLastChange: dequal(scored, game) };
});
