import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { readConfig } from '../../src/config.js';
import { withDatabase } from '../../src/data/database.js';
import { readExperiences, readPlaces } from '../../src/data/experiences.js';
import { MARKET, callerAt, curate, signUpAt } from '../support/callers.js';
import { runCommand, startServerProcess } from '../support/command.js';
import { eventually } from '../support/eventually.js';
import { startPostgres } from '../support/postgres.js';
import { newStorage } from '../support/testServer.js';

let postgres, settings, servers, curator, callers;

const summarise = (items) =>
  items.map(({ id, title, thumbsCount }) => `${id} ${title} ${thumbsCount}`).sort();

async function readIndex(call) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await call('get', `/feed?lat=-33&lng=19&limit=100&cursor=${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return summarise(items);
}

async function signUpCurator() {
  const member = await signUpAt(servers[0].url);
  await runCommand(settings, 'curator', 'grant', member.email);
  return member;
}

beforeAll(async () => {
  postgres = await startPostgres();
  settings = await newStorage(postgres.url);
  // Started together, both find the database unmigrated.
  servers = await Promise.all([1, 2].map(() => startServerProcess(settings)));
  curator = await signUpCurator();
  callers = servers.map(({ url }) => callerAt(url, curator.token));
});
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await postgres.remove();
  await rm(settings.DATA_DIR, { recursive: true });
});

test('two servers agree on sessions and on the limit to guessing', async () => {
  const { token, email } = await signUpAt(servers[0].url);
  expect((await callerAt(servers[1].url, token)('delete', '/sessions/current')).status).toBe(204);
  expect((await callerAt(servers[0].url, token)('get', '/me')).status).toBe(401);
  const statuses = [];
  for (let guess = 0; guess < 11; guess++)
    statuses.push(
      (await callers[guess % 2]('post', '/sessions', { email, password: 'wrong' })).status,
    );
  expect(statuses).toEqual([...Array(10).fill(401), 429]);
});

test('both indexes end equal to the database, through concurrent writes and its restart', async () => {
  const { id: earlier } = await curate(curator);
  const statuses = new Set();
  let isWriting = true;
  async function write({ token }, number) {
    for (let round = number; isWriting; round++) {
      const call = callerAt(servers[round % 2].url, token);
      const id = randomUUID();
      const path = `/curator/experiences/${id}`;
      const steps = [
        ['put', path, MARKET],
        ['post', `${path}/publish`],
        ['put', `/me/thumbs/${id}`],
        [round % 3 ? 'put' : 'delete', `/me/thumbs/${earlier}`],
      ];
      if (round % 4 === 0) steps.push(['post', `${path}/archive`]);
      for (const step of steps) {
        const { status } = await call(...step);
        statuses.add(status);
        if (status !== 200) break;
      }
    }
  }
  const writers = (await Promise.all(Array.from({ length: 4 }, signUpCurator))).map(write);
  await eventually(async () => (await readIndex(callers[1])).length > 50, true);

  await postgres.stop();
  for (const call of callers) {
    expect((await call('get', `/experiences/${earlier}`)).status).toBe(200);
    expect((await call('put', `/me/saves/${earlier}`)).status).toBe(503);
  }
  const beforeRestart = (await readIndex(callers[0])).length;
  await postgres.start();
  await eventually(async () => (await readIndex(callers[0])).length > beforeRestart + 50, true);
  isWriting = false;
  await Promise.all(writers);
  expect([...statuses].sort()).toEqual([200, 503]);

  const stored = await withDatabase(readConfig(settings), async (db) =>
    readExperiences(
      db,
      (await readPlaces(db)).map(({ id }) => id),
    ),
  );
  for (const call of callers)
    await eventually(
      () => readIndex(call),
      summarise(stored.filter(({ status }) => status === 'published')),
    );
});
