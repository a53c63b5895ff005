import {
  DAY_MS,
  EXPERIENCE_LIMITS,
  MONTH_NAMES,
  WEEKDAY_NAMES,
  lengthOf,
  parseDay,
  clockOf,
  dayOf,
  isoDay,
  sastInstant,
  toOccurrence,
  toSpan,
  weekdayOf,
} from '@local-experiences/domain';
import { calendarDay } from '@local-experiences/domain/schemas';
import { partsOf, simplified, unreadable } from './cellText.js';
import { TIME_SPAN, parseTime, parseTimeSpan } from './clockTimes.js';

const EXAMPLE = '2027-03-06 09:00/2027-03-06 14:00';
const MONTHS = MONTH_NAMES.map((name) => name.toLowerCase());
const MONTH = `(${MONTHS.join('|')})[a-z]*\\.?`;
const ORDINAL = String.raw`(\d\d?)(?:st|nd|rd|th)?`;
const DAY = /(\d{4}-\d\d-\d\d)/;
const ONLY_TIMES = new RegExp(`^${TIME_SPAN}$`);

// Without seconds, "09:00-17:00" is two times, not a time and its zone.
const WITH_ZONE = /^\d\d:\d\d(z|\+\d\d:\d\d|:\d\d(\.\d+)?(z|[+-]\d\d:\d\d))$/;

// Not the "09-24-2027" that lies within "2027-09-24-2027-09-26".
const YEAR_LAST = /(?<![\d:]|\d{4}-(?:\d\d-)?(?=\d+-))(\d\d?)([/.-])(\d\d?)\2(\d{4})\b/g;
const WEEKDAY_BEFORE_DAY = new RegExp(
  `\\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? (?=\\d|${MONTH})`,
  'g',
);

const isoDate = (year, month, day) =>
  [year, MONTHS.indexOf(month) + 1 || month, day]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');

/** South Africans write the day first, or the year first. */
const DAY_FORMS = [
  [WEEKDAY_BEFORE_DAY, ''],
  [/\b(\d{4})[/.](\d\d?)[/.](\d\d?)\b/g, (_, year, month, day) => isoDate(year, month, day)],
  [YEAR_LAST, (_, day, mark, month, year) => isoDate(year, month, day)],
  [
    new RegExp(`^${ORDINAL}(?: ${MONTH})? ?(?:-|to) ?${ORDINAL} ${MONTH} (\\d{4})\\b`),
    (_, first, firstMonth, last, month, year) =>
      `${isoDate(year, firstMonth ?? month, first)}/${isoDate(year, month, last)}`,
  ],
  [
    new RegExp(`\\b${ORDINAL}[ -]${MONTH}[ ,-]+(\\d{4})\\b`, 'g'),
    (_, day, month, year) => isoDate(year, month, day),
  ],
  [
    new RegExp(`\\b${MONTH} ${ORDINAL},? (\\d{4})\\b`, 'g'),
    (_, month, day, year) => isoDate(year, month, day),
  ],
];

/** Simplified text with each day in it written YYYY-MM-DD. A weekday before a day must agree with it. */
export function withIsoDays(text) {
  const result = DAY_FORMS.reduce((plain, [form, toIso]) => plain.replace(form, toIso), text);
  const days = result.split(DAY).filter((part) => DAY.test(part));
  const weekdays = days.map((day) => WEEKDAY_NAMES[weekdayOf(parseDay(checkedDay(day)))]);
  for (const [word, start] of text.matchAll(WEEKDAY_BEFORE_DAY)) {
    if (word.includes('days'))
      throw new Error(`"${text}" comes every week; put it in the repeats column`);
    if (days.length > 0 && !weekdays.some((name) => name.toLowerCase().startsWith(start)))
      throw new Error(`"${text.trim()}" names the wrong weekday: ${days[0]} is a ${weekdays[0]}`);
  }
  return result;
}

const yearLastDay = (text, isWanted) =>
  [...text.matchAll(YEAR_LAST)].find(([, first, , second]) => isWanted(+first, +second))?.[0];

/** A day in the text that can only be month first, such as 09/24/2027. */
export const monthFirstDay = (text) =>
  yearLastDay(text, (first, second) => first <= 12 && second > 12);

/** A day in the text that is another day when read month first, such as 03/06/2027. */
export const twoWayDay = (text) =>
  yearLastDay(text, (first, second) => first <= 12 && second <= 12 && first !== second);

function checkedDay(day) {
  if (calendarDay.safeParse(day).success) return day;
  throw new Error(`${day} is not a real day from 2000 to 2099; write the day before the month`);
}

function toInstant(day, time) {
  if (WITH_ZONE.test(time)) return Date.parse(`${day}T${time.toUpperCase()}`);
  const [, clock, seconds = 0] = /^(.*?)(?:(?<=:\d\d):([0-5]\d(?:\.\d+)?))?$/.exec(time);
  return (
    sastInstant(day, parseTime(clock)) +
    Math.round(seconds * 1000) +
    (/^24/.test(clock) ? DAY_MS : 0)
  );
}

const trimJoiners = (text = '') =>
  text.replace(/^(t|[ ,]*(at |from )?)/, '').replace(/ ?(\/|-|to|until)? ?$/, '');

/** The same times on each of a run of days. */
function onEachDay([firstDay, lastDay], times) {
  const { opens, closes } = parseTimeSpan(times);
  const count = parseDay(lastDay) - parseDay(firstDay) + 1;
  if (count < 1 || count > EXPERIENCE_LIMITS.occurrences)
    throw new Error(`${firstDay} to ${lastDay} is not 1 to ${EXPERIENCE_LIMITS.occurrences} days`);
  return Array.from({ length: count }, (_, step) => {
    const start = sastInstant(firstDay, opens) + step * DAY_MS;
    return { start, end: start + lengthOf({ opens, closes }) };
  });
}

function parseRange(text) {
  const [before, firstDay, ...rest] = withIsoDays(text).split(DAY);
  if (before.replace('from', '').trim() || !firstDay || rest.length > 3) unreadable(text, EXAMPLE);
  const [firstTime, lastTime] = [rest[0], rest[2]].map(trimJoiners);
  const days = [firstDay, rest[1] ?? firstDay];

  if (rest.length === 1 && firstTime) {
    const times = firstTime.replace('/', '-');
    if (!ONLY_TIMES.test(times)) throw new Error(`"${text}" needs an end, as in "${EXAMPLE}"`);
    return onEachDay(days, times);
  }
  if (rest.length === 3 && !/(\/|-|to|until) ?$/.test(rest[0]))
    unreadable(text, '2027-03-06; 2027-03-13');
  if (!firstTime && ONLY_TIMES.test(lastTime)) return onEachDay(days, lastTime);
  return {
    start: toInstant(days[0], firstTime || '00:00'),
    end: toInstant(days[1], lastTime.replace('midnight', '') || '24:00'),
  };
}

export const parseDates = (cell) =>
  partsOf(simplified(cell), ';').flatMap(parseRange).map(toOccurrence);

function formatInstant(instant) {
  const seconds = new Date(instant).toISOString().slice(16, 23).replace(':00.000', '');
  return `${isoDay(dayOf(instant))} ${clockOf(instant)}${seconds}`;
}

export const formatDates = (occurrences) =>
  occurrences
    .map(toSpan)
    .map(({ start, end }) => `${formatInstant(start)}/${formatInstant(end)}`)
    .join('; ');
