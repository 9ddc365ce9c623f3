import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  ActionButton,
  CagePicker,
  Caption,
  PlayBadge,
  Row,
  Sheet,
  SheetButtons,
} from '../../components';
import { eventsOf, findPlay, formatTime, periodLabel, unplacedShots } from '../../lacrosse';
import { placeShot, selectGoalieName } from '../../redux';
import { strings } from '../../strings';

/** The title changes with each shot, so a double tap does not place the next one too. */
function PlaceShotsSheet({ game, onClose }) {
  const dispatch = useDispatch();
  const [ids] = useState(() => unplacedShots(eventsOf(game)).map(({ id }) => id));
  const [index, setIndex] = useState(0);
  const shot = findPlay(game, ids[index]);
  const goalie = useSelector((state) => selectGoalieName(state, shot?.goalieId));
  const next = () => (index + 1 < ids.length ? setIndex(index + 1) : onClose());
  const place = (placement) => {
    dispatch(placeShot(game.id, ids[index], placement));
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
    <Sheet title={strings.placement.stepTitle(index + 1, ids.length)} {...{ footer, onClose }}>
      {shot && (
        <>
          <Row>
            <PlayBadge labeled type={shot.type} />
          </Row>
          <Caption>
            {[periodLabel(shot.period, game), goalie, formatTime(shot.createdAt)].join(' · ')}
          </Caption>
          <CagePicker value={shot.placement} onChange={place} />
        </>
      )}
    </Sheet>
  );
}

/** Steps through a game's unplaced shots, one tap each, without reopening it. */
export function PlaceShots({ game }) {
  const [isOpen, setOpen] = useState(false);
  const unplaced = unplacedShots(eventsOf(game)).length;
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
