import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';
import { playLabel } from '../../lacrosse';
import { entries } from './prose/sections';

const FILLER = new Set(
  'a an and are as at be but by do does for from has he her his how i if in into is it its me my of on or our she that the then to was we what when which while who with you your'.split(
    ' ',
  ),
);
const MOST_ANSWERS = 6;
// An answer that scores under this share of the best one only shares a common word with the question.
const LEAST_SHARE = 0.3;

/** Words, and each pair of them run together, so that "man-down", "man down" and "mandown" meet. */
function tokenize(text) {
  const words =
    text
      .toLowerCase()
      .replace(/['’]s?\b/g, '')
      .match(/[a-z0-9%]+/g) ?? [];
  const pairs = words
    .slice(1)
    .flatMap((word, index) =>
      FILLER.has(word) && FILLER.has(words[index]) ? [] : words[index] + word,
    );
  return [...pairs, ...words.filter((word) => !FILLER.has(word))];
}

let index;

function buildIndex() {
  const built = new MiniSearch({
    fields: ['title', 'words', 'buttons', 'text'],
    tokenize,
    processTerm: (term) => stemmer(term),
    searchOptions: {
      boost: { title: 3, words: 3, buttons: 1.5 },
      // The last word may still be half typed.
      prefix: (term, at, terms) => at === terms.length - 1 && term.length > 2,
      fuzzy: (term) => (term.length > 5 ? 1 : 0),
    },
  });
  built.addAll(
    entries.map((entry, id) => ({
      ...entry,
      id,
      buttons: entry.taps?.map(playLabel).join(' ') ?? entry.control,
    })),
  );
  return built;
}

/** The entries that answer `question`, best first. */
export function searchGuide(question) {
  index ??= buildIndex();
  const found = index.search(question).slice(0, MOST_ANSWERS);
  return found
    .filter(({ score }) => score >= LEAST_SHARE * found[0].score)
    .map(({ id }) => entries[id]);
}
