import { EVENT_TYPE_IDS, formatScore, statsOf } from '../../src/lacrosse';
import { describeEffect } from '../../src/screens/GuideScreen/effect';
import { entries, sectionOf } from '../../src/screens/GuideScreen/prose/sections';
import { searchGuide } from '../../src/screens/GuideScreen/search';
import { strings } from '../../src/strings';

// What each situation must do to a game: its score, and the effect that the Guide states.
const NOTHING = ['0–0', ''];
const SAVE = ['0–0', 'Saves +1 · SOG +1 · GGS +1'];
const SAVE_AND_MORE = ['0–0', 'Saves +1 · SOG +1 · GGS +2'];
const GOAL = ['0–1', 'GA +1 · SOG +1 · GGS −1'];
const SOFT_GOAL = ['0–1', 'GA +1 · SOG +1 · GGS −2'];
const GOOD = ['0–0', 'GGS +1'];
const TWO_GOOD = ['0–0', 'GGS +2'];
const BAD = ['0–0', 'GGS −1'];

// And two ways that a scorer might ask for it.
const SITUATIONS = {
  save: [SAVE, 'stopped a shot', 'kick save'],
  pipe: [NOTHING, 'post', 'CROSS-BAR'],
  wide: [NOTHING, 'missed the cage', 'shot goes high'],
  caughtWide: [NOTHING, 'caught a wide shot', 'goalie catches one going wide'],
  block: [NOTHING, 'blocked', 'defenseman blocks shots'],
  ontoPipe: [SAVE, 'tipped onto the post', 'deflects it over'],
  stuck: [SAVE, 'ball stuck in pads', 'lodged'],
  twoSaves: [['0–0', 'Saves +2 · SOG +2 · GGS +2'], 'double save', 'two saves'],
  lateShot: [NOTHING, 'after the whistle', 'buzzer'],
  goal_against: [GOAL, 'they scored', 'opponent scores'],
  should_save_goal: [SOFT_GOAL, 'soft goals', 'should have had it'],
  hardShot: [GOAL, 'screened shot', 'breakaway'],
  fiveHole: [GOAL, 'five-hole', 'between the legs'],
  deflection: [GOAL, 'got a piece', 'trickled in'],
  pipeIn: [GOAL, 'off the post and in', 'ricochet'],
  rebound: [['0–1', 'Saves +1 · GA +1 · SOG +2'], 'rebound goal', 'second chance'],
  ownGoal: [GOAL, 'own goal', 'defender knocks it in'],
  emptyNet: [GOAL, 'empty-net', 'goalie pulled'],
  wavedOff: [NOTHING, 'waved off', 'disallowed'],
  attackerInCrease: [NOTHING, 'crease violation', 'crease dive'],
  twoPoints: [GOAL, 'PLL', '2 point goal'],
  team_goal: [['1–0', 'Your score +1'], 'we scored', 'our goal'],
  goalieScores: [['1–0', 'GGS +1 · Your score +1'], 'goalie scores', 'coast to coast'],
  man_up_save: [SAVE, 'EMO', 'man up save'],
  man_down_goal_against: [GOAL, 'mandown goal', 'power play goal'],
  softShort: [SOFT_GOAL, 'soft goal man down', 'easy goal during penalty'],
  weHaveExtra: [SAVE, 'we are man up', 'our power play'],
  flagDown: [GOAL, 'flag down', 'penalty expired'],
  goaliePenalty: [NOTHING, 'goalie penalty', 'keeper sent off'],
  freePositionSave: [SAVE, '8 meter', 'free position save'],
  freePositionGoal: [GOAL, '8m goal', 'eight-meter'],
  cardSave: [SAVE, 'card', 'yellow cards'],
  draw: [NOTHING, 'face off', 'draw control'],
  clear: [GOOD, 'successful clear', 'outlet upfield'],
  clearEnds: [GOOD, 'when does a clear count', 'midfield line'],
  saveAndClear: [SAVE_AND_MORE, 'save and clear', 'save then outlet'],
  failed_clear: [BAD, 'outlet intercepted', 'threw it away'],
  teammateLoses: [BAD, 'offsides', 'middie dropped the pass'],
  creaseCount: [BAD, '4 seconds', 'too long in the crease'],
  stripped: [BAD, 'goalie stripped', 'drops the ball'],
  otherClear: [NOTHING, 'defender clears', 'team clear'],
  clearAtHorn: [NOTHING, 'period ends during clear', 'horn while clearing'],
  ground_ball: [GOOD, 'groundball', 'loose balls'],
  uncontested: [NOTHING, 'nobody near', 'uncontested'],
  saveAndPickUp: [SAVE_AND_MORE, 'own rebound', 'save then contested pickup'],
  interception: [TWO_GOOD, 'picked off', 'interceptions'],
  caused_turnover: [GOOD, 'knocked down pass', 'takeaway'],
  check: [TWO_GOOD, 'stick check', 'checks and scoops'],
  endLine: [NOTHING, 'endline', 'backs up the shot'],
  turnover: [BAD, 'giveaway', 'loses it past midfield'],
  goalieChange: [NOTHING, 'substitute', 'backup goes in'],
  newPeriod: [NOTHING, 'half time', 'quarter ends'],
  secondOvertime: [NOTHING, 'double overtime', 'sudden death'],
  shootout: [NOTHING, 'braveheart', 'shoot-out'],
  stepAway: [NOTHING, 'rain delay', 'battery'],
  wrongTap: [NOTHING, 'wrong button', 'undo'],
  olderPlay: [NOTHING, 'edit an earlier play', 'delete play'],
  missedPlay: [NOTHING, 'forgot to tap', 'missed a play'],
  missedSwitch: [NOTHING, 'forgot to switch', 'wrong goalie'],
  missedPeriod: [NOTHING, 'forgot to change the quarter', 'missed period'],
  earlyPeriod: [NOTHING, 'period by mistake', 'go back a quarter'],
};

const situations = entries.filter(({ taps, control }) => taps || control);
const topThree = (question) =>
  searchGuide(question)
    .slice(0, 3)
    .map(({ id }) => id);

test('every situation is listed here, once', () => {
  expect(situations.map(({ id }) => id)).toEqual(Object.keys(SITUATIONS));
  expect(new Set(entries.map(({ id }) => id)).size).toBe(entries.length);
});

describe.each(situations)('$title', ({ id, taps = [] }) => {
  const [[score, effect], ...questions] = SITUATIONS[id];

  test('has the effect that it states', () => {
    const events = taps.map((type) => ({ type }));
    expect([formatScore({ events }), describeEffect(taps).replaceAll('\u00A0', ' ')]).toEqual([
      score,
      effect,
    ]);
    if (EVENT_TYPE_IDS.includes(id)) expect(statsOf(events).counts[id]).toBe(1);
  });

  test.each(questions)('is among the first three answers to "%s"', (question) =>
    expect(topThree(question)).toContain(id),
  );
});

test.each([...EVENT_TYPE_IDS, ...Object.keys(strings.stats.names), 'ggs', 'savePctByPeriod'])(
  'a link to %s has an entry',
  (id) => expect(sectionOf(id)).toBeDefined(),
);

test.each(['pipe', 'cage', 'crease', 'outlet', 'check', 'screen', 'ride', 'penalty box'])(
  'the glossary explains %s',
  (word) =>
    expect(searchGuide(`what is a ${word}`).map(({ title }) => title.toLowerCase())).toContain(
      word,
    ),
);

test.each(['', '  ?!', 'the of and', 'xylophone', '(['])('%j finds nothing', (question) =>
  expect(searchGuide(question)).toEqual([]),
);
