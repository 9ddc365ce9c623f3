import * as fc from 'fast-check';
import { EVENT_TYPES } from '../../src/lacrosse';
import { answers, casesOf } from '../../src/screens/GuideScreen/prose/contents';
import { everydayWords } from '../../src/screens/GuideScreen/search/everydayWords';
import { searchGuide } from '../../src/screens/GuideScreen/search/searchGuide';
import { SEARCHES } from './guideSearches';

function idsOnFirstCard(typed) {
  const [first] = searchGuide(typed);
  return first ? [first, ...casesOf(first)].map(({ id }) => id) : [];
}

const testFinds = (pairs) =>
  test.each(pairs)('"%s" finds %s', (typed, id) => expect(idsOnFirstCard(typed)).toContain(id));

describe("in a parent's words", () =>
  testFinds(Object.entries(SEARCHES).flatMap(([id, all]) => all.map((typed) => [typed, id]))));

describe("a play's label, alone or asked about", () =>
  testFinds(
    Object.entries(EVENT_TYPES).flatMap(([type, { label, plural }]) =>
      [label, plural, `what is a ${label}?`].map((typed) => [typed, type]),
    ),
  ));

describe('words that look like their opposite', () =>
  testFinds([
    ['easy save', 'save'],
    ["didn't go in", 'save'],
    ['goalie got in front of it', 'save'],
    ["couldn't stop it", 'goal_against'],
    ["shot wasn't on net", 'wide'],
    ['saved but went out of bounds', 'save'],
    ["should've saved it", 'should_save_goal'],
    ['in off her stick', 'deflectedIn'],
    ['she saved it and picked it up', 'saveAndPickUp'],
    ['it went past the goal', 'wide'],
    ['do i use goal against or should save', 'should_save_goal'],
    ['we got scored on', 'goal_against'],
    ['we scored man up', 'team_goal'],
    ['backup goes in', 'goalieChange'],
    ['make a backup', 'backUp'],
    ['missed a play', 'missedPlay'],
    ['missed the cage', 'wide'],
    ['goalie picked off a pass', 'interception'],
  ]));

describe('who scored', () => {
  const OURS = ['we', 'our team', 'my team', 'our side', 'our boys', 'our girls', 'our middie'];
  const THEIRS = ['they', 'their team', 'the other team', 'the other side', 'the opposing team'];
  const SCORED = [
    'scored',
    'got a goal',
    'just got another goal',
    'got one',
    'got it in',
    'put it in the net',
  ];
  const CONCEDED = [
    'got scored on',
    'was scored on',
    'was scored on again',
    'gave up a goal',
    'let one in',
  ];

  test.each([
    ['whoseGoal', OURS, SCORED],
    ['whoseGoal', ['we'], ['got one back', 'get one']],
    ['whoseGoal', ['our goalie', 'my son', 'our man', 'our men'], ['scored', 'got a goal']],
    ['whoseGoal', ['their goalie', 'the other team', 'the other side'], CONCEDED],
    ['theyScored', [...THEIRS, 'their goalie'], SCORED],
    [
      'theyScored',
      [...OURS, ...THEIRS, 'our goalie'],
      ['got a goal against', 'got a goal against us'],
    ],
    ['theyScored', ['their attacker'], ['scored', 'got a goal', 'put it in the net']],
    ['theyScored', ['we', 'our team', 'our goalie', 'our kid', 'my daughter'], CONCEDED],
  ])('%s comes first for %j', (id, subjects, deeds) => {
    const searches = subjects.flatMap((who) => deeds.map((deed) => `${who} ${deed}`));
    expect(searches.filter((typed) => searchGuide(typed)[0]?.id !== id)).toEqual([]);
  });

  test.each(['the visitors scored', 'the home team scored', 'blue got a goal'])(
    '"%s" names no side, so its card has an ordinary goal for each',
    (typed) =>
      expect([
        expect.arrayContaining(['goal_against', 'ourGoalAfterAll']),
        expect.arrayContaining(['team_goal', 'theirGoalAfterAll']),
      ]).toContainEqual(idsOnFirstCard(typed)),
  );
});

describe('slips and other spellings', () =>
  testFinds([
    ['CROSS-BAR', 'pipe'],
    ['crosbar', 'pipe'],
    ['groundball', 'ground_ball'],
    ['mandown', 'man_down_goal_against'],
    ['penatly', 'man_up_save'],
    ['8m', 'freePositionShot'],
    ['forfe', 'forfeit'],
  ]));

const controls = [...new Set(answers.flatMap(casesOf).flatMap(({ control }) => control ?? []))];

test.each(controls)('the label "%s" finds a card that holds it', (label) =>
  expect(casesOf(searchGuide(label)[0]).map(({ control }) => control)).toContain(label),
);

test.each(answers.filter(({ isTerm }) => isTerm))('asking what $title is shows it', (term) =>
  expect(searchGuide(`what is a ${term.title}`).slice(0, 2)).toContain(term),
);

test.each(answers.filter(({ formula }) => formula))('$title is found by its name', (stat) =>
  expect(searchGuide(stat.title).slice(0, 2)).toContain(stat),
);

test('the way to the season and career totals is found', () =>
  expect(['season stats', 'career'].flatMap(idsOnFirstCard)).toEqual(['totals', 'totals']));

test('words that fit two opposite plays show both cards', () =>
  expect(searchGuide('picked off').map(({ id }) => id)).toEqual(['wonBall', 'lostBall']));

test('a plain request brings no unrelated cards', () =>
  expect(searchGuide('delete game')).toHaveLength(1));

test.each(['', '  ?!', 'the of and', 'xylophone', '([', 'where to buy a helmet', 'dark mode'])(
  '%j finds no answer',
  (typed) => expect(searchGuide(typed)).toEqual([]),
);

test('any text can be searched for', () =>
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (typed) => searchGuide(typed).length <= 3),
    { seed: 2027, numRuns: 100 },
  ));

test('the cards use every idea, and no other', () => {
  const used = answers.flatMap(({ ideas = {}, alongWith = [] }) => [
    ...Object.keys(ideas),
    ...alongWith,
  ]);
  expect(new Set(used)).toEqual(new Set(Object.keys(everydayWords)));
});
