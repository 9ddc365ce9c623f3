import { DateTime } from 'luxon';

// A time is written in one of three ways: as an instant (ISO 8601 in UTC), as a local day
// (YYYY-MM-DD) or as a local minute (YYYY-MM-DDTHH:mm).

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

// Instants sort as text, which is fast. Only one after the year 9999 is longer, and must be parsed.
export const isLater = (a, b) => (a.length === b.length ? a > b : Date.parse(a) > Date.parse(b));
export const latestOf = (a, b) => (isLater(b, a) ? b : a);
const instantAfter = (instant) => new Date(Date.parse(instant) + 1).toISOString();

/** The time of a change made now. It is after the `last` one even if the clock has gone back. */
export function timeOfChangeAfter(last) {
  const now = new Date().toISOString();
  return last ? latestOf(now, instantAfter(last)) : now;
}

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

/**
 * The season whose dates hold a day or local minute, if any does. Where seasons overlap, the one
 * already chosen comes first, and then the active one.
 */
export function seasonOn(seasons, iso, chosenId) {
  const holding = seasons.filter((season) => !placeOutside(season, iso));
  return (
    holding.find(({ id }) => id === chosenId) ?? holding.find(({ active }) => active) ?? holding[0]
  );
}

/** The calendar year around an instant, which is what the form for a new season starts with. */
export function seasonAround(instant) {
  const today = local(instant);
  return {
    label: today.toFormat("yyyy 'season'"),
    startDate: today.startOf('year').toISODate(),
    endDate: today.endOf('year').toISODate(),
  };
}
