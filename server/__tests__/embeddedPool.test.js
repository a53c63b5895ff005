import { rm } from 'node:fs/promises';
import { jest } from '@jest/globals';
import { HOUR_MS } from '@local-experiences/domain';
import { openEmbeddedPool } from '../src/data/embeddedPool.js';
import { newStorage } from './support/testServer.js';

test('the embedded database gives back the space of deleted rows within the hour', async () => {
  const { DATA_DIR } = await newStorage('');
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick'] });
  const pool = await openEmbeddedPool(DATA_DIR, 'server');
  async function run(text) {
    const { query, release } = await pool.connect();
    return (await query(text).finally(release)).rows[0];
  }
  const bytes = async () => (await run(`select pg_relation_size('scrap') as size`)).size;
  try {
    await run('create table scrap as select generate_series(1, 10000)');
    await run('delete from scrap');
    expect(await bytes()).toBeGreaterThan(0);
    jest.advanceTimersByTime(HOUR_MS);
    expect(await bytes()).toBe(0);
  } finally {
    await pool.end();
    jest.useRealTimers();
    await rm(DATA_DIR, { recursive: true });
  }
});
