import { readFile, stat } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { UserError } from '../errors.js';

const MOST_BYTES = 100_000_000;
const LINES_ABOVE_HEADINGS = 20;

function fromGeoJson(text) {
  const { features } = JSON.parse(text);
  if (!Array.isArray(features)) throw new Error('it is not a GeoJSON FeatureCollection');
  return features.map((feature, index) => {
    const [lng, lat] = feature?.geometry?.type === 'Point' ? feature.geometry.coordinates : [];
    const point = lat === undefined ? {} : { lat, lng };
    return {
      where: `feature ${index + 1}`,
      cells: { id: feature?.id, ...feature?.properties, ...point },
    };
  });
}

function fromCsv(text, isHeading) {
  // Spreadsheets often have a title above the headings.
  const lines = text.split(/\r\n|\r|\n/, LINES_ABOVE_HEADINGS);
  const headingsIn = (line) => line.split(/[,;\t]/).filter(isHeading).length;
  const headerIndex = Math.max(
    0,
    lines.findIndex((line) => headingsIn(line) >= 2),
  );
  const header = lines[headerIndex];
  const [delimiter] = [',', ';', '\t'].sort(
    (a, b) => header.split(b).length - header.split(a).length,
  );
  const rows = parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    from_line: headerIndex + 1,
    info: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });
  const headings = rows.shift()?.record ?? [];
  return rows.map(({ record, info }) => ({
    where: `line ${info.lines}`,
    cells: Object.fromEntries(headings.map((heading, at) => [heading, record[at]])),
    hasExtraCells: record.slice(headings.length).some((cell) => cell.trim()),
  }));
}

/** A CSV or GeoJSON file as `[{where, cells}]`. */
export async function readRecords(path, isHeading) {
  try {
    if ((await stat(path)).size > MOST_BYTES) throw new Error('it is over 100 MB');
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
    return /\.(geo)?json$/i.test(path) ? fromGeoJson(text) : fromCsv(text, isHeading);
  } catch (error) {
    throw new UserError(`${path} cannot be read as UTF-8 CSV or GeoJSON: ${error.message}`);
  }
}
