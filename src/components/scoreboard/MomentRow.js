import { refusalOfTime, describeMoment, hasTime, periodLabel } from '../../lacrosse';
import { strings } from '../../strings';
import { SheetRow } from '../SheetRow';

/** A row that gives a moment of the game, or asks for its time. */
export function MomentRow({ game, moment, ...row }) {
  const shown = hasTime(moment)
    ? {
        value: describeMoment(game, moment),
        action: refusalOfTime(game, moment) && strings.times.check,
      }
    : { value: periodLabel(moment.period, game), action: strings.times.add };
  return <SheetRow leadsOn {...shown} {...row} />;
}
