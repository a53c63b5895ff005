import { jest } from '@jest/globals';
import pg from 'pg';
import { LONGEST_HOLD_MS } from '../../src/data/serverPool.js';
import { curate } from '../support/callers.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/testServer.js';

let server, blocker;

beforeAll(async () => {
  server = await startTestServer();
  blocker = new pg.Client(server.settings.DATABASE_URL);
  await blocker.connect();
});
afterAll(async () => {
  jest.useRealTimers();
  await blocker.end();
  await server.close();
});

test('a write that the database leaves waiting gets 503, changes nothing, and works again later', async () => {
  const member = await server.signUpCurator();
  const { id } = await curate(member);
  const waitingLocks = async () =>
    (await blocker.query(`select from pg_locks where relation = 'saves'::regclass and not granted`))
      .rowCount;

  await blocker.query('begin; lock table saves');
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick'] });
  const stalled = member.call('put', `/me/saves/${id}`);
  await eventually(waitingLocks, 1);
  jest.advanceTimersByTime(LONGEST_HOLD_MS);
  expect((await stalled).status).toBe(503);

  await blocker.query('commit');
  expect((await member.call('get', '/me')).body.saves).toEqual([]);
  await member.call('put', `/me/saves/${id}`);
  expect((await member.call('get', '/me')).body.saves).toEqual([id]);
});
