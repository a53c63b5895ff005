/** Runs the server's tests on a PostgreSQL server of their own, with those that need one. */
import { spawnSync } from 'node:child_process';
import { startPostgres } from '../server/__tests__/support/postgres.js';

const postgres = await startPostgres();
const { status } = spawnSync(
  'npm test --workspace server -- --testPathIgnorePatterns node_modules',
  {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  },
);
await postgres.remove();
process.exitCode = status ?? 1;
