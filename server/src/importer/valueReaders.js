/** Readers for single values. Each throws on text that it cannot read. */
import { BUDGET_LABELS, toWords } from '@local-experiences/domain';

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

const oneBudget = choice(BUDGET_LABELS);
export function toBudget(text) {
  // A choice pays no heed to punctuation, and would read "R-RR" as RRR.
  if (/R ?[^\w ]+ ?R/i.test(text)) throw new Error(`"${text}" is more than one budget; choose one`);
  return oneBudget(text);
}

const yesOrNo = choice({ yes: ['y', 'true', '1', 'ja', 'x'], no: ['n', 'false', '0', 'nee'] });
export const toFlag = (text) => yesOrNo(text) === 'yes';

/** A spreadsheet takes 0215550100 for a number and drops its zero. */
export const toPhone = (text) =>
  text
    .replace(/^[1-9]\d{8}$/, '0$&')
    .replace(/^27\d{9}$/, '+$&')
    .replace(/\s/g, ' ');
