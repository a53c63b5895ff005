import { dirname, resolve } from 'node:path';
import { UserError } from '../errors.js';
import { columnFor, readCells } from './columns.js';
import { readRecords } from './readRecords.js';
import { keyOf } from './valueReaders.js';

/** `{column: index}` for a table, given the headings mapped by hand. A column's own name outranks its others. */
function matchHeadings({ headings, mayRepeatHeadings }, mapped) {
  const keys = headings.map(keyOf);
  const matched = {};
  for (const [column, wanted] of Object.entries(mapped)) {
    if (keys.includes(keyOf(wanted))) matched[column] = keys.indexOf(keyOf(wanted));
  }
  const free = [...headings.entries()]
    .filter(([at, heading]) => columnFor(heading) && !Object.values(matched).includes(at))
    .map(([at, heading]) => ({ at, column: columnFor(heading) }));
  for (const { at, column } of [
    ...free.filter((own) => keys[own.at] === keyOf(own.column)),
    ...free,
  ]) {
    matched[column] ??= at;
    if (matched[column] !== at && keys[matched[column]] === keys[at] && !mayRepeatHeadings)
      throw new UserError(`Two columns are headed "${headings[at]}". Remove or rename one.`);
  }
  return matched;
}

function toRow(path, { where, cells, problem }, matched) {
  const row = readCells(Object.entries(matched).map(([column, at]) => [column, cells[at]]));
  if (problem) row.refusals = [problem];
  row.values.photoPaths &&= row.values.photoPaths.map((photo) =>
    resolve(dirname(path), photo.replaceAll('\\', '/')),
  );
  row.label = `${path}, ${where} (${row.values.title ?? 'no title'})`;
  return row;
}

/** A file as `{rows, unused}`; each row is `{label, values, refusals, warnings}`. */
export async function readRows(path, mapped = {}) {
  const mappedColumn = (text) =>
    Object.keys(mapped).find((column) => keyOf(mapped[column]) === keyOf(text));
  const tables = await readRecords(path, (text) => mappedColumn(text) ?? columnFor(text));
  const missing = Object.values(mapped).find(
    (wanted) => !tables.some(({ headings }) => headings.map(keyOf).includes(keyOf(wanted))),
  );
  if (missing) throw new UserError(`${path} has no column "${missing}" to map`);

  const unused = [];
  const rowsByTable = tables.flatMap((table) => {
    const matched = matchHeadings(table, mapped);
    if (
      !('title' in matched) &&
      !table.headings.some((heading, at) => at === matched.id && !table.mayRepeatHeadings)
    ) {
      unused.push(`sheet "${table.sheet}"`);
      return [];
    }
    const used = new Set(Object.values(matched).map((at) => table.headings[at]));
    unused.push(...table.headings.filter((heading) => heading.trim() && !used.has(heading)));
    return [table.records.map((record) => toRow(path, record, matched))];
  });
  if (rowsByTable.length === 0)
    throw new UserError(
      `${path} has no "title" heading. To use another column, add --map title=COLUMN.`,
    );
  return { rows: rowsByTable.flat(), unused };
}
