import { useState } from 'react';
import { Caption, Sheet, Timeline } from '../../../components';
import { findEntry, formatStatLine, gameStats, isPlay, stintFrom } from '../../../lacrosse';
import { strings } from '../../../strings';
import { useLiveGame } from '../liveGame';
import { AddPlaySheet } from './AddPlaySheet';
import { GoalieLineSheet } from './GoalieLineSheet';
import { PlaySheet } from './PlaySheet';

/** The whole game, newest first, from which every entry can be fixed. */
export function PlaysSheet({ onClose }) {
  const game = useLiveGame((whole) => whole);
  // This holds the `id` of the entry being fixed, or the `period` that is getting a missed play.
  const [{ id, period }, setOpen] = useState({});
  const exits = { onDone: onClose, onClose: () => setOpen({}) };

  const [entry, stint] = [findEntry(game, id), stintFrom(game, id)];
  if (entry && isPlay(entry)) return <PlaySheet play={entry} {...exits} />;
  if (stint) return <GoalieLineSheet stint={stint} {...exits} />;
  if (period) return <AddPlaySheet place={{ period }} {...exits} />;
  const list = (
    <Timeline
      game={game}
      onPress={(entryId) => setOpen({ id: entryId })}
      onAddTo={(chosen) => setOpen({ period: chosen })}
      ListHeaderComponent={<Caption>{strings.timeline.hint}</Caption>}
    />
  );
  const total = strings.timeline.gameTotal(formatStatLine(gameStats(game)));
  return <Sheet title={strings.live.allPlays} subtitle={total} onClose={onClose} list={list} />;
}
