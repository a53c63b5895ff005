/** Numbers as people type them. Each reader throws on text that it cannot read. */

function toDecimal(text) {
  const plain = text.replace(',', '.').replace(/^[−–]/, '-');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain)) throw new Error(`"${text}" is not a number`);
  return Number(plain);
}

/** "-33,93", "33.93° S" or "33°55'48"S". */
export function parseDegrees(text) {
  const [, degrees, minutes = '0', seconds = '0', side] =
    /^([\d.,]+) ?[°º]? ?(?:([\d.,]+) ?['′’] ?)?(?:([\d.,]+) ?(?:["″”]|'') ?)?([NSEW])$/i.exec(
      text,
    ) ?? [];
  if (!side) return toDecimal(text.replace(/°$/, ''));
  const size = toDecimal(degrees) + toDecimal(minutes) / 60 + toDecimal(seconds) / 3600;
  return /[SW]/i.test(side) ? -size : size;
}

/** "R 1 250,50" in cents. */
export function parseRand(text) {
  if (/^free$/i.test(text)) return 0;
  const plain = text
    .trim()
    .replace(/^(R|ZAR)\s*|[^\S\n](?=\d{3}\b)/gi, '')
    // With both marks, as in 1,250.50, the first can only group thousands.
    .replace(/[.,](?=\d{3}[.,]\d\d$)/, '');
  if (/[.,]\d{3}/.test(plain)) throw new Error(`"${text}" is ambiguous; write it like 1250,50`);
  return Math.round(toDecimal(plain) * 100);
}
