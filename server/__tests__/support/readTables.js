import { inSnapshot } from '../../src/data/database.js';
import { BACKED_UP_TABLES, readTable } from '../../src/data/tables.js';

/** Every stored row, as `{table: [json]}` in a fixed order. */
export const readTables = (db, names = BACKED_UP_TABLES) =>
  inSnapshot(db, async (transaction) => {
    const tables = {};
    for (const name of names) {
      tables[name] = [];
      for await (const rows of readTable(transaction, name)) tables[name].push(...rows);
      tables[name].sort();
    }
    return tables;
  });
