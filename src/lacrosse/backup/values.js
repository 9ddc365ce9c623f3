import { z } from 'zod';
import { strings } from '../../strings';

// The kinds of value that a backup's records are made of.

// The app writes UUIDs. Ids become storage keys and object keys, so "constructor" is not one.
const RESERVED = Object.getOwnPropertyNames(Object.prototype).join('|');
export const id = z
  .string({ error: strings.rules.id })
  .regex(new RegExp(`^(?!(?:${RESERVED})$)[\\w.:-]{1,64}$`), strings.rules.id);

const STORED_INSTANT = /^.{10}T.{8}\.\d{3}Z$/;
const unlessStored = (rewrite) => (value) => (STORED_INSTANT.test(value) ? value : rewrite(value));
const isoInstant = z
  .string({ error: strings.rules.instant })
  // Other tools write a space for the T, or +0200 for +02:00.
  .overwrite(unlessStored((value) => value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')))
  .pipe(
    z.iso
      .datetime({ offset: true, error: strings.rules.instant, abort: true })
      .overwrite(unlessStored((value) => new Date(value).toISOString())),
  );
// A local time at either end of the years 0000 to 9999 can lie outside them in UTC.
const edgeInstant = z
  .string()
  .refine((value) => /^(\+010000|-000001)-/.test(value) && new Date(value).toJSON() === value, {
    abort: true,
  });
export const instant = z.union([isoInstant, edgeInstant], { error: strings.rules.instant });

export const optionalFlag = z.boolean({ error: strings.rules.flag }).nullish();
export const flag = optionalFlag.transform((value) => value ?? false);
export const record = (shape) => z.object(shape, { error: strings.rules.record });

/** A list of at most `limit` items, whatever they are. */
export const uncheckedList = (limit) =>
  z
    .custom(Array.isArray, { error: strings.rules.list, abort: true })
    .refine((items) => items.length <= limit, strings.rules.tooMany(limit));

/** The length is checked first, because each bad item costs far more memory than its text. */
export const list = (item, limit) => uncheckedList(limit).pipe(z.array(item));
