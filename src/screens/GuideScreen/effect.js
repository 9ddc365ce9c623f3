import { formatSigned, statsFromCounts } from '../../lacrosse';
import { strings } from '../../strings';
import { page } from './prose/page';

/** What one tap on a play changes, worked out by the code that scores a real game. */
export function describeEffect(type) {
  const stats = statsFromCounts({ [type]: 1 });
  return [
    ...['saves', 'goalsAgainst', 'shots', 'ggs'].map((stat) => [strings.stats[stat], stats[stat]]),
    [page.teamScore, stats.counts.team_goal],
  ]
    .filter(([, change]) => change !== 0)
    .map(([name, change]) => `${name}\u00A0${formatSigned(change)}`)
    .join(' · ');
}
