import {
  findPlay,
  periodLabel,
  playLabel,
  withCorrectedPlay,
  withPlayAtEndOf,
  withPlayBefore,
} from '../lacrosse';
import { strings } from '../strings';
import { liveStep } from './liveStep';
import { newPlay } from './newPlay';
import { selectGoalieName } from './selectors';
import { reversible } from './waysBack';

// The steps that fix an earlier part of the game.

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
