import { useState } from 'react';
import { daysInOrder } from '../../lacrosse';
import { strings } from '../../strings';
import { DateField } from './DateField';

/** From and To. A backwards range stays on screen with its message, and is not passed on. */
export function DateRangeFields({ from, to, onChange }) {
  const [backwards, setBackwards] = useState(null);
  const range = backwards ?? { from, to };
  const change = (ends) => {
    const next = { ...range, ...ends };
    const isInOrder = daysInOrder(next.from, next.to);
    setBackwards(isInOrder ? null : next);
    if (isInOrder) onChange(next);
  };
  return (
    <>
      <DateField
        isOptional
        label={strings.common.from}
        value={range.from}
        onChange={(day) => change({ from: day })}
      />
      <DateField
        isOptional
        label={strings.common.to}
        value={range.to}
        onChange={(day) => change({ to: day })}
        error={backwards && strings.rules.endBeforeStart}
      />
    </>
  );
}
