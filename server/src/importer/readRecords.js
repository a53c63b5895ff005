import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { UserError } from '../errors.js';

const MOST_BYTES = 100_000_000;
const MOST_ROWS = 250_000;
const LINES_ABOVE_HEADINGS = 20;
const BYTES_ABOVE_HEADINGS = 1_000_000;
const DELIMITERS = [',', ';', '\t', '|'];

// Libraries that guess an encoding take Afrikaans for Polish, and read ê as ę.
const toText = (bytes) => legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
// The parser works on bytes. A string kept beside them would take up to twice the file's size.
const toUtf8Lines = (bytes) => Buffer.from(toText(bytes).replace(/\r\n?/g, '\n'));
const isBlank = (cell) => cell.trim() === '';

function checkSize(bytes, rows = 0) {
  if (bytes > MOST_BYTES) throw new Error('it holds over 100 MB; split it');
  if (rows > MOST_ROWS) throw new Error('it has over 250,000 rows; split it');
}

function fromGeoJson(bytes, columnOf) {
  const document = JSON.parse(toText(bytes));
  const features = document?.type === 'Feature' ? [document] : document?.features;
  if (!Array.isArray(features)) throw new Error('it is not a GeoJSON FeatureCollection');
  checkSize(0, features.length);
  const properties = [
    ...new Set(features.flatMap((feature) => Object.keys(feature?.properties ?? {}))),
  ];
  // The point comes first, so that it outranks a property of the same name.
  const headings = ['lng', 'lat', ...properties, 'id'];
  const toCell = (value) =>
    [value ?? '']
      .flat()
      .map((part) => (typeof part === 'object' ? JSON.stringify(part) : part))
      .join(';');
  const records = features.map((feature, index) => {
    const { type = 'Point', coordinates } = feature?.geometry ?? {};
    const own = (axis) => feature?.properties?.[properties.find((name) => columnOf(name) === axis)];
    const values = properties.map((name) => feature?.properties?.[name]);
    return {
      where: `feature ${index + 1}`,
      cells: [
        coordinates?.[0] ?? own('lng'),
        coordinates?.[1] ?? own('lat'),
        ...values,
        feature?.id,
      ].map(toCell),
      problem: type !== 'Point' && `its geometry is a ${type}, not a Point`,
    };
  });
  return [{ headings, records, mayRepeatHeadings: true }];
}

/** Spreadsheets often have a title above the headings, so the row with most known ones is taken. */
function findHeadings(rows, columnOf) {
  const scores = rows.map((cells) => cells.filter((cell) => columnOf(cell)).length);
  const score = Math.max(0, ...scores);
  return { index: Math.max(0, scores.indexOf(score)), score };
}

function toTable([first, ...records]) {
  const headings = first?.cells ?? [];
  const width = headings.findLastIndex((heading) => !isBlank(heading)) + 1;
  for (const record of records) {
    if (!record.cells.slice(width).every(isBlank))
      record.problem ??=
        'it has more cells than there are headings; is a comma or quote out of place?';
  }
  const isData = ({ cells }) =>
    !cells.every(isBlank) && !cells.every((cell, at) => cell === headings[at]);
  return { headings, records: records.filter(isData) };
}

function parseLines(utf8, delimiter, firstLine) {
  let lastLine = 0;
  try {
    return parse(utf8, {
      delimiter,
      from_line: firstLine,
      to: MOST_ROWS + 2,
      relax_quotes: true,
      relax_column_count: true,
      ltrim: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      on_record(cells, { lines }) {
        lastLine = lines;
        return { where: `line ${lines - cells.join('').split('\n').length + 1}`, cells };
      },
    });
  } catch (error) {
    // The library names the file's last line, wherever the quote is.
    if (error.code !== 'CSV_QUOTE_NOT_CLOSED') throw error;
    throw new Error(`a quote is left open in the row after line ${lastLine}`);
  }
}

function fromCsv(bytes, columnOf) {
  const utf8 = toUtf8Lines(bytes);
  const lines = utf8.toString('utf8', 0, BYTES_ABOVE_HEADINGS).split('\n', LINES_ABOVE_HEADINGS);
  const [{ delimiter, index }] = DELIMITERS.map((mark) => ({
    delimiter: mark,
    ...findHeadings(
      lines.map((line) => line.split(mark)),
      columnOf,
    ),
  })).sort((a, b) => b.score - a.score);

  const records = parseLines(utf8, delimiter, index + 1);
  checkSize(0, records.length - 1);
  // A cell keeps its opening quote when that is not properly closed, and takes in the rows up to the next one.
  const hasSwallowedRows = (cell) =>
    /^".*\n/s.test(cell) && cell.split(delimiter).length >= records[0].cells.length;
  for (const record of records) {
    if (record.cells.some(hasSwallowedRows))
      record.problem = 'a quote is left open, and the lines after it were read as one cell';
  }
  return [toTable(records)];
}

function sheetCell(value) {
  // Excel shows 15 digits, so the 121.00000000000001 of a formula is 121.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  if (!(value instanceof Date)) return String(value ?? '');
  // Excel has no time zones, and the library gives a cell's clock time as UTC.
  return new Date(Math.round(value / 60_000) * 60_000)
    .toISOString()
    .slice(0, 16)
    .replace('T00:00', '');
}

async function fromWorkbook(bytes, columnOf) {
  let unzippedBytes = 0;
  unzipSync(bytes, {
    filter: ({ name, originalSize }) =>
      name.endsWith('.xml') && checkSize((unzippedBytes += originalSize)),
  });
  return (await readWorkbook(bytes))
    .filter(({ data }) => data.length > 0)
    .map(({ sheet, data }) => {
      checkSize(0, data.length - 1);
      const rows = data.map((cells) => cells.map(sheetCell));
      const { index } = findHeadings(rows.slice(0, LINES_ABOVE_HEADINGS), columnOf);
      const records = rows.map((cells, at) => ({
        where: `sheet "${sheet}", row ${at + 1}`,
        cells,
      }));
      return { ...toTable(records.slice(index)), sheet };
    });
}

const READERS = { '.xlsx': fromWorkbook, '.geojson': fromGeoJson, '.json': fromGeoJson };

/** A file's tables, as `[{headings, records: [{where, cells, problem}]}]`. `columnOf` names the column that a heading is for. */
export async function readRecords(path, columnOf) {
  try {
    const extension = extname(path).toLowerCase();
    if (['.xls', '.ods', '.numbers'].includes(extension))
      throw new Error('save it as .xlsx or .csv first');
    checkSize((await stat(path)).size);
    return await (READERS[extension] ?? fromCsv)(await readFile(path), columnOf);
  } catch (error) {
    throw new UserError(`${path} cannot be read: ${error.message}`);
  }
}
