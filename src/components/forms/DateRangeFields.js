import { daysInOrder } from '../../lacrosse';
import { strings } from '../../strings';
import { DateField } from './DateField';

/** From and To. A backwards range is passed on too, and so matches no game, with its message. */
export function DateRangeFields({ from, to, onChange }) {
  return (
    <>
      <DateField
        isOptional
        label={strings.common.from}
        value={from}
        onChange={(day) => onChange({ from: day, to })}
      />
      <DateField
        isOptional
        label={strings.common.to}
        value={to}
        onChange={(day) => onChange({ from, to: day })}
        error={!daysInOrder(from, to) && strings.rules.endBeforeStart}
      />
    </>
  );
}
