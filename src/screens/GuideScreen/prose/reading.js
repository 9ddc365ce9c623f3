import { formatPercent, statsFromCounts } from '../../../lacrosse';

const savePct = (save, goals) =>
  formatPercent(statsFromCounts({ save, goal_against: goals }).savePct);
const ggs = (save, goals) => statsFromCounts({ save, goal_against: goals }).ggs;

export const reading = [
  [
    'A few shots swing a percentage.',
    `3 saves on 4 shots is ${savePct(3, 1)}; one more goal makes it ${savePct(3, 2)}. At 30 saves on 40 shots, the same goal only takes it to ${savePct(30, 11)}. Trust a season more than a game.`,
  ],
  [
    "A season's save % pools the shots.",
    `A game of 2 saves on 2 shots (${savePct(2, 0)}) and one of 8 on 20 (${savePct(8, 12)}) make 10 on 22: ${savePct(10, 12)}. It is not the average of the two percentages.`,
  ],
  [
    'GGS is a total, so half a game lowers it.',
    `12 saves and 8 goals give ${ggs(12, 8)}. Playing just as well for one half, 6 saves and 4 goals, gives ${ggs(6, 4)}. The benchmarks are for a whole game.`,
  ],
  [
    'Save % ignores how hard the shots were.',
    'A lob from far out and a shot from the doorstep count alike. The same goalie scores lower behind a defence that gives up close shots.',
  ],
  [
    'With several goalies,',
    "each play belongs to whoever was in when it was tapped. The game total adds everyone. Trends use only the goalie's own plays. Time in the cage is given in periods, since the app has no game clock.",
  ],
  [
    'An official box score can differ.',
    "It charges an empty-net goal to the team; here it goes to the goalie who is in. It counts all of the team's clears; here only those the goalie starts. It has no should-save goals and no GGS.",
  ],
];
