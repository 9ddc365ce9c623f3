import {
  currentPeriodOf,
  countInOtherPeriod,
  periodAfter,
  periodLabel,
  withEarlierPeriodThrough,
  withNextPeriodFrom,
  withoutLastPeriod,
} from '../../lacrosse';
import { strings } from '../../strings';
import { PERIOD_ICON } from '../lineToasts';
import { liveStep } from '../liveStep';
import { reversible } from '../waysBack';
import { entryFix } from './entryFix';

/** The toast counts what is now in `period`, and was not before. */
function periodFix(game, next, period, describe) {
  const { plays, lines } = countInOtherPeriod(game, next);
  const text = describe(periodLabel(period, game));
  return { next, toast: { icon: PERIOD_ICON, text, detail: strings.fixes.moved(plays, lines) } };
}

export const removeLastPeriod = liveStep((context) => {
  const { game } = context;
  if (currentPeriodOf(game) === 1) return null;
  const next = withoutLastPeriod(game);
  return reversible(context, {
    ...periodFix(game, next, currentPeriodOf(next), strings.fixes.stillIn),
    backLabel: strings.fixes.backTo(periodLabel(currentPeriodOf(game), game)),
  });
});

export const beginNextPeriodAt = entryFix(({ game }, play) => {
  const period = periodAfter(game, play.period);
  return (
    period && periodFix(game, withNextPeriodFrom(game, play.id), period, strings.fixes.movedTo)
  );
});

export const extendEarlierPeriodTo = entryFix(({ game }, play) => {
  const period = periodAfter(game, play.period, -1);
  return (
    period &&
    periodFix(game, withEarlierPeriodThrough(game, play.id), period, strings.fixes.movedTo)
  );
});
