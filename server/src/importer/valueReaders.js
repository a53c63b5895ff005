/** Readers for single values. Each throws on text that it cannot read. */
import { toWords } from '@local-experiences/domain';

export const keyOf = (text) => toWords(text).join('');

/** Reads one of `{value: [other names]}`, in any letter case or spacing, singular or plural. */
export function choice(namesByValue) {
  const singular = (text) => keyOf(text).replace(/(?<=...)s$/, '');
  const values = new Map(
    Object.entries(namesByValue).flatMap(([value, names]) =>
      [value, names].flat().map((name) => [singular(name), value]),
    ),
  );
  return (text) => {
    if (values.has(singular(text))) return values.get(singular(text));
    throw new Error(`"${text}" is not one of: ${Object.keys(namesByValue).join(', ')}`);
  };
}

function toDecimal(text) {
  const plain = text.replace(',', '.').replace(/^[−–]/, '-');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain)) throw new Error(`"${text}" is not a number`);
  return Number(plain);
}

/** "-33,93", "33.93° S" or "33°55'48"S". */
export function toDegrees(text) {
  const [, degrees, minutes = '0', seconds = '0', side] =
    /^([\d.,]+) ?[°º]? ?(?:([\d.,]+) ?['′’] ?)?(?:([\d.,]+) ?(?:["″”]|'') ?)?([NSEW])$/i.exec(
      text,
    ) ?? [];
  if (!side) return toDecimal(text.replace(/°$/, ''));
  const size = toDecimal(degrees) + toDecimal(minutes) / 60 + toDecimal(seconds) / 3600;
  return /[SW]/i.test(side) ? -size : size;
}

export function toCents(text) {
  if (/^free$/i.test(text)) return 0;
  // With both marks, as in 1,250.50, the first can only group thousands.
  const plain = text.replace(/^(R|ZAR)|\s/gi, '').replace(/[.,](?=\d{3}[.,]\d\d$)/, '');
  if (/[.,]\d{3}/.test(plain)) throw new Error(`"${text}" is ambiguous; write it like 1250,50`);
  return Math.round(toDecimal(plain) * 100);
}

const yesOrNo = choice({ yes: ['y', 'true', '1', 'ja', 'x'], no: ['n', 'false', '0', 'nee'] });
export const toFlag = (text) => yesOrNo(text) === 'yes';

/** A spreadsheet takes 0215550100 for a number and drops its zero. */
export const toPhone = (text) =>
  text
    .replace(/^[1-9]\d{8}$/, '0$&')
    .replace(/^27\d{9}$/, '+$&')
    .replace(/\s/g, ' ');
