/**
 * South African Standard Time, by fixed arithmetic: it is UTC+2 all year, and Intl differs by phone.
 * An instant is epoch milliseconds. A day is a count of SAST days since 1 January 1970.
 */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

const SAST_OFFSET_MS = 2 * HOUR_MS;

export const dayOf = (instant) => Math.floor((instant + SAST_OFFSET_MS) / DAY_MS);

export const startOfDay = (day) => day * DAY_MS - SAST_OFFSET_MS;

/** 0 is Sunday. */
export const weekdayOf = (day) => (day + 4) % 7;

/** "2027-01-09" to a day. */
export const parseDay = (text) => Date.parse(text) / DAY_MS;

/** A day to "2027-01-09". */
export const isoDay = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);

/** "09:30" to the milliseconds since midnight. */
export const parseClock = (text) =>
  Number(text.slice(0, 2)) * HOUR_MS + Number(text.slice(3, 5)) * MINUTE_MS;

/** An instant to its SAST "09:30". */
export const clockOf = (instant) => new Date(instant + SAST_OFFSET_MS).toISOString().slice(11, 16);

/** The instant of "2027-01-09" at "09:30" SAST. */
export const sastInstant = (dayText, clockText = '00:00') =>
  startOfDay(parseDay(dayText)) + parseClock(clockText);

/** Whether a device with this `Date#getTimezoneOffset()` needs times marked "SAST". */
export const differsFromSast = (timezoneOffset) => -timezoneOffset * MINUTE_MS !== SAST_OFFSET_MS;

/** Milliseconds from `opens` to `closes`; a closing time at or before opening is on the next day. */
export function lengthOf({ opens, closes }) {
  const length = parseClock(closes) - parseClock(opens);
  return length > 0 ? length : length + DAY_MS;
}
