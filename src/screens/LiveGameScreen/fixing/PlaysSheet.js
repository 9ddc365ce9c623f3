import { useCallback, useState } from 'react';
import { Caption, GoalieChangeEditor, Sheet, Timeline } from '../../../components';
import { addMissedPlay } from '../../../redux';
import { findPlay } from '../../../lacrosse';
import { strings } from '../../../strings';
import { useColors } from '../../../theme';
import { useLiveAction, useLiveGame } from '../liveGame';
import { PlayEditor } from './PlayEditor';
import { playTiles, Tiles } from './Tiles';

function AddPlaySheet({ place, onDone, onClose }) {
  const act = useLiveAction();
  const add = (type) => {
    onDone();
    act(addMissedPlay, place, type);
  };
  return (
    <Sheet title={strings.editor.addTitle} onClose={onClose}>
      <Tiles label={strings.editor.play} tiles={playTiles(useColors(), add)} />
    </Sheet>
  );
}

/** The whole game, newest first. A fix closes it, so the buttons are back for the next play. */
export function PlaysSheet({ onClose }) {
  const game = useLiveGame((whole) => whole);
  // One of `playId`, `changeNumber` and the `place` for a missed play.
  const [open, setOpen] = useState({});
  const editPlay = useCallback(({ id }) => setOpen({ playId: id }), []);
  const addTo = useCallback((period) => setOpen({ place: { period } }), []);
  const exits = { onDone: onClose, onClose: () => setOpen({}) };

  const play = findPlay(game, open.playId);
  if (play) {
    const addBefore = () => setOpen({ place: { beforeId: play.id } });
    return <PlayEditor game={game} play={play} onAddBefore={addBefore} {...exits} />;
  }
  if (open.place) return <AddPlaySheet place={open.place} {...exits} />;
  if (game.goalieChanges?.[open.changeNumber]) {
    return <GoalieChangeEditor game={game} number={open.changeNumber} {...exits} />;
  }
  const list = (
    <Timeline
      newestFirst
      game={game}
      onPressPlay={editPlay}
      onPressChange={(changeNumber) => setOpen({ changeNumber })}
      onAddTo={addTo}
      ListHeaderComponent={<Caption>{strings.editor.listHint}</Caption>}
    />
  );
  return <Sheet title={strings.live.allPlays} onClose={onClose} list={list} />;
}
