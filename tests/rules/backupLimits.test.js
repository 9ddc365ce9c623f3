import { z } from 'zod';
import { list } from '../../src/lacrosse/backup/values';
import { strings } from '../../src/strings';

test('a list past its limit is refused before any item is checked', () => {
  const check = jest.fn(() => true);
  const schema = list(z.custom(check), 2);
  expect(schema.safeParse([1, 2, 3]).error.issues).toMatchObject([
    { message: strings.rules.tooMany(2) },
  ]);
  expect(schema.safeParse(null).error.issues).toMatchObject([{ message: strings.rules.list }]);
  expect(check).not.toHaveBeenCalled();
  expect(schema.parse([1, 2])).toEqual([1, 2]);
});
