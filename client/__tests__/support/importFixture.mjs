import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runCommand } from '../../../server/__tests__/support/command.js';

/** Makes a data folder with the fixture's places, once, since a copy is much quicker than a new database. */
export default async function importFixture() {
  process.env.FIXTURE_DATA_DIR = await mkdtemp(join(tmpdir(), 'local-experiences-'));
  const { status, output } = await runCommand(
    { DATA_DIR: process.env.FIXTURE_DATA_DIR },
    'import',
    '--publish',
    join(import.meta.dirname, '../fixtures/places.csv'),
  );
  if (status !== 0) throw new Error(output);
}
