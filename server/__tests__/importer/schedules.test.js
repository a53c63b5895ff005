import {
  DAY_MS,
  MINUTE_MS,
  MONTH_NAMES,
  WEEKDAY_NAMES,
  isoDay,
  parseDay,
  sastInstant,
  toOccurrence,
} from '@local-experiences/domain';
import { draftSchema } from '@local-experiences/domain/schemas';
import fc from 'fast-check';
import { formatDates, parseDates } from '../../src/importer/datesColumn.js';
import { formatHours, parseHours } from '../../src/importer/hoursColumn.js';
import { formatRepeats, parseRepeats } from '../../src/importer/repeatsColumn.js';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 2027, numRuns: 500 });
const between = (min, max) => fc.integer({ min, max });
const two = (number) => String(number).padStart(2, '0');
const time = fc.tuple(between(0, 23), fc.constantFrom(0, 15, 30));
const toClock = ([hour, minute]) => `${two(hour)}:${two(minute)}`;
const day = between(parseDay('2026-01-01'), parseDay('2040-01-01')).map(isoDay);
const row = { weekday: between(0, 6), opens: time.map(toClock), closes: time.map(toClock) };

const timeStyle = fc.constantFrom(
  toClock,
  ([hour, minute]) => `${two(hour)}h${two(minute)}`,
  ([hour, minute]) => `${hour % 12 || 12}${minute ? `:${minute}` : ''}${hour < 12 ? 'am' : 'pm'}`,
  ([hour, minute]) => `${hour % 12 || 12}.${two(minute)} ${hour < 12 ? 'AM' : 'PM'}`,
);
const dash = fc.constantFrom('-', ' - ', '–', ' to ');

describe('hours', () => {
  test.each([
    ['Tue–Sun 9am–5pm', 'Tu-Su 09:00-17:00'],
    ['24/7', 'Mo-Su 00:00-00:00'],
    ['08h00-17h00 daily', 'Mo-Su 08:00-17:00'],
    ['Mon - Fri: 08h00 - 17h00, Sat 9-1pm, Sun closed', 'Mo-Fr 08:00-17:00; Sa 09:00-13:00'],
    ['Open daily 9am to midnight, closed on Mondays', 'Tu-Su 09:00-00:00'],
    ['Daily 09:00-17:00; Su 10:00-14:00', 'Mo-Sa 09:00-17:00; Su 10:00-14:00'],
    [
      'Weekdays 12-3pm & 6-10pm\nSat & Sun noon till 2am',
      'Mo-Fr 12:00-15:00,18:00-22:00; Sa-Su 12:00-02:00',
    ],
    ['Mon closed, daily 5pm-10', 'Tu-Su 17:00-22:00'],
    ['Fr 7pm-12; Sa 9pm-2', 'Fr 19:00-00:00; Sa 21:00-02:00'],
    ['Fr 18h00-2; Sa 8-12; Su 8:00-9:30', 'Fr 18:00-02:00; Sa 08:00-12:00; Su 08:00-09:30'],
    ['Fr 11:00-10:00pm; Sa 09:00-9:30pm', 'Fr 11:00-22:00; Sa 09:00-21:30'],
    ['Ma-Vr 08:00 tot 16:30', 'Mo-Fr 08:00-16:30'],
  ])('%j is %s', (text, expected) => expect(formatHours(parseHours(text))).toBe(expected));

  test.each([
    'Mo-Fr 9-5',
    'Sa 1-5',
    'Daily 12pm-3pm, 6:30-10',
    'Daily 12-12',
    'Fr 18h00-12',
    'Fr 10:00-11:30pm',
    'Fr 7-7:30pm',
    'Fr 5pm-5:30',
    'Sa 11-midnight',
    'Mo-Fr 9:00-5:00',
    '09:00-17:00',
    'Mo 25:00-26:00',
    'by appointment',
    'Mo-Fr 09:00-17:00 in summer',
  ])('%j is reported, not guessed', (text) =>
    expect(() => parseHours(text)).toThrow(/ambiguous|not written like|needs its days/),
  );

  test('any range of days and times reads the same in any style', () => {
    const nameLength = fc.constantFrom(2, 3, 9);
    holds(
      between(0, 6),
      between(1, 6),
      time,
      time,
      timeStyle,
      dash,
      nameLength,
      (first, span, opens, closes, style, joiner, length) => {
        const name = (weekday) => WEEKDAY_NAMES[weekday % 7].slice(0, length);
        const rows = parseHours(
          `${name(first)}${joiner}${name(first + span)} ${style(opens)}${joiner}${style(closes)}`,
        );
        const expected = Array.from({ length: span + 1 }, (_, step) => ({
          weekday: (first + step) % 7,
          opens: toClock(opens),
          closes: toClock(closes),
        }));
        expect(new Set(rows)).toEqual(new Set(expected));
      },
    );
  });
});

