import { SheetRow } from '../../../components';
import { countInOtherPeriod, periodLabel } from '../../../lacrosse';
import { strings } from '../../../strings';

/** A choice that turns `game` into `next`, and says what that would move to `period`. */
export function PeriodMoveRow({ game, next, period, describe, ...row }) {
  const label = periodLabel(period, game);
  const { plays, lines } = countInOtherPeriod(game, next);
  return (
    <SheetRow
      label={describe(label)}
      note={strings.fixes.wouldMove(plays, lines, label)}
      {...row}
    />
  );
}
