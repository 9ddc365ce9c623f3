import {
  clockAsTyped,
  daysInOrder,
  formatDayAndTime,
  gameForm,
  goalieForm,
  goalieName,
  isLargerThan,
  isOwnTeam,
  nameKey,
  placeOutside,
  recordNamed,
  rosterNames,
  seasonAround,
  seasonForm,
  seasonOn,
  splitName,
  teamForm,
  teamName,
  toInstant,
  toJsDate,
  toLocalMinute,
  typedClock,
  usesRecord,
} from '../../src/lacrosse';
import { strings } from '../../src/strings';
import { gameOf } from '../support/scriptedGame';

test.each([
  ['  St.  Mary’s ', "st. mary's", true],
  ['“Blue” – 2028', '"blue"-2028', true],
  ['Montre\u0301al\u200B', 'MONTRÉAL', true],
  ['Marys', "Mary's", false],
  ['Blue', '"Blue"', false],
  ['U14', 'U-14', false],
])('%j and %j are one name: %s', (a, b, isSame) => expect(nameKey(a) === nameKey(b)).toBe(isSame));

test('a typed name finds its record, preferring one that is not archived', () => {
  const records = [{ name: 'Summit', archived: true }, { name: 'summit ' }, { label: 'Fall' }];
  expect(['SUMMIT', 'fall', 'Other'].map((name) => recordNamed(records, name))).toEqual([
    records[1],
    records[2],
    undefined,
  ]);
  expect(recordNamed([records[0]], 'Summit')).toBe(records[0]);
});

test('goalies who share a name get their jerseys, and a name is never blank', () => {
  const names = rosterNames({
    teams: [{ id: 't', name: '\u200B' }],
    goalies: [
      { id: 'a', name: 'Sam', jersey: 0 },
      { id: 'b', name: 'sam', jersey: 30 },
      { id: 'c', name: 'Alex', jersey: 4 },
    ],
    seasons: [{ id: 's', label: 'Fall' }],
  });
  expect(names).toEqual({
    teams: { t: 'No name' },
    goalies: { a: 'Sam #0', b: 'sam #30', c: 'Alex' },
    seasons: { s: 'Fall' },
  });
  expect([teamName(names, 'x'), goalieName(names, 'x')]).toEqual([
    'Unknown team',
    'Unknown goalie',
  ]);
});

test.each([
  ['Harbor City Elite 2028 White', ['Harbor City Elite', ' 2028 White']],
  ['Northern Lights 2028/29 Blu', ['Northern Lights', ' 2028/29 Blu']],
  ['Team Massachusetts', ['Team Massachusetts', '']],
  ['Harbor-City-2028-White', ['Harbor-City', '-2028-White']],
  ['Summit', ['Summit', '']],
])('%s keeps its end', (name, parts) => expect(splitName(name)).toEqual(parts));

test.each([
  ['teams', 'us', true],
  ['teams', 'them', true],
  ['teams', 'A', false],
  ['goalies', 'C', true],
  ['goalies', 'us', false],
  ['seasons', 'spring', true],
  ['seasons', 'us', false],
])('a game uses %s %s: %s', (kind, id, uses) =>
  expect(usesRecord(gameOf('', { seasonId: 'spring' }), kind, id)).toBe(uses),
);

