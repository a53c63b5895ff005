import { dirname, resolve } from 'node:path';
import { draining } from '../batches.js';
import { UserError } from '../errors.js';
import { columnFor, readCells } from './columns.js';
import { monthFirstDay, twoWayDay } from './datesColumn.js';
import { readRecords } from './readRecords.js';
import { keyOf } from './valueReaders.js';

const DATE_COLUMNS = ['dates', 'repeats'];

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

/** Whether a cell says something that its row will not bring in. */
const isLeftOut = (column, cell, { refusals }) =>
  refusals.length > 0 ? Boolean(cell?.trim()) : readCells([[column, cell]]).warnings.length > 0;

/** Once a table has written a month first, its other days cannot be trusted to be day first. */
function toRows(path, { records }, matched) {
  const daysIn = ({ cells }) => DATE_COLUMNS.map((column) => cells[matched[column]]).join(' ');
  const monthFirst = records.map((record) => monthFirstDay(daysIn(record))).find(Boolean);
  return Array.from(draining(records), (record) => {
    const row = toRow(path, record, matched);
    const doubted = monthFirst && twoWayDay(daysIn(record));
    if (doubted)
      row.refusals.push(
        `${doubted} is ambiguous in a file that also has ${monthFirst}; write its days as YYYY-MM-DD`,
      );
    row.losesDates = DATE_COLUMNS.some((column) =>
      isLeftOut(column, record.cells[matched[column]], row),
    );
    return row;
  });
}

/** A file as `{rows, unused}`; each row is `{label, values, refusals, warnings, losesDates}`. */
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
    return [toRows(path, table, matched)];
  });
  if (rowsByTable.length === 0)
    throw new UserError(
      `${path} has no "title" heading. To use another column, add --map title=COLUMN.`,
    );
  return { rows: rowsByTable.flat(), unused };
}
