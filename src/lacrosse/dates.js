import { DateTime } from 'luxon';

// Three forms: an instant (UTC ISO), a day (YYYY-MM-DD) and a local minute (YYYY-MM-DDTHH:mm).
// A fixed locale keeps luxon off Intl, which is slow on phones, and keeps digits Latin.
const OPTIONS = { locale: 'en-US' };
const local = (iso) => DateTime.fromISO(iso, OPTIONS);

export const toInstant = (iso) => local(iso).toUTC().toISO();
export const toDay = (iso) => local(iso).toISODate();
export const toLocalMinute = (iso) => local(iso).toFormat("yyyy-MM-dd'T'HH:mm");
export const toJsDate = (iso) => local(iso).toJSDate();

export const formatShortDay = (iso) => local(iso).toFormat('LLL d');
export const formatDay = (iso) => local(iso).toFormat('LLL d, yyyy');
export const formatTime = (iso) => local(iso).toFormat('h:mm a');
export const formatDayAndTime = (iso) => `${formatDay(iso)}, ${formatTime(iso)}`;

/** A test for instants on the local days `from` to `to`, both included. Either may be blank. */
export function withinDays(from, to) {
  const first = from ? local(from).startOf('day').toMillis() : -Infinity;
  const last = to ? local(to).endOf('day').toMillis() : Infinity;
  return (instant) => {
    const millis = Date.parse(instant);
    return millis >= first && millis <= last;
  };
}

/** What the season form starts with. */
export function seasonAround(instant) {
  const today = local(instant);
  return {
    label: today.toFormat("yyyy 'season'"),
    startDate: today.startOf('year').toISODate(),
    endDate: today.endOf('year').toISODate(),
  };
}
