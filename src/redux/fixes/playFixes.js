import {
  describePlace,
  findEntry,
  indexOfPlace,
  playLabel,
  withCorrectedPlay,
  withMissedPlay,
  withPlayMovedTo,
} from '../../lacrosse';
import { strings } from '../../strings';
import { liveStep } from '../liveStep';
import { newPlay } from '../newPlay';
import { selectNames } from '../selectors';
import { reversible } from '../waysBack';
import { entryFix } from './entryFix';

/** The toast names the play's goalie and period, since its place in the timeline decides both. */
function toastFor({ state }, next, id, describe) {
  const play = findEntry(next, id);
  return {
    type: play.type,
    text: describe(playLabel(play.type)),
    detail: describePlace(next, play, selectNames(state)),
  };
}

/** `place` is `{ beforeId }`, another play's, or `{ period }` for the end of one. */
export const addMissedPlay = liveStep((context, place, type) => {
  const { game } = context;
  const play = indexOfPlace(game, place) >= 0 && newPlay(context, type);
  if (!play) return null;
  const next = withMissedPlay(game, place, play);
  const toast = toastFor(context, next, play.id, strings.fixes.added);
  return reversible(context, { next, toast, backLabel: strings.fixes.removeIt, undosInARow: 0 });
});

export const correctPlay = entryFix((context, play, { type }) => {
  if (type === play.type) return null;
  const next = withCorrectedPlay(context.game, play.id, { type });
  return {
    next,
    toast: toastFor(context, next, play.id, strings.fixes.changedTo),
    backLabel: strings.fixes.changeBack,
  };
});

export const movePlayToPeriod = entryFix((context, play, period) => {
  const next = withPlayMovedTo(context.game, play.id, period);
  return { next, toast: toastFor(context, next, play.id, strings.fixes.movedPlay) };
});
