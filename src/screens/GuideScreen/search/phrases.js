import { everydayWords } from './everydayWords';
import { stemOf } from './words';

// Finds the phrases of everydayWords.js in a search.

const END = '.';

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
