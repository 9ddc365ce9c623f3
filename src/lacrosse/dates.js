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
export const formatNumericDay = (iso) => local(iso).toFormat('M/d/yy');
export const yearOf = (iso) => local(iso).year;
export const formatDay = (iso) => local(iso).toFormat('LLL d, yyyy');
export const formatLongDay = (iso) => local(iso).toFormat('cccc, LLLL d, yyyy');
export const formatTime = (iso) => local(iso).toFormat('h:mm a');
export const formatDayAndTime = (iso) => `${formatDay(iso)}, ${formatTime(iso)}`;

// Stored instants are UTC ISO, so they sort as text, but for the longer form after year 9999.
export const isLater = (a, b) => (a.length === b.length ? a > b : Date.parse(a) > Date.parse(b));
export const latestOf = (a, b) => (isLater(b, a) ? b : a);
export const instantAfter = (instant) => new Date(Date.parse(instant) + 1).toISOString();

/** A test for instants on the local days `from` to `to`, both included. Either may be blank. */
export function withinDays(from, to) {
  const first = from ? local(from).startOf('day').toMillis() : -Infinity;
  const last = to ? local(to).endOf('day').toMillis() : Infinity;
  return (instant) => {
    const millis = Date.parse(instant);
    return millis >= first && millis <= last;
  };
}

/** 'before' or 'after' for a day or local minute outside a season, else null. */
export function placeOutside({ startDate, endDate }, iso) {
  const day = iso.slice(0, 10);
  if (day < startDate) return 'before';
  return day > endDate ? 'after' : null;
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
