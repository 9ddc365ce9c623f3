import { formatPercent, statsFromCounts } from '../../../lacrosse';

const savePct = (save, goals) =>
  formatPercent(statsFromCounts({ save, goal_against: goals }).savePct);
const ggs = (save, goals) => statsFromCounts({ save, goal_against: goals }).ggs;

export const reading = [
  {
    id: 'fewShots',
    title: 'A few shots swing a percentage',
    text: `3 saves on 4 shots is ${savePct(3, 1)}; one more goal makes it ${savePct(3, 2)}. At 30 saves on 40 shots, the same goal only takes it to ${savePct(30, 11)}. Trust a season more than a game.`,
  },
  {
    id: 'pooled',
    title: "A season's save % adds up all its shots",
    text: `A game of 2 saves on 2 shots (${savePct(2, 0)}) and one of 8 on 20 (${savePct(8, 12)}) make 10 on 22: ${savePct(10, 12)}. It is not the average of the two percentages.`,
  },
  {
    id: 'halfGame',
    title: 'GGS is a total, so half a game lowers it',
    text: `12 saves and 8 goals give ${ggs(12, 8)}. Playing just as well for one half, 6 saves and 4 goals, gives ${ggs(6, 4)}.`,
  },
  {
    id: 'difficulty',
    title: 'Save % ignores how hard the shots were',
    text: 'A lob from far out and a shot from up close count alike. The same goalie has a lower save % behind a defense that gives up close shots.',
  },
  {
    id: 'severalGoalies',
    title: 'With several goalies',
    text: "Each play belongs to whoever was in the cage. The game total adds everyone. Trends use only the goalie's own plays.",
    ideas: { severalGoalies: 7 },
  },
  {
    id: 'official',
    title: 'An official box score can differ',
    text: "It counts the whole team's clears, no shot for an own goal, and an empty-net goal against no goalie. It has no should-save goals or GGS.",
    ideas: { official: 12 },
  },
];
