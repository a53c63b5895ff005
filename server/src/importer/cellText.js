/** Helpers for the text of a cell. */

export function unreadable(text, example) {
  throw new Error(`"${text.trim()}" is not written like "${example}"`);
}

/** Lower case, with plain dashes and single spaces. */
export const simplified = (text) =>
  text
    .toLowerCase()
    .replace(/[‐-―−]/g, '-')
    .replace(/\n/g, ';')
    .replace(/\s+/g, ' ');

export const partsOf = (text, separator) =>
  text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);

/** A spreadsheet shows a cell as text, rather than running it, when an apostrophe leads. */
export const escapeFormula = (text) => text.replace(/^(?='*[=+\-@＝＋－＠])/, "'");
export const unescapeFormula = (text) => text.replace(/^'(?='*[=+\-@＝＋－＠])/, '');
