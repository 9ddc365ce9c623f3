import { useDispatch, useSelector } from 'react-redux';
import {
  describeMoment,
  goalieName,
  isGoaliePlay,
  nearestBreaks,
  periodLabel,
  playsReassigned,
  refusalOfLineTime,
  withLineAtBreak,
} from '../../lacrosse';
import { moveGoalieLineToBreak, removeGoalieLine, selectNames, timeGoalieLine } from '../../redux';
import { strings } from '../../strings';
import { SheetRow } from '../SheetRow';
import { ClockSheet } from './ClockSheet';

/** "Gives 2 plays to Sam" for a choice that would, and nothing for one that would not. */
export function reassignmentNote(game, next, names) {
  const plays = playsReassigned(game, next);
  return (
    plays.length > 0 && strings.fixes.wouldGive(plays.length, goalieName(names, plays[0].goalieId))
  );
}

/** Asks when the goalie of a `stint` went in. `onDone` follows an answer, and `onClose` none. */
export function LineTimeSheet({ game, stint: { line, start, plays }, onClose, onDone = onClose }) {
  const dispatch = useDispatch();
  const names = useSelector(selectNames);
  const finishWith = (thunk, argument) => {
    onDone();
    dispatch(thunk(game.id, line.id, argument));
  };
  return (
    <ClockSheet
      title={strings.times.whenIn(goalieName(names, line.goalieId))}
      subtitle={describeMoment(game, start)}
      period={line.period}
      clock={line.clock}
      onSave={(clock) => finishWith(timeGoalieLine, clock)}
      refusalOf={(clock) => refusalOfLineTime(game, line.id, clock)}
      {...{ game, onClose }}
    >
      {nearestBreaks(game, line.id).map((period) => (
        <SheetRow
          key={period}
          icon="whistle-outline"
          label={strings.times.startOf(periodLabel(period, game))}
          note={reassignmentNote(game, withLineAtBreak(game, line.id, period), names)}
          onPress={() => finishWith(moveGoalieLineToBreak, period)}
        />
      ))}
      {/* A switch made by mistake has no time to give, and would cost two goalies their minutes. */}
      {!plays.some(isGoaliePlay) && (
        <SheetRow
          danger
          icon="delete-outline"
          label={strings.fixes.removeChange}
          onPress={() => finishWith(removeGoalieLine)}
        />
      )}
    </ClockSheet>
  );
}
