import { z } from 'zod';
import { strings } from '../strings';
import { fields, withDatesInOrder } from './fields';
import { looksBlank } from './names';

/** A number typed as text, or nothing. Only plain digits count: "1e1" is not jersey 10. */
const typedNumber = (rule) =>
  z.preprocess((typed) => {
    const digits = typed.trim();
    if (digits === '') return undefined;
    return /^\d+$/.test(digits) ? Number(digits) : digits;
  }, rule.optional());

// Only forms check this, because a backup may hold such a name from version 1.
const visible = (rule) => rule.refine((text) => !looksBlank(text), strings.rules.blank);

export const teamForm = z.object({ name: visible(fields.name), kind: fields.teamKind });

export const goalieForm = z.object({
  name: visible(fields.name),
  jersey: typedNumber(fields.jersey),
  gradYear: typedNumber(fields.gradYear),
  teamId: z.string(),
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
  notes: fields.notes,
});
