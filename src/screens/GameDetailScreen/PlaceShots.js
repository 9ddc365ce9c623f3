import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  ActionButton,
  CagePicker,
  ChipsField,
  PlayBadge,
  Sheet,
  SheetButtons,
  useDoubleTapGuard,
} from '../../components';
import {
  describePlace,
  findEntry,
  formatTime,
  playLabel,
  runningScores,
  shotOf,
  timelineOf,
  unplacedShots,
} from '../../lacrosse';
import { placeShot, selectNames } from '../../redux';
import { strings } from '../../strings';

const WHICH_SHOTS = [
  { value: 'all', label: strings.placeShots.all },
  { value: 'goals', label: strings.placeShots.goalsOnly },
];

function PlaceShotsSheet({ game, onClose }) {
  const dispatch = useDispatch();
  const guardDoubleTap = useDoubleTapGuard();
  // The list is fixed as the sheet opens, so that Previous can return to a shot just placed.
  const [all] = useState(() => unplacedShots(timelineOf(game)));
  const lists = { all, goals: all.filter((each) => shotOf(each) === 'goal') };
  const [which, setWhich] = useState('all');
  const [index, setIndex] = useState(0);
  const shots = lists[which];
  // Another browser tab may have removed the shot meanwhile, and then placing it does nothing.
  const shot = findEntry(game, shots[index].id) ?? shots[index];
  const score = runningScores(game).get(shot.id);
  const facts = [
    playLabel(shot.type),
    describePlace(game, shot, useSelector(selectNames)),
    score ? strings.timeline.madeIt(score) : formatTime(shot.createdAt),
  ];

  const choose = (list) => {
    const firstUnplaced = lists[list].findIndex(({ id }) => !findEntry(game, id)?.placement);
    setWhich(list);
    setIndex(Math.max(firstUnplaced, 0));
  };
  const next = () => (index + 1 < shots.length ? setIndex(index + 1) : onClose());
  const place = (placement) => {
    // A double tap would place the next shot too. Skip has no guard, as it is tapped in quick runs.
    guardDoubleTap();
    dispatch(placeShot(game.id, shot.id, placement));
    next();
  };
  const footer = (
    <SheetButtons
      quiet={{
        label: strings.placement.previous,
        disabled: index === 0,
        onPress: () => setIndex(index - 1),
      }}
      confirm={{ mode: 'contained-tonal', label: strings.placement.skip, onPress: next }}
    />
  );
  return (
    <Sheet
      title={strings.placement.stepTitle(index + 1, shots.length)}
      subtitle={facts.join(' · ')}
      badge={<PlayBadge type={shot.type} />}
      step="placing"
      {...{ footer, onClose }}
    >
      {lists.goals.length > 0 && lists.goals.length < all.length && (
        <ChipsField
          hideLabel
          label={strings.placeShots.which}
          options={WHICH_SHOTS}
          value={which}
          onChange={choose}
        />
      )}
      <CagePicker value={shot.placement} onChange={place} />
    </Sheet>
  );
}

/** Steps through a game's unplaced shots, one tap each, without reopening it. */
export function PlaceShots({ game }) {
  const [isOpen, setOpen] = useState(false);
  const unplaced = unplacedShots(timelineOf(game)).length;
  return (
    <>
      {unplaced > 0 && (
        <ActionButton
          icon="grid"
          label={strings.placement.placeShots(unplaced)}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && <PlaceShotsSheet game={game} onClose={() => setOpen(false)} />}
    </>
  );
}
