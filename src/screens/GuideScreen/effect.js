import { formatSigned, statsOf } from '../../lacrosse';
import { strings } from '../../strings';
import { page } from './prose/page';

/** What some taps change, worked out by the code that scores a real game. Blank if nothing. */
export function describeEffect(taps) {
  const stats = statsOf(taps.map((type) => ({ type })));
  return [
    ...['saves', 'goalsAgainst', 'shots', 'ggs'].map((stat) => [strings.stats[stat], stats[stat]]),
    [page.teamScore, stats.counts.team_goal],
  ]
    .filter(([, change]) => change !== 0)
    .map(([name, change]) => `${name}\u00A0${formatSigned(change)}`)
    .join(' · ');
}
