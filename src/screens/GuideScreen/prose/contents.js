import { glossary } from './glossary';
import { placement } from './placement';
import * as possession from './possession';
import { reading } from './reading';
import * as running from './running';
import { seasonStats } from './seasonStats';
import * as shots from './shots';
import { benchmarks, stats } from './stats';

/**
 * The Guide's parts, and the cards in each. A card holds either `entries`, which explain a figure or
 * a word, or a `question` with the cases that it tells apart.
 *
 * A question's `mainCases` must fit above the keyboard, and its `otherCases` follow them. A case says
 * `when` it applies, as a bold opening and the rest. Its answer is the plays in `taps`, in order, or
 * `oneOf` some plays, or a `control` that records no play. The case whose id is an event type is
 * where that play's figure leads. Words in “curly quotes” are labels in the app.
 *
 * `ideas` says how strongly each idea in everydayWords.js points a search to a question or an entry:
 * 2 is a hint, 5 is its usual subject, and 12 or more all but settles the matter. The ideas
 * in `alongWith` add to that, but count for nothing alone.
 */
export const parts = [
  {
    id: 'whichButton',
    title: 'Which button?',
    cards: [
      shots.stayedOut,
      shots.theyScored,
      shots.whoseGoal,
      shots.afterSave,
      shots.penalties,
      shots.whistle,
      shots.freePosition,
      possession.clears,
      possession.lostBall,
      possession.wonBall,
      shots.unseen,
    ],
  },
  {
    id: 'running',
    title: 'Running and fixing a game',
    cards: [
      running.breaks,
      running.wrongPlay,
      running.wrongLine,
      running.ending,
      running.afterwards,
    ],
  },
  {
    id: 'numbers',
    title: 'Numbers and words',
    cards: [
      { id: 'benchmarks', title: 'Save % and benchmarks', entries: benchmarks },
      { id: 'stats', title: 'GGS and the other stats', entries: stats },
      { id: 'season', title: 'Season totals, minutes and GAA', entries: seasonStats },
      { id: 'reading', title: 'How to read the numbers', entries: reading },
      { id: 'placement', title: 'Shot placement', entries: placement },
      { id: 'glossary', title: 'Glossary', entries: glossary },
    ],
  },
];

export const cards = parts.flatMap((part) => part.cards);

/** What a search or a link can show: a question whole, or one entry, which has no opposite to miss. */
export const answers = cards.flatMap((card) => card.entries ?? card);

export const casesOf = ({ mainCases = [], otherCases = [] }) => [...mainCases, ...otherCases];

export const playsOf = ({ taps, oneOf }) => taps ?? oneOf ?? [];

/** Where a link to a stat or an event type leads. */
export const answerAbout = (id) =>
  answers.find((answer) => [answer, ...casesOf(answer)].some((each) => each.id === id));
