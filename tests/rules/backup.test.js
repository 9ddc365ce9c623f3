import { buildBackup, mergeBackup, parseBackup, previewImport } from '../../src/lacrosse';
import { strings } from '../../src/strings';
import { gameOf, linesOf, playOn } from '../support/scriptedGame';

const AT = '2026-04-11T15:00:00.000Z';
const named = (id, fields) => ({ id, name: id, archived: false, createdAt: AT, ...fields });
const season = (id, active) => ({
  id,
  label: id,
  startDate: '2026-03-01',
  endDate: '2026-06-30',
  active,
});
const NO_RECORDS = { teams: [], goalies: [], seasons: [], games: [] };
const EMPTY = { ...NO_RECORDS, preferences: { placementPrompt: 'never' } };
const NO_WRITES = { ...NO_RECORDS, preferences: {}, merges: [], seasonMoves: [] };
const DEVICE = {
  teams: [
    named('us', { kind: 'own', benchmarkGame: 'girls', benchmarkLevel: 'youth' }),
    named('them', { kind: 'opponent' }),
  ],
  goalies: [
    named('A', { jersey: 0, gradYear: 2031, hand: 'left', teamId: 'us' }),
    named('B'),
    named('C', { archived: true }),
  ],
  seasons: [season('spring', true)],
  games: [
    gameOf('save/low_left ours B@5:00 goal + C + clear', {
      seasonId: 'spring',
      location: 'Field 2',
      notes: 'Wet',
      untappedGoals: 2,
      periodFormat: 'halves',
      periodMinutes: 20,
      ending: { period: 5, clock: 5999 },
      untappedGoalsAgainst: 1,
      isScoreConfirmed: true,
    }),
  ],
  preferences: {
    benchmarkGame: 'boys',
    benchmarkLevel: 'college',
    benchmarkChosen: true,
    placementPrompt: 'goals',
    lastBackupAt: '2026-04-11T17:00:00.000Z',
  },
};
const fileOf = (records) => JSON.parse(buildBackup({ ...DEVICE, ...records }, AT));
const FILE = fileOf();
const read = (file, device) => parseBackup(JSON.stringify(file), device);
const merge = (file, device, takesFile) =>
  mergeBackup(read(file, device).records, device, takesFile);
const withFirst = (kind, fields) => ({
  ...FILE,
  [kind]: [{ ...FILE[kind][0], ...fields }, ...FILE[kind].slice(1)],
});

test('every field survives a round trip, and only the preferences that travel', () => {
  const file = fileOf({ preferences: { ...DEVICE.preferences, lastFilters: { status: 'final' } } });
  expect(file).toMatchObject({
    format: 'goalie-tracker-backup',
    version: 3,
    exportedAt: AT,
    games: [{ teamGoals: 3 }],
  });
  expect(read(file).counts).toEqual({ teams: 2, goalies: 3, seasons: 1, games: 1, events: 4 });
  expect(merge(file, EMPTY)).toStrictEqual({ ...NO_WRITES, ...DEVICE });
  expect(parseBackup(`\uFEFF ${JSON.stringify(file)}\r\n`)).toEqual(read(file));
});

test.each([
  ['2026-04-11T15:00:00Z', AT],
  ['2026-04-11 15:00:00.000Z', AT],
  ['2026-04-11T11:00:00-04:00', AT],
  ['2026-04-11T17:00:00.000+0200', AT],
  ['+010000-01-01T04:30:00.000Z', '+010000-01-01T04:30:00.000Z'],
])('%s is read as %s', (createdAt, instant) =>
  expect(read(withFirst('events', { createdAt })).records.events[0].createdAt).toBe(instant),
);

test('null or nothing stands for an optional field, and unknown keys are dropped', () => {
  const goalie = { id: 'A', name: 'A', createdAt: AT, jersey: null, color: 'blue' };
  expect(read({ ...FILE, goalies: [goalie], preferences: null }).records).toMatchObject({
    preferences: {},
  });
  expect(read({ ...FILE, goalies: [goalie] }).records.goalies[0]).toStrictEqual(named('A'));
});

const { backup, rules, limits } = strings;

