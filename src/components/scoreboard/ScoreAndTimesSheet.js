import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { endOfGame, gameStats, goalieName, scoreOf, stintFrom, stintsOf } from '../../lacrosse';
import { selectGame, selectNames, setScore } from '../../redux';
import { strings } from '../../strings';
import { Sheet } from '../overlays/Sheet';
import { SheetButtons } from '../overlays/SheetButtons';
import { SHEET_ROWS } from '../SheetRow';
import { EndTimeSheet } from './EndTimeSheet';
import { LineTimeSheet } from './LineTimeSheet';
import { MomentRow } from './MomentRow';
import { ScoreField } from './ScoreField';

const THE_END = 'end';

function TimeRows({ game, onOpen }) {
  const names = useSelector(selectNames);
  return (
    <>
      {stintsOf(game)
        .slice(1)
        .map(({ line, start }) => (
          <MomentRow
            key={line.id}
            testID="end-change"
            icon="swap-horizontal"
            label={strings.scoreboard.goalieIn(goalieName(names, line.goalieId))}
            game={game}
            moment={start}
            onPress={() => onOpen(line.id)}
          />
        ))}
      <MomentRow
        testID="end-time"
        icon="timer-outline"
        label={strings.scoreboard.ended}
        game={game}
        moment={endOfGame(game)}
        onPress={() => onOpen(THE_END)}
      />
    </>
  );
}

function Check({
  game,
  title = strings.scoreboard.title,
  cancelLabel = strings.common.cancel,
  confirmLabel = strings.scoreboard.save,
  thunk = setScore,
  onClose,
}) {
  const dispatch = useDispatch();
  const [edited, setEdited] = useState(null);
  const [openTime, setOpenTime] = useState(null);
  const closeTime = () => setOpenTime(null);
  const stint = stintFrom(game, openTime);
  if (stint) return <LineTimeSheet game={game} stint={stint} onClose={closeTime} />;
  if (openTime === THE_END) return <EndTimeSheet game={game} onClose={closeTime} />;

  const score = edited ?? { ...scoreOf(game), isConfirmed: Boolean(game.isScoreConfirmed) };
  const uncharged = score.opponent - gameStats(game).goalsAgainst;
  const confirm = () => {
    onClose();
    dispatch(thunk(game.id, edited));
  };
  return (
    <Sheet
      title={title}
      subtitle={
        uncharged > 0 ? strings.scoreboard.uncharged(uncharged) : strings.scoreboard.subtitle
      }
      contentStyle={SHEET_ROWS}
      footer={
        <SheetButtons
          quiet={{ label: cancelLabel, onPress: onClose }}
          confirm={{ label: confirmLabel, onPress: confirm }}
        />
      }
      onClose={onClose}
    >
      <ScoreField game={game} score={score} onChange={setEdited} />
      {game.periodMinutes ? <TimeRows game={game} onOpen={setOpenTime} /> : null}
    </Sheet>
  );
}

/**
 * Checks a game against the scoreboard. Each time is kept as it is given, and the score goes to
 * `thunk(gameId, score)` on confirming, which is how End game uses this sheet too.
 */
export function ScoreAndTimesSheet({ gameId, ...check }) {
  const game = useSelector((state) => selectGame(state, gameId));
  return game ? <Check game={game} {...check} /> : null;
}
