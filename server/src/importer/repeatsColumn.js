import { WEEKDAY_NAMES, WEEK_OF_MONTH_NAMES } from '@local-experiences/domain';
import { partsOf, simplified, unreadable } from './cellText.js';
import { TIME_SPAN, parseTimeSpan } from './clockTimes.js';
import { withIsoDays } from './datesColumn.js';
import { parseWeekday } from './hoursColumn.js';

const WEEKS = new Map([
  ...Object.entries(WEEK_OF_MONTH_NAMES).map(([week, name]) => [name.toLowerCase(), Number(week)]),
  ...['1st', '2nd', '3rd', '4th'].map((name, at) => [name, at + 1]),
]);
const REPEAT = new RegExp(
  `^(?:every |each |weekly )?(?:(${[...WEEKS.keys()].join('|')}) )?([a-z]+)(?: of (?:the|each|every) month)?[,:]? (?:from )?(${TIME_SPAN})(.*)$`,
);
const BOUNDS = /^(?:,? from ([\d-]+))?(?:,? until ([\d-]+))?(?:,? except ([\d, -]+))?$/;
const EXAMPLE = 'last Saturday 09:00-14:00 until 2027-11-30';

export const parseRepeats = (cell) =>
  partsOf(simplified(cell), ';').map((rule) => {
    if (/^every (second|2nd) /.test(rule) && !/month/.test(rule))
      throw new Error(`"${rule}" may mean fortnightly; add "of the month", or list the dates`);
    const [, week, weekday, times, rest] = REPEAT.exec(rule) ?? unreadable(rule, EXAMPLE);
    const [, from, until, except = ''] =
      BOUNDS.exec(withIsoDays(rest)) ?? unreadable(rule, EXAMPLE);
    return {
      week: WEEKS.get(week),
      weekday: parseWeekday(weekday),
      ...parseTimeSpan(times),
      from,
      until,
      except: partsOf(except, /[, ]/),
    };
  });

export const formatRepeats = (repeats) =>
  repeats
    .map(({ week, weekday, opens, closes, from, until, except }) =>
      [
        `${WEEK_OF_MONTH_NAMES[week] ?? 'Every'} ${WEEKDAY_NAMES[weekday]} ${opens}-${closes}`,
        from && `from ${from}`,
        until && `until ${until}`,
        except.length > 0 && `except ${except}`,
      ]
        .filter(Boolean)
        .join(' '),
    )
    .join('; ');