test.each([
  [
    'events',
    { createdAt: '2026-04-11T15:00:00' },
    `Event 1: createdAt is "2026-04-11T15:00:00". ${rules.instant}`,
  ],
  ['events', { createdAt: '2026-02-30T15:00:00Z' }, rules.instant],
  ['events', { createdAt: '+010000-13-01T04:30:00.000Z' }, rules.instant],
  ['events', { createdAt: '+020000-01-01T04:30:00.000Z' }, rules.instant],
  ['events', { createdAt: 5 }, rules.instant],
  ['events', { id: '__proto__' }, `Event 1: id is "__proto__". ${rules.id}`],
  ['events', { goalieId: 'constructor' }, rules.id],
  ['events', { goalieId: 7 }, rules.id],
  ['events', { id: 'p2' }, 'Event 2 has a repeated id, p2.'],
  ['events', { gameId: 'lost' }, backup.strayEvent('Event 1')],
  ['events', { type: undefined }, 'Event 1: type is missing.'],
  ['events', { placement: 'top' }, 'Event 1: placement is "top". It must be one of: high_left,'],
  ['events', { type: 'clear' }, `Event 1: placement is "low_left". ${rules.shotsOnly}`],
  ['events', { period: 3 }, backup.notHalves('Game 1')],
  ['events', { period: 6 }, rules.wholeNumber(1, 5)],
  [
    'games',
    { goalieChanges: [{ goalieId: 'A', period: 1 }] },
    'Game 1: goalieChanges.0.position is missing.',
  ],
  ['games', { goalieChanges: [7] }, rules.record],
  ['games', { goalieIds: 'A' }, rules.list],
  ['games', { overtimeSeconds: 6001 }, rules.wholeNumber(0, 6000)],
  ['games', { teamGoals: -1 }, rules.wholeNumber(0, 4000)],
  ['goalies', { mergedIds: ['B'] }, 'Goalie 2 has a repeated id, B.'],
  ['seasons', { mergedIds: [7] }, rules.id],
  ['goalies', { hand: 'both' }, rules.oneOf(['left', 'right'])],
  ['goalies', { archived: 'no' }, rules.flag],
  ['teams', { name: 4 }, rules.text],
  ['teams', { name: ' ' }, rules.blank],
])('%s with %j are refused by name', (kind, fields, cause) =>
  expect(read(withFirst(kind, fields))).toEqual({
    ok: false,
    cause: expect.stringContaining(cause),
  }),
);

test.each([
  ['cut off', JSON.stringify(FILE).slice(0, 99), backup.notJson],
  ['of another format', 'null', backup.otherFormat],
  ['of a newer version', JSON.stringify({ ...FILE, version: 4 }), backup.newerVersion],
  [
    'with a version in words',
    JSON.stringify({ ...FILE, version: '3' }),
    `The file: version is "3". ${rules.wholeNumber(0, 3)}`,
  ],
  ['with no games', JSON.stringify({ ...FILE, games: undefined }), 'The file: games is missing.'],
  ['over 64 MB', ' '.repeat(64 * 1024 * 1024 + 1), limits.backupToRead(64)],
  ['of a million lists', '[{'.repeat(500_001), limits.backupParts(1_000_000, 7_000_000)],
  ['of millions of values', ','.repeat(7_000_001), limits.backupParts(1_000_000, 7_000_000)],
])('a file %s is refused', (_, text, cause) =>
  expect(parseBackup(text)).toEqual({ ok: false, cause }),
);

test('a game holds 2,000 plays and no more', () => {
  const withPlays = (length) =>
    read({
      ...FILE,
      events: Array.from({ length }, (_, id) => ({ ...FILE.events[0], id: `${id}` })),
    });
  expect([withPlays(2000).ok, withPlays(2001).cause]).toEqual([true, limits.eventsPerGame(2000)]);
});

test.each(['teams', 'goalies', 'seasons', 'games', 'events'])(
  'a file has a limit on its %s',
  (kind) =>
    expect(read({ ...FILE, [kind]: Array(1_000_001).fill(0) }).cause).toMatch(
      `The file: ${kind} is a list. It is over the limit of`,
    ),
);

test.each([
  ['teams', 'mergedIds'],
  ['goalies', 'mergedIds'],
  ['seasons', 'mergedIds'],
  ['games', 'goalieIds'],
  ['games', 'timeline'],
  ['games', 'goalieChanges'],
  ['games', 'switches'],
])('%s have a limit on their %s', (kind, field) =>
  expect(read(withFirst(kind, { [field]: Array(50_001).fill({}) })).cause).toMatch(
    `${field} is a list. It is over the limit of`,
  ),
);

test('a backup too large to import is not written', () =>
  expect(() => fileOf({ teams: [named('x'.repeat(64 * 1024 * 1024))] })).toThrow(
    limits.backupToWrite(64),
  ));

test("a play that another of the device's games holds is refused", () => {
  const device = { ...DEVICE, games: [gameOf('save', { id: 'other' })] };
  expect(read(FILE, device).cause).toBe(backup.borrowedId('p1'));
});

test('plays without their game leave the device alone', () => {
  const { records } = read({ ...FILE, games: [] }, DEVICE);
  expect([records.eventsLeftOut, mergeBackup(records, DEVICE).games]).toEqual([4, []]);
  expect(read(FILE).records.eventsLeftOut).toBe(0);
});

