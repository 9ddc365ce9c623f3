import { glossary } from './glossary';
import { placement, reading, seasonFigures } from './figures';
import { benchmarks, stats } from './stats';
import { clears, looseBalls } from './possession';
import { fixing, running } from './running';
import { girlsGame, penalties, stayedOut, wentIn } from './shots';

/** The Guide's parts, and in each the sections that unfold. A `picture` opens its section. */
export const parts = [
  {
    id: 'whichButton',
    title: 'Which button?',
    sections: [
      { id: 'stayedOut', title: 'Saves, pipes and misses', entries: stayedOut },
      { id: 'wentIn', title: 'Goals', entries: wentIn },
      {
        id: 'penalties',
        title: 'Penalties: man-up and man-down',
        intro:
          'Man-Up Save and Man-Down Goal Against describe the same situation: the other team has the extra player.',
        picture: 'manDown',
        entries: penalties,
      },
      { id: 'girlsGame', title: "The girls' game", entries: girlsGame },
      { id: 'clears', title: 'Clears', picture: 'clear', entries: clears },
      { id: 'looseBalls', title: 'Loose balls and turnovers', entries: looseBalls },
      { id: 'running', title: 'Running the game', entries: running },
      { id: 'fixing', title: 'Fixing a mistake', entries: fixing },
    ],
  },
  {
    id: 'numbers',
    title: 'Numbers and words',
    sections: [
      { id: 'benchmarks', title: 'Save % and benchmarks', entries: benchmarks },
      { id: 'stats', title: 'GGS and the other stats', entries: stats },
      { id: 'season', title: 'Season totals, minutes and GAA', entries: seasonFigures },
      { id: 'reading', title: 'How to read the numbers', entries: reading },
      { id: 'placement', title: 'Shot placement', picture: 'placement', entries: placement },
      { id: 'glossary', title: 'Glossary', entries: glossary },
    ],
  },
];

export const sections = parts.flatMap((part) => part.sections);

export const entries = sections.flatMap((section) => section.entries);

/** The section to unfold for a link to an entry or a part. */
export const sectionOf = (id) =>
  parts.find((part) => part.id === id)?.sections[0] ??
  sections.find((section) => section.entries.some((entry) => entry.id === id));
