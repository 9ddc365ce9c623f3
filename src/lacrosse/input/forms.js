import { z } from 'zod';
import { strings } from '../../strings';
import { fields, withDatesInOrder } from './fields';
import { formatClock } from '../game/minutes';
import { looksBlank } from '../roster/names';
import { HALVES } from '../game/periods';

/** A number typed as text, or nothing. Only plain digits count: "1e1" is not jersey 10. */
const typedNumber = (rule) =>
  z.preprocess((typed) => {
    const digits = typed.trim();
    if (digits === '') return undefined;
    return /^\d+$/.test(digits) ? Number(digits) : digits;
  }, rule.optional());

// Only forms refuse a name of invisible characters, because a version 1 backup may hold one.
const visible = (rule) => rule.refine((text) => !looksBlank(text), strings.rules.blank);

const orBlank = (rule) => rule.or(z.literal(''));

/** A length of time typed as `{ minutes, seconds }`. It gives seconds, or nothing if both are blank. */
export const typedClock = z
  .object({
    minutes: z
      .string()
      .trim()
      .regex(/^\d{0,2}$/),
    seconds: z
      .string()
      .trim()
      .regex(/^[0-5]?\d?$/),
  })
  .catch(null)
  .refine(Boolean, strings.rules.clock)
  .transform(({ minutes, seconds }) =>
    minutes || seconds ? Number(minutes) * 60 + Number(seconds) : undefined,
  );

export const clockAsTyped = (total) => {
  const [minutes = '', seconds = ''] = total === undefined ? [] : formatClock(total).split(':');
  return { minutes, seconds };
};

const needs = (field, other) => [
  (team) => Boolean(team[field] || !team[other]),
  { path: [field], error: strings.rules.gameAndLevel },
];

export const teamForm = z
  .object({
    name: visible(fields.name),
    kind: fields.teamKind,
    benchmarkGame: orBlank(fields.benchmarkGame),
    benchmarkLevel: orBlank(fields.benchmarkLevel),
  })
  .refine(...needs('benchmarkGame', 'benchmarkLevel'))
  .refine(...needs('benchmarkLevel', 'benchmarkGame'));

export const goalieForm = z.object({
  name: visible(fields.name),
  jersey: typedNumber(fields.jersey),
  gradYear: typedNumber(fields.gradYear),
  teamId: z.string(),
  hand: orBlank(fields.hand),
});

export const seasonForm = withDatesInOrder(
  z.object({ label: visible(fields.seasonLabel), startDate: fields.day, endDate: fields.day }),
);

export const gameForm = z.object({
  teamId: z.string().min(1, strings.rules.chooseTeam),
  opponentName: visible(fields.name),
  opponentId: z.string(),
  startedAt: z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d$/, strings.rules.dayAndTime),
  location: fields.location,
  seasonId: z.string(),
  homeAway: fields.homeAway,
  goalieIds: z.array(z.string()).min(1, strings.rules.chooseGoalie),
  activeGoalieId: z.string(),
  periodFormat: orBlank(z.literal(HALVES)),
  periodMinutes: typedNumber(fields.periodMinutes),
  notes: fields.notes,
});
