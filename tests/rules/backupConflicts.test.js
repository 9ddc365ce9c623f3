import { Settings } from 'luxon';
import { describeConflict } from '../../src/lacrosse';
import { strings } from '../../src/strings';
import { gameOf, NAMES } from '../support/scriptedGame';

Settings.defaultZone = 'America/New_York';

const names = { ...NAMES, seasons: { spring: 'Spring', twin: 'Spring' } };
const described = (kind, onDevice, fields) =>
  describeConflict({ kind, onDevice, fromFile: { ...onDevice, ...fields } }, names);

test.each([
  [
    'Team: Riverside',
    'teams',
    {
      id: 'us',
      name: 'Riverside',
      kind: 'own',
      archived: false,
      benchmarkGame: 'girls',
      benchmarkLevel: 'youth',
    },
    {
      name: 'Rivers',
      kind: 'opponent',
      archived: true,
      benchmarkGame: 'boys',
      benchmarkLevel: undefined,
    },
    'Name: Rivers; Kind: Opponent; Boys or girls: Boys / men; Level: None; Archived: Yes',
  ],
  [
    'Goalie: Ava',
    'goalies',
    { id: 'A', name: 'Ava', archived: true },
    { jersey: 0, teamId: 'us', gradYear: 2031, hand: 'left', archived: false },
    'Jersey: 0; Team: Riverside; Graduation year: 2031; Top hand: Left; Archived: No',
  ],
  [
    'Season: Spring',
    'seasons',
    { id: 'spring', label: 'Spring', startDate: '2026-03-01', endDate: '2026-06-30' },
    { label: 'May', startDate: '2026-05-01', endDate: '2026-05-31' },
    'Name: May; Start date: May 1, 2026; End date: May 31, 2026',
  ],
])('%s shows only the facts that differ', (title, kind, onDevice, fields, lines) =>
  expect(described(kind, onDevice, fields)).toMatchObject({
    title,
    file: { heading: 'In the file', lines: lines.split('; ') },
    note: null,
  }),
);

describe('a game', () => {
  const game = gameOf('ours save goal', { seasonId: 'spring' });

  test('shows its score and plays, the facts that differ, and its last change', () => {
    const fromFile = gameOf('ours save save save', {
      teamId: 'them',
      opponentId: 'us',
      seasonId: undefined,
      goalieIds: ['A', 'B'],
      startedAt: '2026-04-12T15:00:00.000Z',
      location: 'Annex',
      homeAway: 'away',
      periodFormat: 'halves',
      periodMinutes: 20,
      notes: 'Wet',
    });
    const { title, file, device, note } = described('games', game, fromFile);
    expect([title, file.heading, device.heading, note]).toEqual([
      'vs Lakeshore, Apr 11, 2026, 11:00 AM',
      'In the file: 1–0, Final',
      'On this device: 1–1, Final',
      null,
    ]);
    expect(file.lines).toEqual([
      '4 plays',
      'Save: 3',
      'Goal Against: 0',
      'Team: Lakeshore',
      'Opponent: Riverside',
      'Season: None',
      'Goalies: Ava, Bo',
      'Date: Apr 12, 2026, 11:00 AM',
      'Location: Annex',
      'Home or away: Away',
      'In halves: Yes',
      'Minutes in a period: 20',
      'Notes: Wet',
      'Last changed Apr 12, 2026, 11:00 AM',
    ]);
  });

  test.each([
    ['in a season of the same name', { seasonId: 'twin' }, strings.backup.namesakesDiffer],
    ['with another goalie in', gameOf('ours save B goal'), strings.backup.timelinesDiffer],
    ['still in progress', { status: 'in_progress' }, null],
  ])('%s has a note if nothing else shows the difference', (_, fields, note) =>
    expect(described('games', game, fields).note).toBe(note),
  );
});
