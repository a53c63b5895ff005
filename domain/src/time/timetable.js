import { nextOpening, toWeeklySpans } from './hours.js';
import { comingRepeats, lastRepeatEnd, nextRepeat, toRule } from './repeats.js';

const soonestFirst = (a, b) => a.start - b.start || a.end - b.end;

/** An occurrence as `{start, end}` instants. */
export const toSpan = ({ startsAt, endsAt }) => ({
  start: new Date(startsAt).getTime(),
  end: new Date(endsAt).getTime(),
});

/** The reverse of `toSpan`. */
export const toOccurrence = ({ start, end }) => ({
  startsAt: new Date(start).toISOString(),
  endsAt: new Date(end).toISOString(),
});

const goesByDates = ({ category, hours = [], occurrences = [], repeats = [] }) =>
  category === 'event' || (occurrences.length + repeats.length > 0 && hours.length === 0);

/** An item's hours, occurrences and repeats, in the numbers that the rules below work on. */
export function toTimetable({ category, hours = [], occurrences = [], repeats = [] }) {
  const dates = occurrences.map(toSpan).sort(soonestFirst);
  const rules = repeats.map(toRule);
  const hasDates = dates.length + rules.length > 0;
  const byDatesAlone = goesByDates({ category, hours, occurrences, repeats });
  return {
    dates,
    rules,
    hasDates,
    openings: byDatesAlone ? [] : toWeeklySpans(hours),
    listedUntil: byDatesAlone
      ? Math.max(...dates.map((date) => date.end), ...rules.map(lastRepeatEnd))
      : Infinity,
  };
}

/** Whether an item that goes by its dates has none left. */
export const hasEnded = (item, now) => goesByDates(item) && toTimetable(item).listedUntil <= now;

/** The earliest date that has not ended by `instant`, or null. */
export function nextDate({ dates, rules }, instant) {
  let next = dates.find((date) => date.end > instant) ?? null;
  for (const rule of rules) {
    const date = nextRepeat(rule, instant);
    if (date && (!next || date.start < next.start)) next = date;
  }
  return next;
}

/** Up to `limit` dates that have not ended, repeats included, soonest first. */
export function comingDates({ dates, rules }, now, limit) {
  return [
    ...dates.filter((date) => date.end > now),
    ...rules.flatMap((rule) => comingRepeats(rule, now, limit)),
  ]
    .sort(soonestFirst)
    .filter((date, index, all) => index === 0 || soonestFirst(all[index - 1], date) !== 0)
    .slice(0, limit);
}

/**
 * A verdict is `{rank, until}`: how an item matches, and the instant up to which that stays true.
 * A match by date ranks by its start, so sorting by rank gives the soonest dates, then venues.
 */
export const MATCHES_BY_HOURS = Number.MAX_VALUE;
export const NO_MATCH = Infinity;

/** The verdict on a window (see windows.js). */
export function judgeWindow(timetable, window, now) {
  const date = nextDate(timetable, Math.max(window.from, now));
  if (date && date.start < window.to) return { rank: date.start, until: date.end };

  const opening = nextOpening(timetable.openings, Math.max(window.hoursFrom, now));
  if (opening && Math.max(opening.start, now) < window.to) {
    return { rank: MATCHES_BY_HOURS, until: Math.min(opening.end, window.to) };
  }
  return { rank: NO_MATCH, until: Infinity };
}

/** The verdict on "open now". */
export function judgeOpenNow(timetable, now) {
  const date = nextDate(timetable, now);
  if (date && date.start <= now) return { rank: date.start, until: date.end };

  const opening = nextOpening(timetable.openings, now);
  if (opening && opening.start <= now) return { rank: MATCHES_BY_HOURS, until: opening.end };
  return { rank: NO_MATCH, until: Math.min(date?.start ?? Infinity, opening?.start ?? Infinity) };
}
