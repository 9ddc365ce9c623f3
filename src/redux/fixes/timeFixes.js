import { dequal } from 'dequal/lite';
import {
  nearestBreaks,
  playsReassigned,
  refusalOfEnding,
  refusalOfLineTime,
  stintFrom,
  withEntryFields,
  withLineAtBreak,
} from '../../lacrosse';
import { strings } from '../../strings';
import { GOALIE_ICON, timeOfLine } from '../lineToasts';
import { inAnyStatus, liveStep } from '../liveStep';
import { selectGoalieName } from '../selectors';
import { entryFix } from './entryFix';

// Times are often copied from the official sheet later, so these work on a final game too.

function timeFix({ game, state }, line, next) {
  const moved = playsReassigned(game, next).length;
  const facts = [moved > 0 && strings.fixes.moved(moved), timeOfLine(next, line.id).when];
  const text = strings.timeline.wentIn(selectGoalieName(state, line.goalieId));
  return {
    next,
    toast: { icon: GOALIE_ICON, text, detail: facts.filter(Boolean).join(' · ') },
    backLabel: strings.fixes.changeBack,
  };
}

/** With no `clock`, the line loses its time. */
export const timeGoalieLine = entryFix((context, line, clock) => {
  const { game } = context;
  if (clock === line.clock || !stintFrom(game, line.id) || refusalOfLineTime(game, line.id, clock))
    return null;
  return timeFix(context, line, withEntryFields(game, line.id, { clock }));
}, inAnyStatus);

export const moveGoalieLineToBreak = entryFix(
  (context, line, period) =>
    nearestBreaks(context.game, line.id).includes(period) &&
    timeFix(context, line, withLineAtBreak(context.game, line.id, period)),
  inAnyStatus,
);

/** `ending` is `{ period, clock }`. With no clock the end has no time, and with no ending it is the usual one. */
export const timeEnding = liveStep(({ game }, ending) => {
  if (dequal(ending, game.ending) || refusalOfEnding(game, ending)) return null;
  return { next: { ...game, ending } };
}, inAnyStatus);
