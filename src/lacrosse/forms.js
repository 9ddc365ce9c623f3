import { z } from 'zod';
import { strings } from '../strings';
import { fields, withDatesInOrder } from './fields';

/** A number typed as text, or nothing. Only plain digits count: "1e1" is not jersey 10. */
const typedNumber = (rule) =>
  z.preprocess((typed) => {
    const digits = typed.trim();
    if (digits === '') return undefined;
    return /^\d+$/.test(digits) ? Number(digits) : digits;
  }, rule.optional());

export const teamForm = z.object({ name: fields.name, kind: fields.teamKind });

export const goalieForm = z.object({
  name: fields.name,
  jersey: typedNumber(fields.jersey),
  gradYear: typedNumber(fields.gradYear),
  teamId: z.string(),
});

export const seasonForm = withDatesInOrder(
  z.object({ label: fields.seasonLabel, startDate: fields.day, endDate: fields.day }),
);

export const gameForm = z.object({
  teamId: z.string().min(1, strings.rules.chooseTeam),
  opponentName: fields.name,
  opponentId: z.string(),
  startedAt: z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d$/, strings.rules.dayAndTime),
  location: fields.location,
  seasonId: z.string(),
  homeAway: fields.homeAway,
  goalieIds: z.array(z.string()).min(1, strings.rules.chooseGoalie),
  activeGoalieId: z.string(),
  notes: fields.notes,
});
