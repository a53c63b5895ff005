import * as rruleModule from 'rrule';
import { DAY_MS, dayOf, lengthOf, parseClock, parseDay, startOfDay } from './sast.js';

// Node loads rrule's CommonJS build, and Metro its ES modules.
const { RRule, Weekday } = rruleModule.default ?? rruleModule;

const BLOCK_DAYS = 91;
const LONGEST_GAP_DAYS = 35;

// Expanding a rule is slow, but the whole catalogue shares 42 weekday patterns.
const expandedBlocks = new Map();

function patternDays({ weekday, week }, block) {
  const key = block * 64 + (week + 1) * 8 + weekday;
  if (!expandedBlocks.has(key)) {
    const rule = new RRule({
      freq: week ? RRule.MONTHLY : RRule.WEEKLY,
      byweekday: new Weekday((weekday + 6) % 7, week || undefined),
      dtstart: new Date(block * BLOCK_DAYS * DAY_MS),
      until: new Date((block + 1) * BLOCK_DAYS * DAY_MS - 1),
    });
    expandedBlocks.set(
      key,
      rule.all().map((date) => date.getTime() / DAY_MS),
    );
  }
  return expandedBlocks.get(key);
}

/** A stored repeat, in numbers. */
export const toRule = (repeat) => ({
  weekday: repeat.weekday,
  week: repeat.week ?? 0,
  opens: parseClock(repeat.opens),
  length: lengthOf(repeat),
  firstDay: repeat.from ? parseDay(repeat.from) : 0,
  lastDay: repeat.until ? parseDay(repeat.until) : Infinity,
  skippedDays: (repeat.except ?? []).map(parseDay),
});

/** The rule's first date that ends after `instant`, or null. */
export function nextRepeat(rule, instant) {
  // Yesterday's date may run past midnight.
  const earliest = Math.max(dayOf(instant) - 1, rule.firstDay);
  for (let block = Math.floor(earliest / BLOCK_DAYS); block * BLOCK_DAYS <= rule.lastDay; block++) {
    for (const day of patternDays(rule, block)) {
      if (day > rule.lastDay) return null;
      if (day < earliest || rule.skippedDays.includes(day)) continue;
      const start = startOfDay(day) + rule.opens;
      if (start + rule.length > instant) return { start, end: start + rule.length };
    }
  }
  return null;
}

/** Up to `limit` of the rule's dates that end after `instant`. */
export function comingRepeats(rule, instant, limit) {
  const dates = [];
  let date = nextRepeat(rule, instant);
  while (date && dates.length < limit) {
    dates.push(date);
    date = nextRepeat(rule, date.end);
  }
  return dates;
}

/** When the rule's last date ends: Infinity with no last day, -Infinity with no date at all. */
export function lastRepeatEnd(rule) {
  if (rule.lastDay === Infinity) return Infinity;
  const lookBack = LONGEST_GAP_DAYS * (rule.skippedDays.length + 1);
  const closingDates = comingRepeats(rule, startOfDay(rule.lastDay - lookBack), Infinity);
  return closingDates.pop()?.end ?? -Infinity;
}
