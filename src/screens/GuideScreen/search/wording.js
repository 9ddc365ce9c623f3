import { stemmer } from 'stemmer';
import { everydayWords } from './everydayWords';

// Turns text into words, and words into ideas.

const setOf = (words) => new Set(words.split(/\s+/));

// Left out even inside a phrase, so that "let it in" is "let in".
const SKIPPED = setOf(`a an the it its this that he hes she shes him her his my i im is was are were
  be been just right really very so totally completely still anyway though actually barely`);

// These may be part of a phrase, but say nothing alone.
const FILLER = setOf(`about after all also am and any as at back before but by came can come
  count counts did do does down for from get gets go goes going got had has have here how if in into
  made make me mean means meaning define definition no not now of off on one or our out over own
  should some than their them then there they to too up us use we went what whats when where which
  while who why will with would you your`);

// These may stand around a name: "what does GGS mean", "when do I use the Save button".
const ASKING = setOf('what whats when how do does to use mean means meaning define button');

const NEGATIONS = /\b((did|does|do|was|were|is|ca|could|wo|has|have)nt|cannot|never)\b/g;

const END = '.';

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

const newNode = () => ({ next: new Map(), ideas: [] });

const everydayStems = new Set();

function grow(node, word) {
  const stem = stemOf(word);
  everydayStems.add(stem);
  if (!node.next.has(stem)) node.next.set(stem, newNode());
  return node.next.get(stem);
}

/** The nodes that one of a phrase's choices leads to from `node`. A blank choice stays there. */
function follow(node, choice) {
  if (!choice.includes('-')) return choice ? grow(node, choice) : node;
  const parts = choice.split('-');
  return [parts.reduce(grow, node), grow(node, parts.join(''))];
}

/** A tree with a branch for each next word of a phrase, and the phrase's ideas where it ends. */
function buildPhrases() {
  const root = newNode();
  for (const [idea, phrases] of Object.entries(everydayWords)) {
    for (const phrase of phrases.split(/,\s+/)) {
      let ends = [root];
      for (const place of phrase.split(' ')) {
        const choices = place.split('/');
        ends = ends.flatMap((node) => choices.flatMap((choice) => follow(node, choice)));
      }
      for (const end of ends) end.ideas.push(idea);
    }
  }
  return root;
}

let phrases;

export function isEverydayWord(word) {
  phrases ??= buildPhrases();
  return everydayStems.has(stemOf(word));
}

function longestPhraseAt(words, start) {
  let longest;
  let node = (phrases ??= buildPhrases());
  for (let at = start; node && at <= words.length; at += 1) {
    node = node.next.get(stemOf(words[at] ?? END));
    const end = Math.min(at + 1, words.length);
    if (node?.ideas.length > 0) longest = { ideas: node.ideas, end };
  }
  return longest;
}

/** The `ideas` in some words, and the `otherWords` that belong to no phrase. */
export function readIdeas(words) {
  const ideas = new Set();
  const otherWords = [];
  let readTo = 0;
  words.forEach((word, at) => {
    const phrase = longestPhraseAt(words, at);
    // A phrase that lies wholly inside the one before is not a second idea.
    if (phrase?.end > readTo) {
      for (const idea of phrase.ideas) ideas.add(idea);
      readTo = phrase.end;
    }
    if (at >= readTo) otherWords.push(word);
  });
  return { ideas: [...ideas], otherWords };
}
