import { unreadable } from './cellText.js';

const TIME = String.raw`(?:noon|midday|midnight|\d\d?(?:[:h.]\d\d|\d\d|h)?(?: ?[ap]\.?m\.?)?)`;

/** The source of a pattern for "09:00-17:00", "08h00 to 17h00", "9am-5pm" or "24 hours". */
export const TIME_SPAN = String.raw`(?:24 ?h(?:ou)?rs|all day|${TIME} ?(?:-|to|till|until|tot) ?${TIME})`;

const NAMED_TIMES = { noon: '12pm', midday: '12pm', midnight: '12am' };
const EXAMPLE = '09:00-17:00';

function readTime(text) {
  const [, hour, minutes, half] =
    /^(\d\d?)[:h.]?(\d\d)? ?(?:([ap])\.?m\.?)?$/.exec(NAMED_TIMES[text] ?? text) ??
    unreadable(text, EXAMPLE);
  if (hour > (half ? 12 : 24) || minutes > 59) unreadable(text, EXAMPLE);
  return {
    hour: Number(hour),
    minutes: minutes ?? '00',
    half,
    isPadded: hour.length === 2 && minutes !== undefined,
  };
}

const hourOfDay = ({ hour, half }) => (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour % 24);
const toClock = (time) => `${String(hourOfDay(time)).padStart(2, '0')}:${time.minutes}`;

/** "7pm" or "19h00" as "19:00". */
export const parseTime = (text) => toClock(readTime(text));

/** A TIME_SPAN as `{opens, closes}`. */
export function parseTimeSpan(text) {
  if (/^(24 ?h(ou)?rs|all day)$/.test(text)) return { opens: '00:00', closes: '00:00' };
  const [opens, closes] = text.split(/ ?(?:-|tot|to|till|until) ?/).map(readTime);
  // In "1-5pm" both times are in the afternoon, and in "9-5pm" only the second.
  if (closes.half && !opens.half && !opens.isPadded && opens.hour <= 12) {
    const isSameHalf = opens.hour % 12 < closes.hour % 12;
    opens.half = isSameHalf === (closes.half === 'p') ? 'p' : 'a';
  }
  const mayMeanAfternoon = !closes.half && !closes.isPadded && closes.hour < 12;
  if (mayMeanAfternoon && closes.hour <= opens.hour && opens.hour <= 12)
    throw new Error(`"${text}" is ambiguous; add am and pm, or write it like "${EXAMPLE}"`);
  return { opens: toClock(opens), closes: toClock(closes) };
}