describe('dates', () => {
  test.each([
    ['24/09/2027', '2027-09-24 00:00/2027-09-25 00:00'],
    ['24 Sep 2027 18:00 to 02:00', '2027-09-24 18:00/2027-09-25 02:00'],
    ['2027-06-24/2027-07-04', '2027-06-24 00:00/2027-07-05 00:00'],
    ['24 June - 4 July 2027', '2027-06-24 00:00/2027-07-05 00:00'],
    ['Sat, 6th March 2027, 9am-2pm', '2027-03-06 09:00/2027-03-06 14:00'],
    [
      '2027-09-24 - 2027-09-25 09:00-17:00',
      '2027-09-24 09:00/2027-09-24 17:00; 2027-09-25 09:00/2027-09-25 17:00',
    ],
    ['Fri 24 - Sun 26 Sep 2027', '2027-09-24 00:00/2027-09-27 00:00'],
    ['24/09/2027-26/09/2027', '2027-09-24 00:00/2027-09-27 00:00'],
    ['2027-09-24-2027-09-26', '2027-09-24 00:00/2027-09-27 00:00'],
    ['24 Sep 2027 6pm to 26 Sep 2027 midnight', '2027-09-24 18:00/2027-09-27 00:00'],
    [
      '24-25 Sep 2027 10:00-18:00',
      '2027-09-24 10:00/2027-09-24 18:00; 2027-09-25 10:00/2027-09-25 18:00',
    ],
    ['2027-03-06 09:00/14:00', '2027-03-06 09:00/2027-03-06 14:00'],
    ['2027-03-06T07:00:00Z/2027-03-06T14:00:00+02:00', '2027-03-06 09:00/2027-03-06 14:00'],
  ])('%j is %s', (text, expected) => expect(formatDates(parseDates(text))).toBe(expected));

  test.each([
    '09/24/2027',
    '31/02/2027',
    '24/09/27',
    '2027-09-24 18:00',
    '2027-03-06, 2027-03-13',
    '2027-09-24 09:00-17:00 to 2027-09-26',
    'soon',
  ])('%j is reported, not guessed', (text) =>
    expect(() => parseDates(text)).toThrow(/real day|not written like|needs an end/),
  );

  test.each([
    ['Saturday 03/06/2027', '2027-06-03 is a Thursday'],
    ['Saturdays 6 Mar 2027 - 27 Mar 2027 09:00-14:00', 'repeats column'],
    ['Sat, Sun 6 Mar 2027 - 28 Mar 2027', 'not written like'],
  ])('the weekday in %j is not ignored', (text, cause) =>
    expect(() => parseDates(text)).toThrow(cause),
  );

  test('any day and times read the same in any style', () => {
    const dayStyle = fc.constantFrom(
      (year, month, date) => `${year}-${month}-${date}`,
      (year, month, date) => `${year}/${month}/${date}`,
      (year, month, date) => `${Number(date)}/${Number(month)}/${year}`,
      (year, month, date) => `${date}-${month}-${year}`,
      (year, month, date) => `${Number(date)} ${MONTH_NAMES[month - 1]} ${year}`,
    );
    holds(
      day,
      dayStyle,
      time,
      time,
      timeStyle,
      dash,
      (iso, writeDay, opens, closes, style, joiner) => {
        const [start, end] = [opens, closes].map((clock) => sastInstant(iso, toClock(clock)));
        expect(
          parseDates(`${writeDay(...iso.split('-'))} ${style(opens)}${joiner}${style(closes)}`),
        ).toEqual([toOccurrence({ start, end: end > start ? end : end + DAY_MS })]);
      },
    );
  });
});

test('any hours, dates and repeats read back as they were written', () => {
  const occurrence = fc
    .tuple(day, between(0, DAY_MS), between(1, 20_000))
    .map(([iso, offset, minutes]) =>
      toOccurrence({
        start: sastInstant(iso) + offset,
        end: sastInstant(iso) + DAY_MS + minutes * MINUTE_MS,
      }),
    );
  const repeat = fc.record({
    ...row,
    week: fc.constantFrom(null, 1, 2, 3, 4, -1),
    from: fc.constantFrom(null, '2025-06-01'),
    until: fc.option(day),
    except: fc.array(day, { maxLength: 3 }),
  });
  holds(
    fc.record({
      hours: fc.array(fc.record(row)),
      occurrences: fc.array(occurrence),
      repeats: fc.array(repeat),
    }),
    (given) => {
      const draft = draftSchema.parse({ title: 'Any', ...given });
      const readBack = {
        hours: parseHours(formatHours(draft.hours)),
        occurrences: parseDates(formatDates(draft.occurrences)),
        repeats: parseRepeats(formatRepeats(draft.repeats)),
      };
      expect(draftSchema.parse({ ...draft, ...readBack })).toEqual(draft);
    },
  );
});

test('"every second Saturday" is reported, as it may mean fortnightly', () => {
  expect(() => parseRepeats('every second Saturday 9am-1pm')).toThrow('fortnightly');
});
