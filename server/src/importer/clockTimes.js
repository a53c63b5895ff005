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
  const isLoose = (time) => !time.half && !time.isPadded && time.hour <= 12;
  const otherHalf = { a: 'p', p: 'a' };
  const isInOrder = opens.hour % 12 < closes.hour % 12;
  const bothLoose = isLoose(closes) && !opens.half && opens.hour <= 12;
  const isAmbiguous =
    (bothLoose &&
      closes.hour < 12 &&
      (closes.hour <= opens.hour || (isLoose(opens) && opens.hour < EARLIEST_USUAL_HOUR))) ||
    (isLoose(opens) && closes.half === 'a' && closes.hour === 12);
  if (isAmbiguous)
    throw new Error(`"${text}" is ambiguous; add am and pm, or write it like "${EXAMPLE}"`);

  // A time without am or pm makes the shorter span: "1-5pm" and "5pm-10" stay in the afternoon, "9-5pm" does not.
  if (closes.half && isLoose(opens)) opens.half = isInOrder ? closes.half : otherHalf[closes.half];
  else if (opens.half && !closes.half && closes.hour <= 12 && closes.hour > 0)
    closes.half = isInOrder ? opens.half : otherHalf[opens.half];
  return { opens: toClock(opens), closes: toClock(closes) };
}
