import { nextOpening } from './hours.js';
import { DAY_MS, clockOf, dayOf, parseDay, startOfDay, weekdayOf } from './sast.js';
import { nextDate, toTimetable } from './timetable.js';

export const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** By a repeat's `week`. */
export const WEEK_OF_MONTH_NAMES = {
  1: 'First',
  2: 'Second',
  3: 'Third',
  4: 'Fourth',
  '-1': 'Last',
};

export const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const DAYS_WITHOUT_YEAR = 300;

const shortWeekday = (day) => WEEKDAY_NAMES[weekdayOf(day)].slice(0, 3);
const isMidnight = (instant) => instant === startOfDay(dayOf(instant));
const isAllDay = ({ start, end }) => isMidnight(start) && isMidnight(end);
const isMultiDay = ({ start, end }) => end - start > DAY_MS;
const lastDayOf = ({ end }) => dayOf(end - 1);

// Every function here takes `{markZone}` last, for a phone that is not on SAST.
const withZone = (text, options) => (options?.markZone ? `${text} SAST` : text);
const timeAt = (instant, options) => withZone(clockOf(instant), options);

/** `{day: 9, month: 'Jan', year: 2027}`, for a date badge. */
export function calendarParts(day) {
  const date = new Date(day * DAY_MS);
  return {
    day: date.getUTCDate(),
    month: MONTH_NAMES[date.getUTCMonth()],
    year: date.getUTCFullYear(),
  };
}

/** "9 Jan", with the year only when the day is far from `now`. */
export function formatDay(day, now) {
  const parts = calendarParts(day);
  const isFar = Math.abs(day - dayOf(now)) > DAYS_WITHOUT_YEAR;
  return `${parts.day} ${parts.month}${isFar ? ` ${parts.year}` : ''}`;
}

/** "08:40" for an instant today, else its day. */
export const formatMoment = (instant, now, options) =>
  dayOf(instant) === dayOf(now) ? timeAt(instant, options) : formatDay(dayOf(instant), now);

const formatWeekdayAndDay = (day, now) => `${shortWeekday(day)} ${formatDay(day, now)}`;

/** "09:00–14:00", "All day" or "Until 4 Jul", for a `{start, end}` date. */
export function formatDateTimes(date, now, options) {
  if (isMultiDay(date)) return `Until ${formatDay(lastDayOf(date), now)}`;
  return isAllDay(date) ? 'All day' : `${clockOf(date.start)}–${timeAt(date.end, options)}`;
}

/** "Saturday, 09:00–14:00" or "Thursday to Sun 4 Jul", to stand beside the date's badge. */
export function describeDate(date, now, options) {
  const weekday = WEEKDAY_NAMES[weekdayOf(dayOf(date.start))];
  if (isMultiDay(date)) {
    const lastDay = formatWeekdayAndDay(lastDayOf(date), now);
    if (isAllDay(date)) return `${weekday} to ${lastDay}`;
    return `${weekday} ${clockOf(date.start)} to ${lastDay}, ${timeAt(date.end, options)}`;
  }
  return `${weekday}, ${isAllDay(date) ? 'all day' : formatDateTimes(date, now, options)}`;
}

const formatRow = ({ opens, closes }, options) =>
  opens === '00:00' && closes === '00:00' ? '24 hours' : withZone(`${opens}–${closes}`, options);

/** "Last Saturday of the month, 09:00–14:00, until 30 Nov". */
export function describeRepeat(repeat, now, options) {
  const weekday = WEEKDAY_NAMES[repeat.weekday];
  const days = repeat.week
    ? `${WEEK_OF_MONTH_NAMES[repeat.week]} ${weekday} of the month`
    : `Every ${weekday}`;
  const until = repeat.until ? `, until ${formatDay(parseDay(repeat.until), now)}` : '';
  return `${days}, ${formatRow(repeat, options)}${until}`;
}

/** `[{weekday, name, times, isToday}]` from Monday. A closed day has no times; unknown hours, no rows. */
export function hoursTable(hours, now, options) {
  if (hours.length === 0) return [];
  return WEEKDAYS_FROM_MONDAY.map((weekday) => ({
    weekday,
    name: WEEKDAY_NAMES[weekday],
    times: hours
      .filter((row) => row.weekday === weekday)
      .map((row) => formatRow(row, options))
      .sort(),
    isToday: weekday === weekdayOf(dayOf(now)),
  }));
}

function wordCurrentDate(date, now, options) {
  if (isMultiDay(date) && lastDayOf(date) > dayOf(now)) {
    return `On now, until ${formatDay(lastDayOf(date), now)}`;
  }
  return isAllDay(date) ? 'On today' : `On now, until ${timeAt(date.end, options)}`;
}

function wordComingDate(date, now, options) {
  const day = dayOf(date.start);
  const when = day === dayOf(now) ? 'today' : formatWeekdayAndDay(day, now);
  return isAllDay(date) ? `Next: ${when}` : `Next: ${when}, ${timeAt(date.start, options)}`;
}

function wordCurrentOpening({ end }, now, options) {
  if (end - now >= DAY_MS) return 'Open 24 hours';
  return `Open until ${timeAt(end, options)}`;
}

function wordComingOpening({ start }, now, options) {
  const weekday = dayOf(start) === dayOf(now) ? '' : `${shortWeekday(dayOf(start))} `;
  return `Closed · opens ${weekday}${timeAt(start, options)}`;
}

/** A card's status as `{text, isOpen}`, or null when its hours are unknown. */
export function statusLine(item, now, options) {
  const timetable = toTimetable(item);
  const date = nextDate(timetable, now);
  const opening = nextOpening(timetable.openings, now);
  const open = (text) => ({ text, isOpen: true });
  const shut = (text) => ({ text, isOpen: false });

  if (date && date.start <= now) return open(wordCurrentDate(date, now, options));
  if (opening && opening.start <= now) return open(wordCurrentOpening(opening, now, options));
  if (date && (!opening || date.start <= opening.start)) {
    return shut(wordComingDate(date, now, options));
  }
  if (opening) return shut(wordComingOpening(opening, now, options));
  return timetable.listedUntil <= now ? shut('Ended') : null;
}
