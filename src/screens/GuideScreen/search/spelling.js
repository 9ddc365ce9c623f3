import SearchableMap from 'minisearch/SearchableMap';
import { everydayWords } from './everydayWords';

let spellings;

function listSpellings() {
  const listed = Object.values(everydayWords).join(' ');
  const words = listed
    .match(/[a-z-]+/g)
    .flatMap((word) => [word.replace('-', ''), ...word.split('-')]);
  return SearchableMap.from([...new Set(words)].map((word) => [word, true]));
}

const withTwoSwapped = (word) =>
  [...word.slice(1)].map((next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2));

/** The everyday word that an unknown `word` is a slip for or, if it `mayBeUnfinished`, the start of. */
export function respell(word, mayBeUnfinished) {
  if (word.length < 3) return word;
  spellings ??= listSpellings();
  const completions = mayBeUnfinished ? [...spellings.atPrefix(word).keys()] : [];
  const candidates = [
    ...completions.sort((a, b) => a.length - b.length),
    // Two swapped letters are one slip of the thumbs, but two edits to the library.
    ...withTwoSwapped(word).filter((swapped) => spellings.has(swapped)),
    // One letter away from a short word is too often another real word.
    ...(word.length > 4 ? spellings.fuzzyGet(word, 1).keys() : []),
  ];
  return candidates.find((candidate) => candidate[0] === word[0]) ?? word;
}
