import { parseBackup } from '../../src/lacrosse';
import backup from '../fixtures/version-1/backup.json';

const withEvent = (fields) =>
  parseBackup(JSON.stringify({ ...backup, events: [{ ...backup.events[0], ...fields }] }));

test.each([
  '2026-04-11T15:00:00Z',
  '2026-04-11 15:00:00.000Z',
  '2026-04-11T11:00:00-04:00',
  '2026-04-11T17:00:00.000+0200',
])('%s is read as the same instant', (createdAt) =>
  expect(withEvent({ createdAt }).records.events[0].createdAt).toBe('2026-04-11T15:00:00.000Z'),
);

test.each([
  ['createdAt', '2026-04-11T15:00:00'],
  ['createdAt', '2026-02-30T15:00:00Z'],
  ['id', '__proto__'],
  ['goalieId', 'constructor'],
])('%s "%s" is refused by name', (field, value) => {
  expect(withEvent({ [field]: value })).toEqual({
    ok: false,
    cause: expect.stringContaining(`Event 1: ${field}`),
  });
});
