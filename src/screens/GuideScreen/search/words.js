import { stemmer } from 'stemmer';

const setOf = (words) => new Set(words.split(/\s+/));

// Left out even inside a phrase, so that "let it in" is "let in".
const SKIPPED = setOf(`a an the it its this that he hes she shes him her his my i im is was are were
  be been use used using just right really very so totally completely still anyway though
  actually barely`);

// These may be part of a phrase, but say nothing alone.
const FILLER = setOf(`about after all also am and any as at back before but by came can come
  count counts did do does down for from get gets go goes going got had has have here how if in into
  made make me mean means meaning define definition no not now of off on one or our out over own
  should some than their them then there they to too up us we went what whats when where which
  while who why will with would you your`);

// These may stand around a name: "what does GGS mean", "when do I use the Save button".
const ASKING = setOf('what whats when how do does to mean means meaning define button');

const NEGATIONS = /\b((did|does|do|was|were|is|ca|could|wo|has|have)nt|cannot|never)\b/g;

/** In one plain form: "G.A.A." is "gaa", "sv%" is "sv percent", and "didn't" is "not". */
export const wordsOf = (text) =>
  (
    text
      .toLowerCase()
      .replace(/['’](s\b)?/g, '')
      .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
      .replace(NEGATIONS, 'not')
      .replace(/\b(should|could|would)(ve|a| of)\b/g, '$1 have')
      .replace(/%/g, ' percent ')
      .replace(/\+/g, ' plus ')
      .match(/[a-z]+|\d+/g) ?? []
  ).filter((word) => !SKIPPED.has(word));

export const isTelling = (word) => !FILLER.has(word) && !/\d/.test(word);

const stems = new Map();

export function stemOf(word) {
  if (!stems.has(word)) stems.set(word, stemmer(word));
  return stems.get(word);
}

/** The same text for every way of typing or asking about one name. */
export const nameIn = (words) =>
  words
    .filter((word) => !ASKING.has(word))
    .map(stemOf)
    .join(' ');
