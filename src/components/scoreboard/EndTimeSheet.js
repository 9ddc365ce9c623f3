import { useDispatch } from 'react-redux';
import {
  currentPeriodOf,
  describeMoment,
  endingsOnOffer,
  endOfGame,
  hasTime,
  refusalOfEnding,
} from '../../lacrosse';
import { timeEnding } from '../../redux';
import { strings } from '../../strings';
import { SheetRow } from '../SheetRow';
import { ClockSheet } from './ClockSheet';

export function EndTimeSheet({ game, onClose }) {
  const dispatch = useDispatch();
  const period = currentPeriodOf(game);
  const endingAt = (clock) => (clock === undefined ? undefined : { period, clock });
  const finishWith = (ending) => {
    onClose();
    dispatch(timeEnding(game.id, ending));
  };
  const labelOf = (ending) => {
    const next = { ...game, ending };
    return hasTime(endOfGame(next))
      ? describeMoment(next, endOfGame(next))
      : strings.times.stoppedEarly;
  };
  return (
    <ClockSheet
      title={strings.times.whenEnded}
      subtitle={describeMoment(game, endOfGame(game))}
      clock={game.ending?.period === period ? game.ending.clock : undefined}
      refusalOf={(clock) => refusalOfEnding(game, endingAt(clock))}
      onSave={(clock) => finishWith(endingAt(clock))}
      {...{ game, period, onClose }}
    >
      {endingsOnOffer(game).map((ending) => (
        <SheetRow
          key={labelOf(ending)}
          icon="whistle-outline"
          label={labelOf(ending)}
          onPress={() => finishWith(ending)}
        />
      ))}
    </ClockSheet>
  );
}
