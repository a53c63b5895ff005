import { DAY_MS, WEEK_MS, dayOf, lengthOf, parseClock, startOfDay, weekdayOf } from './sast.js';

const ALWAYS = { start: -Infinity, end: Infinity };

/** Hours rows as sorted `{start, end}` offsets from Sunday 00:00, with touching rows joined. */
export function toWeeklySpans(hours) {
  const rows = hours
    .map((row) => {
      const start = row.weekday * DAY_MS + parseClock(row.opens);
      return { start, end: start + lengthOf(row) };
    })
    .sort((a, b) => a.start - b.start);

  const spans = [];
  for (const row of rows) {
    const previous = spans[spans.length - 1];
    if (previous && row.start <= previous.end) previous.end = Math.max(previous.end, row.end);
    else spans.push(row);
  }

  // Saturday night may run on into Sunday's rows.
  const last = spans[spans.length - 1];
  while (spans.length > 1 && spans[0].start + WEEK_MS <= last.end) {
    last.end = Math.max(last.end, spans.shift().end + WEEK_MS);
  }
  return last && last.end - last.start >= WEEK_MS ? [ALWAYS] : spans;
}

/** The opening that is under way at `instant`, else the next one; null without hours. */
export function nextOpening(weeklySpans, instant) {
  const day = dayOf(instant);
  const thisWeek = startOfDay(day - weekdayOf(day));
  for (let week = thisWeek - WEEK_MS; week <= thisWeek + WEEK_MS; week += WEEK_MS) {
    for (const { start, end } of weeklySpans) {
      if (week + end > instant) return { start: week + start, end: week + end };
    }
  }
  return null;
}
