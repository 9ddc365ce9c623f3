import { EVENT_TYPE_IDS, gameStats, scoreOf } from '../../src/lacrosse';
import { describeEffect } from '../../src/screens/GuideScreen/effect';
import { answerAbout, answers, casesOf } from '../../src/screens/GuideScreen/prose/contents';
import { strings } from '../../src/strings';
import { gameOf } from '../support/scriptedGame';

// The right answer to each case, kept apart from the prose so that an edit cannot change one unseen.
const RIGHT_TAPS = {
  save: 'save stuck outAfterAll saveAndHold',
  goal_against: `goal_against inAfterAll deflectedIn hardShot fiveHole ownGoal emptyNet twoPoints
    unseenGoal theirGoalAfterAll`,
  should_save_goal: 'should_save_goal softWhileShort',
  man_up_save: 'man_up_save',
  man_down_goal_against: 'man_down_goal_against goalWhileShort',
  team_goal: 'team_goal unseenTeamGoal ourGoalAfterAll',
  clear: 'clear',
  failed_clear: 'failed_clear giveaway creaseCount',
  turnover: 'turnover',
  ground_ball: 'ground_ball',
  caused_turnover: 'caused_turnover',
  'save or goal_against': 'theyAreShort bothAreShort flagDown shotInTime freePositionShot',
  'man_up_save or man_down_goal_against': 'freePositionShort',
  'save save': 'twoSaves',
  'save goal_against': 'reboundGoal',
  'save ground_ball': 'saveAndPickUp',
  'save clear': 'saveAndClear',
  'clear team_goal': 'goalieScores',
  'failed_clear goal_against': 'giveawayGoal',
  'caused_turnover ground_ball': 'interception',
  '': `defender pipe wide caughtWide penaltyItself lateShot wavedOff attackerInCrease shootingSpace
    clearAtHorn otherClear uncontested endLine notTheGoalie unseenPlay timeout forfeit`,
};

const cases = answers.flatMap(casesOf);
const tapCases = cases.filter(({ taps, oneOf }) => taps || oneOf);
const scriptsOf = ({ taps, oneOf }) => oneOf ?? [taps.join(' ')];

/** Adds up the effects that a card prints for some plays. */
function statedEffect(script) {
  const total = { Saves: 0, GA: 0, SOG: 0, GGS: 0, 'Your score': 0 };
  for (const type of script.match(/\w+/g) ?? []) {
    for (const part of describeEffect(type).split(' · ')) {
      const [name, change] = part.split('\u00A0');
      total[name] += Number(change.replace('−', '-'));
    }
  }
  return total;
}

test('every case gives the right taps', () => {
  const expected = Object.entries(RIGHT_TAPS).flatMap(([taps, ids]) =>
    ids.split(/\s+/).map((id) => [id, taps]),
  );
  const given = tapCases.map((each) => [each.id, scriptsOf(each).join(' or ')]);
  expect(Object.fromEntries(given)).toEqual(Object.fromEntries(expected));
});

test.each(tapCases)('$id has, in a real game, the effect that its card states', (situation) => {
  for (const script of scriptsOf(situation)) {
    const game = gameOf(script);
    const { saves, goalsAgainst, shots, ggs } = gameStats(game);
    expect(statedEffect(script)).toEqual({
      Saves: saves,
      GA: goalsAgainst,
      SOG: shots,
      GGS: ggs,
      'Your score': scoreOf(game).team,
    });
  }
});

test.each(answers.filter(({ question }) => question))('$id contrasts its cases', (question) => {
  const given = casesOf(question).map(({ taps, oneOf, control }) =>
    String(taps ?? oneOf ?? control),
  );
  expect(new Set(given).size).toBeGreaterThan(1);
});

/** Every string in the app. One that takes a period or a name is given as its source. */
const wordingIn = (value) =>
  typeof value === 'object' ? Object.values(value).flatMap(wordingIn) : String(value);

test('every control that the Guide names is labeled so in the app', () => {
  const wording = wordingIn(strings);
  const quoted = JSON.stringify(answers).match(/(?<=“)[^”]+/g);
  const labels = [...quoted, ...cases.flatMap(({ control }) => control ?? [])];
  const isInApp = (label) =>
    wording.includes(label) ||
    wording.some((text) => text.includes(`\`${label.replace(' Q2', '')} $`));
  expect(labels.filter((label) => !isInApp(label))).toEqual([]);
});

test('no two answers or cases share an id', () => {
  const ids = [...answers, ...cases].map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
});

test.each([...EVENT_TYPE_IDS, ...Object.keys(strings.stats.names), 'ggs', 'savePctByPeriod'])(
  'a link to %s has an answer',
  (id) => expect(answerAbout(id)).toBeDefined(),
);

test("the glossary explains a newcomer's words", () =>
  expect(answers.filter(({ isTerm }) => isTerm).map(({ title }) => title)).toEqual(
    expect.arrayContaining([
      'Clear',
      'Ground ball',
      'Face-off',
      'Draw',
      'End line',
      'Card',
      'Pipe',
    ]),
  ));
