import { z } from 'zod';
import { strings } from '../../strings';
import { BENCHMARK_GAMES, BENCHMARK_LEVELS } from '../stats/benchmarks';
import { HANDS } from '../stats/placement';
import { STATUS } from '../game/status';
import { LIMITS } from './limits';

// Each field's rules, shared by the forms and the backup reader.

// U+FFFD is what is left of a letter after a file was saved in another encoding.
const text = (maxLength) =>
  z
    .string({ error: strings.rules.text })
    .trim()
    .max(maxLength, strings.rules.tooLong(maxLength))
    .refine((value) => !value.includes('\uFFFD'), strings.rules.garbled);

export function wholeNumber(min, max) {
  const error = strings.rules.wholeNumber(min, max);
  return z.int({ error }).min(min, error).max(max, error);
}

export const oneOf = (values) => z.enum(values, { error: strings.rules.oneOf(values) });

export const fields = {
  name: text(LIMITS.nameLength).min(1, strings.rules.blank),
  nameOrBlank: text(LIMITS.nameLength),
  seasonLabel: text(LIMITS.seasonLabelLength).min(1, strings.rules.blank),
  location: text(LIMITS.locationLength),
  notes: text(LIMITS.notesLength),
  jersey: wholeNumber(0, 99),
  gradYear: wholeNumber(1900, 2200),
  day: z.iso.date({ error: strings.rules.day }),
  periodMinutes: wholeNumber(1, LIMITS.periodMinutes),
  hand: oneOf(HANDS),
  benchmarkGame: oneOf(BENCHMARK_GAMES),
  benchmarkLevel: oneOf(BENCHMARK_LEVELS),
  teamKind: oneOf(['own', 'opponent']),
  homeAway: oneOf(['home', 'away']),
  status: oneOf(Object.values(STATUS)),
};

export const daysInOrder = (from, to) => !from || !to || from <= to;

export const withDatesInOrder = (season) =>
  season.refine(({ startDate, endDate }) => daysInOrder(startDate, endDate), {
    path: ['endDate'],
    error: strings.rules.endBeforeStart,
  });
