import { EVENT_TYPES, sum } from '../../../lacrosse';
import { answers, casesOf } from '../prose/contents';
import { isEverydayWord, readIdeas } from './phrases';
import { respell } from './spelling';
import { isTelling, nameIn, stemOf, wordsOf } from './words';

// Scores are on the scale of the cards' `ideas`, where 2 is a hint.
const LEAST_SCORE = 2;
const IDEA_ALONG_WITH = 3;
const WORD_IN_TEXT = 2;
const WORD_IN_TITLE = 4;
const WHOLE_TERM = 4;
const WHOLE_TITLE = 50;
const WHOLE_LABEL = 100;

const MOST_ANSWERS = 3;
// What an answer needs to be shown under the best one: more than a hint, and this share of its score.
const RUNNER_UP = { score: 4, share: 0.5 };

const stemsOf = (words) => [...new Set(words.filter(isTelling).map(stemOf))];

/** The labels of the buttons that an answer is the home of. */
const labelsOf = (answer) =>
  casesOf(answer).flatMap(({ id, control }) => EVENT_TYPES[id]?.label ?? control ?? []);

function describe(answer) {
  const { title, question, text, note } = answer;
  const cases = casesOf(answer).flatMap((each) => [...each.when, each.note]);
  const labels = labelsOf(answer);
  return {
    answer,
    // A title that asks something is a sentence, and not the name of a stat or a word.
    name: title.endsWith('?') ? null : nameIn(wordsOf(title)),
    labels: labels.map((label) => nameIn(wordsOf(label))),
    title: answer.isTerm ? [] : stemsOf(wordsOf(title)),
    text: new Set(stemsOf(wordsOf([title, question, text, note, ...cases, ...labels].join(' ')))),
  };
}

// Built at the first search, so that the Guide opens without it.
let index;

const usersOf = (stem) => index.filter(({ text }) => text.has(stem));

const isUnknown = (word) =>
  isTelling(word) && !isEverydayWord(word) && usersOf(stemOf(word)).length === 0;

function ideaScore({ ideas = {}, alongWith = [] }, typedIdeas) {
  const score = sum(typedIdeas.map((idea) => ideas[idea] ?? 0));
  return (
    score && score + IDEA_ALONG_WITH * typedIdeas.filter((idea) => alongWith.includes(idea)).length
  );
}

/** A word that many answers use says little about any of them. */
function wordScore({ title, text }, stem) {
  if (!text.has(stem)) return 0;
  return (title.includes(stem) ? WORD_IN_TITLE : WORD_IN_TEXT) / usersOf(stem).length;
}

/** Typed alone, "pipe" asks what to tap, so the glossary comes first only when a meaning is asked for. */
function nameScore({ answer, labels, name }, typedName, asksMeaning) {
  if (labels.includes(typedName)) return WHOLE_LABEL;
  if (name !== typedName) return 0;
  return answer.isTerm && !asksMeaning ? WHOLE_TERM : WHOLE_TITLE;
}

/** The questions and entries that answer what was `typed`, best first. None if the best is weak. */
export function searchGuide(typed) {
  index ??= answers.map(describe);
  const words = wordsOf(typed).map((word, at, all) =>
    isUnknown(word) ? respell(word, at === all.length - 1) : word,
  );
  const { ideas, otherWords } = readIdeas(words);
  const [stems, name] = [stemsOf(words), nameIn(words)];
  const asksMeaning = /\b(what.?s|what (is|are)|mean|defin)/i.test(typed);
  const [best, ...others] = index
    .map((described) => {
      const { answer } = described;
      const score = ideaScore(answer, ideas) + sum(stems.map((stem) => wordScore(described, stem)));
      return { answer, score, rank: Math.max(score, nameScore(described, name, asksMeaning)) };
    })
    .sort((a, b) => b.rank - a.rank);

  // Each unknown word makes it likelier that the search is about something else.
  if (best.rank < LEAST_SCORE + otherWords.filter(isUnknown).length) return [];
  const least = Math.max(RUNNER_UP.score, RUNNER_UP.share * best.score);
  return [best, ...others.filter(({ rank }) => rank >= least)]
    .slice(0, MOST_ANSWERS)
    .map(({ answer }) => answer);
}
