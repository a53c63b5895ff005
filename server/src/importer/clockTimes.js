import { unreadable } from './cellText.js';

const TIME = String.raw`(?:noon|midday|midnight|\d\d?(?:[:h.]\d\d|\d\d|h)?(?: ?[ap]\.?m\.?)?)`;

/** The source of a pattern for "09:00-17:00", "08h00 to 17h00", "9am-5pm" or "24 hours". */
export const TIME_SPAN = String.raw`(?:24 ?h(?:ou)?rs|all day|${TIME} ?(?:-|to|till|until|tot) ?${TIME})`;

const NAMED_TIMES = { noon: '12pm', midday: '12pm', midnight: '12am' };
const EARLIEST_USUAL_HOUR = 6;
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
    hasMinutes: minutes !== undefined,
    isZeroLed: hour.startsWith('0'),
    isPadded: hour.length === 2 && minutes !== undefined,
  };
}

const hourOfDay = ({ hour, half }) => (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour % 24);
const toClock = (time) => `${String(hourOfDay(time)).padStart(2, '0')}:${time.minutes}`;

/** "7pm" or "19h00" as "19:00". */
export const parseTime = (text) => toClock(readTime(text));

const isLoose = (time) => !time.half && !time.isPadded && time.hour <= 12;

/** Whether a time without am or pm leaves two likely readings of the span. */
function isAmbiguous(opens, closes) {
  if (opens.half && closes.half) return false;
  if (opens.half || closes.half) {
    // Each of "9-9:30pm", "10:00-11:30pm" and "11-midnight" is a short evening or a long day.
    if (opens.hour === closes.hour && opens.minutes < closes.minutes) return !opens.isZeroLed;
    if (closes.half === 'a') return isLoose(opens) && closes.hour === 12;
    return closes.half === 'p' && opens.isPadded && opens.hour === 10 && closes.hour === 11;
  }
  if (!isLoose(closes)) return false;
  // "18h00-2" runs past midnight, but "18h00-11" may not.
  if (opens.hour > 12) return closes.hour > EARLIEST_USUAL_HOUR;
  // "8-12" and "8:00-9:30" are mornings, but "1-5" and "8-10" may not be.
  const opensInMorning = opens.isPadded || opens.hour >= EARLIEST_USUAL_HOUR;
  return !(opensInMorning && opens.hour < closes.hour && (closes.hour === 12 || closes.hasMinutes));
}

/** A TIME_SPAN as `{opens, closes}`. */
export function parseTimeSpan(text) {
  if (/^(24 ?h(ou)?rs|all day)$/.test(text)) return { opens: '00:00', closes: '00:00' };
  const [opens, closes] = text.split(/ ?(?:-|tot|to|till|until) ?/).map(readTime);
  if (isAmbiguous(opens, closes))
    throw new Error(`"${text}" is ambiguous; add am and pm, or write it like "${EXAMPLE}"`);

  // A time without am or pm makes the shorter span: "1-5pm" and "5pm-10" stay in the afternoon, "9-5pm" does not.
  const halfBeside = ({ half }) =>
    opens.hour % 12 < closes.hour % 12 ? half : { a: 'p', p: 'a' }[half];
  if (closes.half && isLoose(opens)) opens.half = halfBeside(closes);
  else if (opens.half && !closes.half && closes.hour <= 12 && closes.hour > 0)
    closes.half = halfBeside(opens);
  return { opens: toClock(opens), closes: toClock(closes) };
}
