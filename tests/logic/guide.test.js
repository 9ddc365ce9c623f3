import * as fc from 'fast-check';
import { EVENT_TYPE_IDS, formatScore, ggsItems, statsOf } from '../../src/lacrosse';
import { situationGroups } from '../../src/screens/GuideScreen/prose/situations';

const eventsOf = (types) => types.map((type) => ({ type }));
const cases = situationGroups.flatMap((group) => group.cases);

const NOTHING = {
  saves: 0,
  goalsAgainst: 0,
  shots: 0,
  savePct: null,
  clearPct: null,
  ggs: 0,
  score: '0–0',
};
const SAVE = { saves: 1, shots: 1, savePct: 100, ggs: 1 };
const GOAL = { goalsAgainst: 1, shots: 1, savePct: 0, ggs: -1, score: '0–1' };
const EXPECTED = {
  stop: SAVE,
  pipe: NOTHING,
  wide: NOTHING,
  block: NOTHING,
  shortSave: { ...SAVE, counts: { man_up_save: 1 } },
  ontoPipe: SAVE,
  rebound: { saves: 1, goalsAgainst: 1, shots: 2, savePct: 50, ggs: 0, score: '0–1' },
  deflection: GOAL,
  soft: { ...GOAL, ggs: -2 },
  shortGoal: { ...GOAL, counts: { man_down_goal_against: 1 } },
  softShort: { ...GOAL, ggs: -2 },
  ownGoal: GOAL,
  emptyNet: GOAL,
  wavedOff: NOTHING,
  weScore: { score: '1–0' },
  saveAndClear: { ...SAVE, clearPct: 100, ggs: 2 },
  outletLost: { clearPct: 0, ggs: -1 },
  behindCage: { ggs: 1, counts: { ground_ball: 1 } },
  check: { ggs: 2, counts: { caused_turnover: 1, ground_ball: 1 } },
  stripped: { ggs: -1, counts: { turnover: 1 } },
  goalieChange: NOTHING,
  newPeriod: NOTHING,
  secondOvertime: NOTHING,
};

test('every situation in the guide has an expected result', () =>
  expect(cases.map(({ id }) => id).sort()).toEqual(Object.keys(EXPECTED).sort()));

test.each(cases)('$what', ({ id, taps }) => {
  const events = eventsOf(taps);
  const result = { ...statsOf(events), score: formatScore({ events }) };
  expect(result).toMatchObject({ ...NOTHING, ...EXPECTED[id] });
});

test('the lines of a GGS breakdown add up to the formula', () =>
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...EVENT_TYPE_IDS), { maxLength: 120, size: 'max' }),
      (taps) => {
        const count = (...types) => taps.filter((type) => types.includes(type)).length;
        const saves = count('save', 'man_up_save');
        const goalsAgainst = count('goal_against', 'should_save_goal', 'man_down_goal_against');
        const formula =
          saves +
          count('ground_ball', 'caused_turnover', 'clear') -
          goalsAgainst -
          count('should_save_goal', 'turnover', 'failed_clear');

        const { counts, ggs } = statsOf(eventsOf(taps));
        expect(ggsItems(counts).reduce((total, item) => total + item.points, 0)).toBe(formula);
        expect(ggs).toBe(formula);
      },
    ),
    { seed: 2026, numRuns: 200 },
  ));
