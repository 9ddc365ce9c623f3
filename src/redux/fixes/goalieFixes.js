import {
  indexOfEntry,
  playsReassigned,
  withEntryFields,
  withGoalieFor,
  withGoalieFrom,
  withGoaliesReplaced,
  withoutEntry,
} from '../../lacrosse';
import { strings } from '../../strings';
import { GOALIE_ICON, timeOfLine } from '../lineToasts';
import { inAnyStatus } from '../liveStep';
import { selectGoalieName } from '../selectors';
import { entryFix } from './entryFix';

/** The toast counts the plays that changed goalie, and says when the line `lineId` now is. */
function goalieFix({ game }, next, text, lineId) {
  const { when, untimedId } = timeOfLine(next, lineId);
  const moved = strings.fixes.moved(playsReassigned(game, next).length);
  return {
    next,
    toast: { icon: GOALIE_ICON, text, detail: [moved, when].filter(Boolean).join(' · ') },
    untimedId,
  };
}

export const putGoalieInFrom = entryFix((context, play, goalieId) => {
  const next = withGoalieFrom(context.game, play.id, goalieId);
  const line = next.timeline[indexOfEntry(next, play.id) - 1];
  return goalieFix(
    context,
    next,
    strings.timeline.wentIn(selectGoalieName(context.state, goalieId)),
    line.id,
  );
});

export const givePlayTo = entryFix((context, play, goalieId) => {
  const next = withGoalieFor(context.game, play.id, goalieId);
  return goalieFix(context, next, strings.fixes.givenTo(selectGoalieName(context.state, goalieId)));
});

export const correctGoalieLine = entryFix((context, line, goalieId) => {
  const { game, state } = context;
  const describe =
    indexOfEntry(game, line.id) === 0 ? strings.timeline.started : strings.timeline.wentIn;
  return goalieFix(
    context,
    withEntryFields(game, line.id, { goalieId }),
    describe(selectGoalieName(state, goalieId)),
  );
});

/** Exchanges this line's goalie and `otherId` through the whole game. Every line keeps its time. */
export const swapGoalies = entryFix((context, { goalieId }, otherId) => {
  const next = withGoaliesReplaced(context.game, { [goalieId]: otherId, [otherId]: goalieId });
  return { ...goalieFix(context, next, strings.fixes.swapped), backLabel: strings.fixes.swapBack };
});

/** The starter's line always stays. */
export const removeGoalieLine = entryFix(
  (context, line) =>
    indexOfEntry(context.game, line.id) > 0 && {
      ...goalieFix(context, withoutEntry(context.game, line.id), strings.fixes.changeRemoved),
      backLabel: strings.fixes.putItBack,
    },
  inAnyStatus,
);
