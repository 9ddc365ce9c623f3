import { reassignmentNote, Sheet, SHEET_ROWS, SheetRow } from '../../../components';
import {
  currentPeriodOf,
  periodAfter,
  periodLabel,
  periodsOf,
  withEarlierPeriodThrough,
  withNextPeriodFrom,
  withPlayMovedTo,
} from '../../../lacrosse';
import { beginNextPeriodAt, extendEarlierPeriodTo, movePlayToPeriod } from '../../../redux';
import { strings } from '../../../strings';
import { PeriodMoveRow } from './PeriodMoveRow';
import { useFix } from './useFix';

/** The usual cause is Period + tapped too soon or too late, so moving that line comes first. */
export function PlayPeriodSheet({ play, onDone, ...sheet }) {
  const { game, names, finishWith } = useFix(onDone);
  const [earlier, later] = [-1, 1].map((by) => periodAfter(game, play.period, by));
  const others = periodsOf(game).filter(
    (period) => period <= currentPeriodOf(game) && period !== play.period,
  );
  return (
    <Sheet {...sheet} title={strings.fixes.whichPeriod} contentStyle={SHEET_ROWS}>
      {earlier && (
        <PeriodMoveRow
          icon="arrow-u-left-top"
          describe={strings.fixes.wasStill}
          game={game}
          next={withEarlierPeriodThrough(game, play.id)}
          period={earlier}
          onPress={() => finishWith(extendEarlierPeriodTo, play.id)}
        />
      )}
      {later && (
        <PeriodMoveRow
          icon="arrow-u-right-top"
          describe={strings.fixes.wasAlready}
          game={game}
          next={withNextPeriodFrom(game, play.id)}
          period={later}
          onPress={() => finishWith(beginNextPeriodAt, play.id)}
        />
      )}
      {others.map((period) => (
        <SheetRow
          key={period}
          icon="ray-start-arrow"
          label={strings.fixes.onlyThisPlayTo(periodLabel(period, game))}
          note={reassignmentNote(game, withPlayMovedTo(game, play.id, period), names)}
          onPress={() => finishWith(movePlayToPeriod, play.id, period)}
        />
      ))}
    </Sheet>
  );
}
