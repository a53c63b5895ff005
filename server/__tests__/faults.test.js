import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { MARKET, PASSWORD, callerAt, photoForm, signUpAt } from './support/callers.js';
import { runCommand, startServerProcess } from './support/command.js';
import { picture } from './support/pictures.js';
import { newStorage } from './support/testServer.js';

const failure = (text) => ({
  status: 1,
  output: expect.stringMatching(new RegExp(`^.*${text}.*\n$`)),
});
let settings, server;

beforeAll(async () => {
  settings = await newStorage();
  server = await startServerProcess(settings);
});
afterAll(async () => {
  await server.stop();
  await rm(settings.DATA_DIR, { recursive: true });
});

test('a bad setting, a port in use and a restore beside a server each give one plain line', async () => {
  expect(await runCommand({ ...settings, PORT: 'web' }, 'serve')).toEqual(failure('PORT must be'));
  expect(await runCommand({ ...settings, TRUST_PROXY: 'maybe' }, 'serve')).toEqual(
    failure('TRUST_PROXY must be'),
  );
  expect(await runCommand({ DATABASE_URL: 'postgres://app:a#b@127.0.0.1/app' }, 'serve')).toEqual(
    failure('write # as %23'),
  );
  const sharingPort = {
    ...settings,
    DATA_DIR: join(settings.DATA_DIR, 'other'),
    PORT: new URL(server.url).port,
  };
  expect(await runCommand(sharingPort, 'serve')).toEqual(failure('is in use'));
  expect(await runCommand(settings, 'restore', 'anywhere')).toEqual(failure('is in use'));
});

test('an embedded database refuses a second server, and a command without its secret', async () => {
  const embedded = { DATA_DIR: join(settings.DATA_DIR, 'embedded') };
  const holder = await startServerProcess(embedded);
  try {
    expect(await runCommand(embedded, 'serve')).toEqual(failure('data folder .* is in use'));
    const { port } = JSON.parse(await readFile(join(embedded.DATA_DIR, 'relay.json')));
    const socket = connect(port, '127.0.0.1');
    socket.write(Buffer.alloc(32));
    expect(await socket.toArray()).toEqual([]);
  } finally {
    await holder.stop();
  }
});

test('a clean stop finishes the request under way', async () => {
  const call = request(`${server.url}/api/v1/accounts`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(call, 'continue');
  const stopped = server.stop();
  await setTimeout(200);
  call.end(JSON.stringify({ email: 'late@example.com', password: PASSWORD, displayName: 'Late' }));
  const [response] = await once(call, 'response');
  expect([response.resume().statusCode, (await stopped).status]).toEqual([200, 0]);
  server = await startServerProcess(settings);
});

test('twenty kills during writes lose no acknowledged write and no photo file', async () => {
  const { token, email } = await signUpAt(server.url);
  await runCommand(settings, 'curator', 'grant', email);
  const acknowledged = [];

  async function writeUntilKilled(onWrite) {
    const call = callerAt(server.url, token);
    for (;;) {
      const item = { id: randomUUID() };
      const path = `/curator/experiences/${item.id}`;
      expect((await call('put', path, MARKET)).status).toBe(200);
      const shade = acknowledged.push(item);
      const bytes = await picture({ r: (shade * 16) % 256, g: shade % 256, b: 0 })
        .resize(40)
        .png()
        .toBuffer();
      item.storagePath = (await call('post', `${path}/photos`, photoForm(bytes))).body.storagePath;
      onWrite();
    }
  }
  for (let kill = 0; kill < 20; kill++) {
    let writers;
    await new Promise(
      (resolve) => (writers = Promise.allSettled([1, 2, 3].map(() => writeUntilKilled(resolve)))),
    );
    await setTimeout(kill * 7);
    await server.stop('SIGKILL');
    for (const { reason } of await writers)
      expect(reason.message).toMatch(/fetch failed|terminated/);
    server = await startServerProcess(settings);
  }

  for (const { id, storagePath } of acknowledged) {
    const { status, body } = await callerAt(server.url, token)('get', `/curator/experiences/${id}`);
    expect(status).toBe(200);
    if (storagePath) expect(body.photos).toMatchObject([{ storagePath }]);
    for (const url of body.photos.flatMap((photo) => [
      photo.thumbUrl,
      photo.cardUrl,
      photo.fullUrl,
    ]))
      expect((await fetch(server.url + url, { method: 'HEAD' })).status).toBe(200);
  }
}, 300_000);
