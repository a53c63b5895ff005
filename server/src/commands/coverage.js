import { CATEGORIES, PROVINCES } from '@local-experiences/domain';
import { withDatabase } from '../data/database.js';
import { countByProvinceAndCategory } from '../data/experiences.js';

const FEWEST_WORTH_OPENING = 3;

const line = (first, cells) => first.padEnd(14) + cells.map((cell) => cell.padStart(11)).join('');

export default async function showCoverage(config, { json }) {
  const table = Object.fromEntries(
    PROVINCES.map((province) => [
      province,
      Object.fromEntries(CATEGORIES.map((name) => [name, 0])),
    ]),
  );
  for (const { province, category, count } of await withDatabase(
    config,
    countByProvinceAndCategory,
  ))
    table[province][category] = count;
  if (json) return console.log(JSON.stringify(table, null, 2));

  console.log(line('', CATEGORIES));
  for (const [province, counts] of Object.entries(table)) {
    console.log(
      line(
        province,
        Object.values(counts).map((count) =>
          count < FEWEST_WORTH_OPENING ? `! ${count}` : String(count),
        ),
      ),
    );
  }
  console.log(`\n! marks fewer than ${FEWEST_WORTH_OPENING}`);
}