describe('forms', () => {
  const FORMS = {
    team: [teamForm, { name: 'Riverside', kind: 'own', benchmarkGame: '', benchmarkLevel: '' }],
    goalie: [goalieForm, { name: 'Sam', jersey: '', gradYear: '', teamId: '', hand: '' }],
    season: [seasonForm, { label: 'Fall', startDate: '2026-09-01', endDate: '2026-09-01' }],
    game: [
      gameForm,
      {
        teamId: 'us',
        opponentName: 'Summit',
        opponentId: '',
        startedAt: '2026-04-11T15:00',
        location: '',
        seasonId: '',
        homeAway: 'home',
        goalieIds: ['A'],
        activeGoalieId: 'A',
        periodFormat: '',
        periodMinutes: '',
        notes: '',
      },
    ],
  };
  const submit = (form, fields) => FORMS[form][0].safeParse({ ...FORMS[form][1], ...fields });
  const { rules } = strings;

  test.each([
    ['team', { name: ' Riverside ' }, { name: 'Riverside' }],
    [
      'team',
      { kind: 'opponent', benchmarkGame: 'girls', benchmarkLevel: 'youth' },
      { benchmarkLevel: 'youth' },
    ],
    [
      'goalie',
      { jersey: ' 00 ', gradYear: '2031', hand: 'left' },
      { jersey: 0, gradYear: 2031, hand: 'left' },
    ],
    ['goalie', { jersey: ' ', hand: 'right' }, { jersey: undefined }],
    ['season', {}, { endDate: '2026-09-01' }],
    ['game', { homeAway: 'away', goalieIds: ['A', 'B'] }, { periodMinutes: undefined }],
    ['game', { periodFormat: 'halves', periodMinutes: '25' }, { periodMinutes: 25 }],
  ])('the %s form takes %j', (form, fields, values) =>
    expect(submit(form, fields).data).toMatchObject(values),
  );

  test.each([
    ['team', { name: '\u200B ' }, 'name', rules.blank],
    ['team', { name: 'x'.repeat(61) }, 'name', rules.tooLong(60)],
    ['team', { name: 'Montr\uFFFDal' }, 'name', rules.garbled],
    ['team', { benchmarkGame: 'girls' }, 'benchmarkLevel', rules.gameAndLevel],
    ['team', { benchmarkLevel: 'youth' }, 'benchmarkGame', rules.gameAndLevel],
    ['goalie', { jersey: '100' }, 'jersey', rules.wholeNumber(0, 99)],
    ['goalie', { jersey: '1e1' }, 'jersey', rules.wholeNumber(0, 99)],
    ['season', { endDate: '2026-08-31' }, 'endDate', rules.endBeforeStart],
    ['season', { startDate: '' }, 'startDate', rules.day],
    ['game', { teamId: '' }, 'teamId', rules.chooseTeam],
    ['game', { goalieIds: [] }, 'goalieIds', rules.chooseGoalie],
    ['game', { startedAt: '12026-04-11T15:00' }, 'startedAt', rules.dayAndTime],
    ['game', { startedAt: '2026-04-11T15:00Z' }, 'startedAt', rules.dayAndTime],
    ['game', { periodMinutes: '0' }, 'periodMinutes', rules.wholeNumber(1, 60)],
  ])('the %s form refuses %j', (form, fields, field, message) =>
    expect(submit(form, fields).error.issues).toMatchObject([{ path: [field], message }]),
  );
});

describe('a clock time typed as minutes and seconds', () => {
  test.each([
    [clockAsTyped(), undefined],
    [clockAsTyped(725), 725],
    [{ minutes: ' 4 ', seconds: '' }, 240],
    [{ minutes: '', seconds: ' 7 ' }, 7],
  ])('%j is %s seconds', (typed, seconds) => expect(typedClock.parse(typed)).toBe(seconds));

  test.each([
    { minutes: '100', seconds: '' },
    { minutes: '1', seconds: '60' },
  ])('%j is refused', (typed) =>
    expect(typedClock.safeParse(typed).error.issues).toMatchObject([
      { message: strings.rules.clock },
    ]),
  );
});

test('a local minute survives a trip through an instant', () => {
  const instant = toInstant('2026-04-11T15:05');
  expect([toLocalMinute(instant), formatDayAndTime(instant)]).toEqual([
    '2026-04-11T15:05',
    'Apr 11, 2026, 3:05 PM',
  ]);
  expect(toJsDate('2026-04-11T15:05').toISOString()).toBe(instant);
});

test('a new season is the calendar year, and includes both of its ends', () => {
  const season = seasonAround('2026-06-15T12:00:00Z');
  expect(season).toEqual({ label: '2026 season', startDate: '2026-01-01', endDate: '2026-12-31' });
  const days = ['2025-12-31T23:59', '2026-01-01T00:00', '2026-12-31T23:59', '2027-01-01'];
  expect(days.map((day) => placeOutside(season, day))).toEqual(['before', null, null, 'after']);
  expect([daysInOrder('', '2026-01-01'), daysInOrder('2026-01-01', '')]).toEqual([true, true]);
});

test.each([
  ['2026-05-31T23:59', 'fall', 'spring'],
  ['2026-05-31T23:59', 'year', 'year'],
  ['2026-06-01T00:00', 'spring', 'year'],
  ['2026-09-01T00:00', '', 'fall'],
  ['2027-01-01T00:00', 'fall', undefined],
  ['', 'fall', undefined],
])('on %j, a game of the season %j belongs to %j', (minute, chosenId, id) => {
  const seasons = [
    { id: 'fall', startDate: '2026-09-01', endDate: '2026-11-30' },
    { id: 'year', startDate: '2026-01-01', endDate: '2026-12-31' },
    { id: 'spring', startDate: '2026-03-01', endDate: '2026-05-31', active: true },
  ];
  expect(seasonOn(seasons, minute, chosenId)?.id).toBe(id);
});

test('size is counted in UTF-8 bytes', () => {
  expect(
    [
      ['abc', 3],
      ['abcd', 3],
      ['é', 2],
      ['€', 2],
      ['€', 3],
    ].map((args) => isLargerThan(...args)),
  ).toEqual([false, true, false, true, false]);
  expect([{ kind: 'own' }, { kind: 'opponent' }].map(isOwnTeam)).toEqual([true, false]);
});
