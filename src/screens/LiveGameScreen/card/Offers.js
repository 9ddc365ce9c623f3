import { memo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { remedyFor } from '../../../components';
import { eventsOf, kindOfPlay, playLabel } from '../../../lacrosse';
import {
  keepLastTap,
  latestShotOf,
  selectGoalieName,
  selectSession,
  selectWriteFailure,
  stepBack,
  swapAtBreak,
  toggleCage,
} from '../../../redux';
import { strings } from '../../../strings';
import { AddTimeSheet } from '../fixing/AddTimeSheet';
import { useLiveAction, useLiveGame } from '../liveGame';
import { OfferButton } from './OfferButton';

// An offer hears of the step that ends it before it is removed, so each selector allows for that.

const useSession = (pick) =>
  useLiveGame((game, state) => pick(selectSession(state, game.id), state));

function Remedy(slot) {
  const dispatch = useDispatch();
  const isDamaged = useLiveGame((game, state) => selectWriteFailure(state)?.isDamaged);
  const { label, thunk } = remedyFor({ isDamaged });
  return <OfferButton {...slot} label={label} onPress={() => dispatch(thunk())} />;
}

function SamePlay(slot) {
  const act = useLiveAction();
  const label = useLiveGame((game) => strings.live.same[kindOfPlay(eventsOf(game).at(-1) ?? {})]);
  return <OfferButton {...slot} icon="call-merge" label={label} onPress={() => act(keepLastTap)} />;
}

function PutIn(slot) {
  const act = useLiveAction();
  const name = useSession(({ swapId }, state) => swapId && selectGoalieName(state, swapId));
  return (
    <OfferButton
      {...slot}
      label={strings.live.putIn}
      object={name}
      onPress={() => act(swapAtBreak)}
    />
  );
}

function AddTime(slot) {
  const [isOpen, setOpen] = useState(false);
  const lineId = useSession(({ untimedId }) => untimedId);
  return (
    <>
      <OfferButton {...slot} label={strings.times.add} onPress={() => setOpen(true)} />
      {isOpen && <AddTimeSheet lineId={lineId} onClose={() => setOpen(false)} />}
    </>
  );
}

function WayBack(slot) {
  const act = useLiveAction();
  const waysBack = useSession((session) => session.waysBack);
  const { label, removedType } = waysBack.at(-1) ?? {};
  const words = removedType
    ? { icon: 'redo-variant', label: strings.live.putBack, object: playLabel(removedType) }
    : { label };
  return (
    <OfferButton {...slot} {...words} repeats={waysBack.length > 1} onPress={() => act(stepBack)} />
  );
}

function Where(slot) {
  const act = useLiveAction();
  const type = useLiveGame((game) => latestShotOf(game)?.type);
  return (
    <OfferButton
      {...slot}
      icon="grid"
      label={strings.placement.where}
      about={type && playLabel(type)}
      onPress={() => act(toggleCage, true)}
    />
  );
}

const OFFERS = {
  remedy: Remedy,
  same: SamePlay,
  putIn: PutIn,
  addTime: AddTime,
  back: WayBack,
  where: Where,
};

/** The names of what the last step offers, from left to right. No step offers more than two. */
export function offersOf(game, state) {
  const failure = selectWriteFailure(state);
  if (failure && !failure.isRetrying) return ['remedy'];
  const session = selectSession(state, game.id);
  return [
    session.repeatIds && 'same',
    session.swapId && 'putIn',
    session.untimedId && 'addTime',
    session.waysBack.length > 0 && 'back',
    session.offersWhere && !session.isCageOpen && latestShotOf(game) && 'where',
  ].filter(Boolean);
}

export const Offers = memo(function Offers({ names }) {
  return names.map((name) => {
    const Offer = OFFERS[name];
    return <Offer key={name} isAlone={names.length === 1} />;
  });
});
