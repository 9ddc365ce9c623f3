import { count, grouped } from './phrases';

// What a form or a backup is told when a value breaks a rule.
export const rules = {
  blank: "A name is required. It can't be blank.",
  tooLong: (limit) => `Too long: use at most ${grouped(limit)} characters.`,
  garbled: 'It has an unreadable character, as when a file is not saved as UTF-8.',
  wholeNumber: (min, max) => `Use a whole number from ${min} to ${max}.`,
  oneOf: (values) => `It must be one of: ${values.join(', ')}.`,
  day: 'Enter a real date.',
  dayAndTime: 'Enter a date and a time.',
  endBeforeStart: 'The end date is before the start date.',
  clock: 'Use whole minutes up to 99, and seconds up to 59.',
  withinPeriod: (minutes) => `A period in this game is ${count(minutes, 'minute')}.`,
  gameAndLevel: 'Choose this too, or leave both not set.',
  shotsOnly: 'Only a save or a goal against can have one.',
  chooseTeam: 'Choose your team.',
  chooseGoalie: 'Choose at least one goalie.',
  text: 'It must be text.',
  id: 'It must be an id.',
  flag: 'It must be true or false.',
  instant: 'It must be a time with its zone, like 2026-04-11T15:00:00Z.',
  record: 'It must be a record.',
  list: 'It must be a list.',
  tooMany: (limit) => `It is over the limit of ${grouped(limit)} entries.`,
};
