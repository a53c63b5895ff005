import { readFile, stat } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { UserError } from '../errors.js';

const MOST_BYTES = 100_000_000;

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

function fromCsv(text) {
  const [header] = text.trimStart().split(/[\r\n]/, 1);
  const [delimiter] = [',', ';', '\t'].sort(
    (a, b) => header.split(b).length - header.split(a).length,
  );
  const rows = parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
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
export async function readRecords(path) {
  try {
    if ((await stat(path)).size > MOST_BYTES) throw new Error('it is over 100 MB');
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
    return /\.(geo)?json$/i.test(path) ? fromGeoJson(text) : fromCsv(text);
  } catch (error) {
    throw new UserError(`${path} cannot be read as UTF-8 CSV or GeoJSON: ${error.message}`);
  }
}
