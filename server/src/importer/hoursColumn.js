import {
  WEEKDAYS_FROM_MONDAY,
  WEEKDAY_NAMES,
  lengthOf,
  parseClock,
} from '@local-experiences/domain';
import { partsOf, simplified, unreadable } from './cellText.js';
import { TIME_SPAN, parseTimeSpan } from './clockTimes.js';

const EXAMPLE = 'Mo-Fr 09:00-17:00';
const AFRIKAANS_DAYS = 'sondag maandag dinsdag woensdag donderdag vrydag saterdag'.split(' ');
const DAY_GROUPS = [
  [/\b(daily|every ?day|7 days( a week)?|daagliks)\b/g, 'mo-su'],
  [/\bweekdays\b/g, 'mo-fr'],
  [/\bweekends?\b/g, 'sa-su'],
];
const AND = /[,&/+]|\band\b|\ben\b/;
const TIMES = new RegExp(`(closed|off|gesluit|${TIME_SPAN}(?: ?(?:${AND.source}) ?${TIME_SPAN})*)`);

/** "Tu", "tues", "Tuesdays" or "Dinsdag" as 2. */
export function parseWeekday(text) {
  const start = text.replace(/(?<=day)s$|\.$/, '');
  const weekday = WEEKDAY_NAMES.findIndex((name, at) =>
    [name.toLowerCase(), AFRIKAANS_DAYS[at]].some((full) => full.startsWith(start)),
  );
  return start.length >= 2 && weekday !== -1 ? weekday : unreadable(text, 'Mo');
}

function parseWeekdays(text) {
  return partsOf(text, AND).flatMap((range) => {
    const ends = partsOf(range, /-|\b(?:to|tot|through)\b/).map(parseWeekday);
    if (ends.length > 2 || ends.length === 0) unreadable(range, 'Mo-Fr');
    const [first, last = first] = ends;
    return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => (first + step) % 7);
  });
}

/** `[{weekdays, spans}]` for text such as "mon-fri: 9am-5pm, sat 9am-1pm, closed sundays". */
function parseRules(text) {
  const pieces = text.replace(/\b(closed) (?:on )?([a-z][a-z &,-]*)$/, '$2 $1').split(TIMES);
  if (/\w/.test(pieces.pop()) || pieces.length === 0) unreadable(text, EXAMPLE);
  return Array.from({ length: pieces.length / 2 }, (_, at) => {
    const days = pieces[at * 2].replace(/\b(open|from)\b|[:|]|^\W+|\W+$/g, ' ');
    const times = pieces[at * 2 + 1];
    const weekdays = parseWeekdays(days.replace(/\W+$/, ''));
    if (weekdays.length === 0) throw new Error(`"${times}" needs its days, as in "${EXAMPLE}"`);
    return {
      weekdays,
      spans: /^(closed|off|gesluit)$/.test(times) ? [] : partsOf(times, AND).map(parseTimeSpan),
    };
  });
}

const endOf = (span) => parseClock(span.opens) + lengthOf(span);
const overlap = (a, b) => parseClock(a.opens) < endOf(b) && parseClock(b.opens) < endOf(a);

/** A later rule adds to a day's hours, or replaces them if it overlaps them. "Closed" wins wherever it stands. */
export function parseHours(cell) {
  const text = DAY_GROUPS.reduce(
    (plain, [words, days]) => plain.replace(words, days),
    simplified(cell),
  )
    .replace(/^(open )?(24\/7|24 ?h(ou)?rs)$|^always open$/, 'mo-su 24 hours')
    .replace(/^(\d.*) (mo-su)$/, '$2 $1');
  const week = WEEKDAY_NAMES.map(() => []);
  const closuresLast = partsOf(text, ';')
    .flatMap(parseRules)
    .sort((a, b) => (a.spans.length === 0) - (b.spans.length === 0));
  for (const { weekdays, spans } of closuresLast) {
    for (const weekday of weekdays) {
      const replaces =
        spans.length === 0 || spans.some((span) => week[weekday].some((old) => overlap(span, old)));
      week[weekday] = replaces ? spans : [...week[weekday], ...spans];
    }
  }
  return WEEKDAYS_FROM_MONDAY.flatMap((weekday) =>
    week[weekday].map((span) => ({ weekday, ...span })),
  );
}

export function formatHours(hours) {
  const runs = [];
  for (const weekday of WEEKDAYS_FROM_MONDAY) {
    const day = WEEKDAY_NAMES[weekday].slice(0, 2);
    const times = hours
      .filter((row) => row.weekday === weekday)
      .map(({ opens, closes }) => `${opens}-${closes}`)
      .join();
    if (runs.at(-1)?.times === times) runs.at(-1).days[1] = day;
    else runs.push({ days: [day], times });
  }
  return runs
    .filter(({ times }) => times)
    .map(({ days, times }) => `${days.join('-')} ${times}`)
    .join('; ');
}
