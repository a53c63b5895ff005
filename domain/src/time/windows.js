import { HOUR_MS, dayOf, parseDay, startOfDay, weekdayOf } from './sast.js';

/**
 * A window is `{from, to, hoursFrom}` in instants, with `to` excluded.
 * Dates count from `from`, and opening hours from `hoursFrom`.
 */
const wholeDays = (firstDay, lastDay) => {
  const from = startOfDay(firstDay);
  return { from, hoursFrom: from, to: startOfDay(lastDay + 1) };
};

/** The current or next weekend: dates from Friday 12:00, opening hours from Saturday. */
export function weekendWindow(now) {
  const today = dayOf(now);
  const sunday = today + ((7 - weekdayOf(today)) % 7);
  const window = wholeDays(sunday - 1, sunday);
  return { ...window, from: window.from - 12 * HOUR_MS };
}

/** The window that a date filter asks for, or null for any date. */
export function windowFor({ date, from, to }, now) {
  if (date === 'weekend') return weekendWindow(now);
  if (date === 'today') return wholeDays(dayOf(now), dayOf(now));
  return from && to ? wholeDays(parseDay(from), parseDay(to)) : null;
}
