import { useState } from 'react';
import { View } from 'react-native';
import { clockAsTyped, OVERTIME, periodLabel, typedClock } from '../../lacrosse';
import { strings } from '../../strings';
import { ClockField } from '../forms/ClockField';
import { Sheet } from '../overlays/Sheet';
import { SheetButtons } from '../overlays/SheetButtons';

/**
 * Asks for a time in one of a game's periods. `refusalOf(clock)` says why a time can't be kept, and
 * blank fields save no time. The `children` are SheetRows that answer in one tap instead.
 */
export function ClockSheet({ game, period, clock, refusalOf, onSave, children, ...sheet }) {
  const [typed, setTyped] = useState(clockAsTyped(clock));
  const [error, setError] = useState(null);
  const type = (value) => {
    setTyped(value);
    setError(null);
  };
  const save = () => {
    const parsed = typedClock.safeParse(typed);
    const refusals = {
      ...strings.times.refusals,
      tooLong: strings.rules.withinPeriod(game.periodMinutes),
    };
    const message = parsed.error?.issues[0].message ?? refusals[refusalOf(parsed.data)];
    if (message) setError(message);
    else onSave(parsed.data);
  };
  const footer = (
    <SheetButtons
      quiet={{ label: strings.common.cancel, onPress: sheet.onClose }}
      confirm={{ label: strings.times.save, onPress: save }}
    />
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <ClockField
        label={
          period === OVERTIME
            ? strings.times.overtimeClock
            : strings.times.clock(periodLabel(period, game))
        }
        value={typed}
        onChange={type}
        error={error}
      />
      <View>{children}</View>
    </Sheet>
  );
}
