import { formatPercent, statsFromCounts } from '../../../lacrosse';
import { strings } from '../../../strings';

const savePct = (save, goals) =>
  formatPercent(statsFromCounts({ save, goal_against: goals }).savePct);
const ggs = (save, goals) => statsFromCounts({ save, goal_against: goals }).ggs;

/** Ids are those of the rows of Season totals, which link to them. */
export const seasonFigures = [
  {
    id: 'games',
    text: 'Finished games in which the goalie had any time in the cage.',
    words: 'GP appearances did not play bench',
  },
  {
    id: 'record',
    text: "The team's results in those games, however long the goalie played.",
    words: 'record wins losses',
  },
  {
    id: 'minutes',
    text: "Time in the cage. It is shown only where the game has a period length, each mid-period goalie change has the scoreboard's time, and an overtime has its length. Enter them in Game Detail.",
    words: 'playing time clock',
  },
  {
    id: 'gaa',
    title: 'GAA: goals against average',
    text: 'Goals against in a whole game, over the games whose minutes are known. 4 goals in 24 minutes of a 48-minute game is 8.00.',
    formula: 'GA ÷ (minutes ÷ minutes in regulation)',
  },
  {
    id: 'manDownSavePct',
    text: 'Save % while your team is short. A soft goal then is tapped as Should-Save Goal, so it is not in this figure.',
    formula: 'Man-Up Saves ÷ (Man-Up Saves + Man-Down Goals Against)',
  },
  {
    id: 'shouldSaveShare',
    text: 'How many of the goals were soft.',
    formula: 'Should-Save Goals ÷ GA',
  },
  {
    id: 'ggsPerGame',
    text: 'The average GGS. Half a game counts as a game.',
    formula: 'GGS ÷ games played',
  },
  {
    id: 'savePctByPeriod',
    title: 'Save % by period',
    text: 'Every shot in that period, pooled over the games. Q is a quarter, H a half and OT overtime.',
  },
].map((figure) => ({ title: strings.stats.names[figure.id], ...figure }));

export const reading = [
  {
    id: 'fewShots',
    title: 'A few shots swing a percentage',
    text: `3 saves on 4 shots is ${savePct(3, 1)}; one more goal makes it ${savePct(3, 2)}. At 30 saves on 40 shots, the same goal only takes it to ${savePct(30, 11)}. Trust a season more than a game.`,
    words: 'small sample',
  },
  {
    id: 'pooled',
    title: "A season's save % pools the shots",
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
    text: 'A lob from far out and a shot from up close count alike. The same goalie scores lower behind a defense that gives up close shots.',
    words: 'quality',
  },
  {
    id: 'severalGoalies',
    title: 'With several goalies',
    text: "Each play belongs to whoever was in the cage. The game total adds everyone. Trends use only the goalie's own plays.",
    words: 'split shared game two goalies',
  },
  {
    id: 'official',
    title: 'An official box score can differ',
    text: 'It treats empty-net goals, own goals and clears differently, and has no should-save goals and no GGS.',
    words: 'scorebook does not match',
  },
];

export const placement = [
  {
    id: 'placing',
    title: 'Where did the shot go?',
    text: 'After a save or a goal against, tap Where? and then one of nine zones, as the shooter sees the cage. It is optional and changes no stat. Settings can open the cage by itself, and Game Detail can place shots later.',
    words: 'placement location zone top corner heat map',
  },
  {
    id: 'stickSide',
    title: 'Stick side and off-stick',
    text: "Stick side is where the goalie holds the stick's head: the shooter's left for a right-handed goalie. Set the top hand in Roster and the map uses these words.",
    words: 'lefty left-handed weak side',
  },
  {
    id: 'shotMap',
    title: 'Reading the shot map',
    text: "Each zone shows its goals and saves. A zone's save % appears only when nearly all saves and goals were placed.",
  },
];
