/** Parsers for the hours, dates and repeats columns. Each throws on text that it cannot read. */
import {
  DAY_MS,
  MONTH_NAMES,
  WEEKDAY_NAMES,
  WEEK_OF_MONTH_NAMES,
  sastInstant,
  toOccurrence,
} from '@local-experiences/domain';
import { calendarDay } from '@local-experiences/domain/schemas';

const CLOCK = '(\\d{1,2})[:h](\\d\\d)';
const TIMES = new RegExp(`^${CLOCK} ?- ?${CLOCK}$`);
const MOMENT = /^(\d{4}-\d\d-\d\d)(?:[ t]((?:[01]\d|2[0-3]):[0-5]\d))?$/;
const REPEAT = /^(\w+) (\w+) (\S+)(?: from (\S+))?(?: until (\S+))?(?: except (.+))?$/;
const MONTHS = MONTH_NAMES.map((name) => name.toLowerCase());
const WEEKS = new Map([
  ['every', null],
  ...Object.entries(WEEK_OF_MONTH_NAMES).map(([week, name]) => [name.toLowerCase(), Number(week)]),
]);

function unreadable(text, example) {
  throw new Error(`"${text}" is not written like "${example}"`);
}

const partsOf = (text, separator) =>
  text
    .toLowerCase()
    .replace(/[–—]/g, '-')
    .replace(/\s+/g, ' ')
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);

function toWeekday(text) {
  const weekday = WEEKDAY_NAMES.findIndex((name) => name.toLowerCase().startsWith(text));
  return text.length >= 2 && weekday !== -1 ? weekday : unreadable(text, 'Mo');
}

function toWeekdays(range) {
  const ends = partsOf(range === 'daily' ? 'mo-su' : range, '-').map(toWeekday);
  if (ends.length > 2 || ends.length === 0) unreadable(range, 'Mo-Fr');
  const [first, last = first] = ends;
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => (first + step) % 7);
}

function toTimes(text) {
  const [, ...digits] = TIMES.exec(text) ?? unreadable(text, '09:00-17:00');
  const [opens, closes] = [0, 2].map((at) =>
    `${digits[at].padStart(2, '0')}:${digits[at + 1]}`.replace('24:00', '00:00'),
  );
  return { opens, closes };
}

export const parseHours = (text) =>
  partsOf(text.replace(/^24\/7$/, 'daily 00:00-00:00'), ';').flatMap((rule) => {
    const [, days, times] = /^(\D+) (\d.*)$/.exec(rule) ?? unreadable(rule, 'Mo-Fr 09:00-17:00');
    return partsOf(days, ',')
      .flatMap(toWeekdays)
      .flatMap((weekday) => partsOf(times, ',').map((span) => ({ weekday, ...toTimes(span) })));
  });

function toInstant(text, bareDayOffset) {
  const [, day, clock] = MOMENT.exec(text) ?? [];
  if (!calendarDay.safeParse(day).success) unreadable(text, '2027-03-06 09:00');
  return sastInstant(day, clock) + (clock ? 0 : bareDayOffset);
}

const isoDate = (year, month, day) =>
  `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;

/** South Africans write the day first, or the year first with slashes. */
const withIsoDays = (text) =>
  text
    .replace(/\b(\d{4})\/(\d\d)\/(\d\d)\b/g, '$1-$2-$3')
    .replace(/(?<![\d:-])(\d\d?)[/.](\d\d?)[/.](\d{4})\b/g, (_, day, month, year) =>
      isoDate(year, month, day),
    )
    .replace(/\b(\d\d?) ([a-z]{3})[a-z]* (\d{4})\b/g, (_, day, month, year) =>
      isoDate(year, MONTHS.indexOf(month) + 1, day),
    );

export const parseDates = (text) =>
  partsOf(text, ';').map((range) => {
    const [from = '', to = from, extra] = partsOf(withIsoDays(range), /\/| to /);
    if (extra) unreadable(range, '2027-06-24/2027-07-04');
    const start = toInstant(from, 0);
    if (!/^\d\d:\d\d$/.test(to)) return toOccurrence({ start, end: toInstant(to, DAY_MS) });
    const end = toInstant(`${from.slice(0, 10)} ${to}`, 0);
    return toOccurrence({ start, end: end > start ? end : end + DAY_MS });
  });

export const parseRepeats = (text) =>
  partsOf(text, ';').map((rule) => {
    const [, week, weekday, times, from, until, except = ''] = REPEAT.exec(rule) ?? [];
    if (!WEEKS.has(week)) unreadable(rule, 'last Saturday 09:00-14:00');
    return {
      week: WEEKS.get(week),
      weekday: toWeekday(weekday),
      ...toTimes(times),
      from,
      until,
      except: partsOf(except, /[, ]/),
    };
  });
