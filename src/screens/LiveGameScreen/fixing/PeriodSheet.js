import { useState } from 'react';
import { Body, Sheet, SHEET_ROWS, SheetRow } from '../../../components';
import { currentPeriodOf, periodAfter, periodLabel, withoutLastPeriod } from '../../../lacrosse';
import { removeLastPeriod } from '../../../redux';
import { strings } from '../../../strings';
import { AddPlaySheet } from './AddPlaySheet';
import { PeriodMoveRow } from './PeriodMoveRow';
import { useFix } from './useFix';

/** Offers the two things that a scorer can mean by going back a period. */
export function PeriodSheet({ onClose }) {
  const { game, finishWith } = useFix(onClose);
  const [isAdding, setAdding] = useState(false);
  const title = strings.fixes.nowIn(periodLabel(currentPeriodOf(game), game));
  const period = periodAfter(game, currentPeriodOf(game), -1);
  if (!period) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Body>{strings.fixes.firstPeriod}</Body>
      </Sheet>
    );
  }
  if (isAdding)
    return <AddPlaySheet place={{ period }} onDone={onClose} onClose={() => setAdding(false)} />;
  return (
    <Sheet title={title} contentStyle={SHEET_ROWS} onClose={onClose}>
      <SheetRow
        leadsOn
        icon="plus"
        label={strings.timeline.addTo(periodLabel(period, game))}
        onPress={() => setAdding(true)}
      />
      <PeriodMoveRow
        icon="arrow-u-left-top"
        describe={strings.fixes.isStill}
        next={withoutLastPeriod(game)}
        onPress={() => finishWith(removeLastPeriod)}
        {...{ game, period }}
      />
    </Sheet>
  );
}
