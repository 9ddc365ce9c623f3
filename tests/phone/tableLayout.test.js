import { layOutTable } from '../../src/components/tableLayout';

// A browser has no system text size, so e2e/tables.spec.js can't check these.

const column = (title) => ({ title, cells: [{ value: '62.2%', detail: '267/429', isLead: true }] });

const layOut = (fontScale) =>
  layOutTable({
    width: 304,
    fontScale,
    labels: ['Save %', 'Caused Turnovers'],
    columns: ['2028', '2027', '2026'].map(column),
    total: column('Career'),
  });

test.each([
  [0.85, 1, 3],
  [1, 1, 3],
  [1.2, 1.2, 2],
  [1.5, 1.5, 1],
])(
  'with text at %d times its size, a table grows by %d and shows %i columns',
  (size, scale, shown) => expect(layOut(size)).toMatchObject({ scale, shown }),
);

test('the text stops growing where one column and the total would no longer fit', () => {
  const { scale, shown, columnWidth, totalWidth } = layOut(3);
  expect([shown, scale > 1.5, scale < 2]).toEqual([1, true, true]);
  // "Turnovers" is 63 points wide at the usual size.
  expect(304 - columnWidth - totalWidth).toBeGreaterThan(63 * scale);
});