describe('an older backup', () => {
  const { teams, goalies, seasons, ...older } = FILE;
  const namesIn = (records) =>
    records.map(({ id, name, kind }) => [id, name, kind].join(' ').trim());

  test('gets its roster back from the names it has, in order of appearance', () => {
    const games = [
      { ...older.games[0], goalieIds: ['D'], opponentName: 'Summit', goalieName: 'Cy' },
    ];
    const events = older.events.map((event) => ({
      ...event,
      goalieName: event.id === 'p1' ? 'Ava' : event.id === 'p2' ? 'Later' : '',
    }));
    const merged = merge({ ...older, version: 0, games, events }, EMPTY);
    expect(namesIn(merged.teams)).toEqual(['us Team 1 own', 'them Summit opponent']);
    expect(namesIn(merged.goalies)).toEqual(['D Goalie 1', 'C Cy', 'A Ava', 'B Goalie 2']);
    expect([...merged.teams, ...merged.goalies]).toMatchObject(
      Array(6).fill({ archived: false, createdAt: AT }),
    );
    const { seasonId, ...game } = DEVICE.games[0];
    expect(merged.games).toStrictEqual([{ ...game, goalieIds: ['D', 'A', 'B', 'C'] }]);
  });

  test('never overwrites the roster or drops a season that the device has', () =>
    expect(
      merge(
        { ...older, games: [{ ...older.games[0], teamName: 'Old' }] },
        { ...DEVICE, games: [] },
      ),
    ).toEqual({ ...NO_WRITES, games: DEVICE.games }));

  test('has its switches made into lines, for goalies that nothing else names', () => {
    const game = {
      ...older.games[0],
      timeline: undefined,
      teamGoals: 0,
      switches: [{ goalieId: 'E', period: 1 }],
    };
    const merged = merge({ ...older, games: [game], events: [] }, EMPTY);
    expect([linesOf(merged.games[0]), merged.goalies.at(-1).id]).toEqual(['>E H2 OT', 'E']);
    expect(merged.games[0]).not.toHaveProperty('untappedGoals');
  });

  test('leaves a goalie of an unknown team in none', () =>
    expect(merge(withFirst('goalies', { teamId: 'lost' }), EMPTY).goalies[0]).not.toHaveProperty(
      'teamId',
    ));
});

describe('against what the device has', () => {
  const [game] = DEVICE.games;
  const copyAt = (hour) => ({
    ...playOn(game, 'save'),
    updatedAt: `2026-04-11T${hour}:00:00.000Z`,
  });

  test('its own backup changes nothing', () => expect(merge(FILE, DEVICE)).toEqual(NO_WRITES));

  test('records are counted as new, changed and the same', () => {
    const file = fileOf({
      goalies: [named('A'), ...DEVICE.goalies.slice(1), named('D')],
      games: [copyAt(18)],
    });
    const { counts, conflicts } = previewImport(read(file, DEVICE).records, DEVICE);
    expect(counts.map((count) => Object.values(count).join(' '))).toEqual([
      'teams 0 0 2',
      'goalies 1 1 2',
      'seasons 0 0 1',
      'games 0 1 0',
      'events 1 0 4',
    ]);
    expect(conflicts).toMatchObject([
      { fromFile: named('A'), onDevice: DEVICE.goalies[0], takesFile: true },
      { fromFile: copyAt(18), onDevice: game, takesFile: true },
    ]);
    expect(merge(file, DEVICE).goalies).toEqual([named('A'), named('D')]);
    expect(previewImport(read(FILE).records, EMPTY).counts.at(-1)).toMatchObject({
      added: 4,
      same: 0,
    });
  });

  test.each([
    [18, undefined, true],
    [17, undefined, true],
    [16, undefined, false],
    [16, { 'games/game': true }, true],
    [18, { 'games/game': false }, false],
  ])(
    'a copy changed at %i, against 17, with the choice %j, is taken: %s',
    (hour, choice, isTaken) =>
      expect(merge(fileOf({ games: [copyAt(hour)] }), DEVICE, choice).games).toEqual(
        isTaken ? [copyAt(hour)] : [],
      ),
  );

  test.each([
    ['with an active season keeps it', true, [season('fall', true)], ['fall false']],
    [
      'with an active season keeps it though the file ended it',
      true,
      [season('spring', false)],
      [],
    ],
    [
      "with none takes the file's last",
      false,
      [season('summer', true), season('fall', true)],
      ['summer false', 'fall true'],
    ],
    ['with none takes one that it has', false, [season('spring', true)], ['spring true']],
    ['with none gets none from a file with none', false, [season('fall', false)], ['fall false']],
  ])('a device %s', (_, isActive, seasons, written) => {
    const device = { ...DEVICE, seasons: [season('old', false), season('spring', isActive)] };
    const merged = merge(fileOf({ seasons, games: [] }), device);
    expect(merged.seasons.map(({ id, active }) => `${id} ${active}`)).toEqual(written);
  });
});
