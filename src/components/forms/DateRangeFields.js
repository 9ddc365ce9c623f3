import { daysInOrder } from '../../lacrosse';
import { strings } from '../../strings';
import { DateField } from './DateField';

/** The From and To fields. A range that ends before it starts shows an error and matches no game. */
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
