import { randomUUID } from 'node:crypto';
import { PASSWORD, callerAt, curate, photoForm } from './support/callers.js';
import { runCommand } from './support/command.js';
import { picture } from './support/pictures.js';
import { readTables } from './support/readTables.js';
import { startTestServer } from './support/testServer.js';

let server;
const signIn = (email, password, address = '198.51.100.1') =>
  server.call('post', '/sessions', { email, password }, { 'X-Forwarded-For': address });

beforeAll(async () => {
  server = await startTestServer(undefined, { TRUST_PROXY: '1' });
});
afterAll(() => server.close());

test('an address is one account in any letter case, and no request makes a curator', async () => {
  const form = {
    email: ' Reader@Example.com',
    password: PASSWORD,
    displayName: 'Reader',
    isCurator: true,
  };
  const { body } = await server.call('post', '/accounts', form);
  await callerAt(server.url, body.token)('patch', '/me', { isCurator: true, theme: 'dark' });
  expect((await signIn('READER@example.com', PASSWORD)).body.profile).toMatchObject({
    isCurator: false,
    theme: 'dark',
  });
  const again = await server.call('post', '/accounts', { ...form, email: 'reader@example.COM' });
  expect([again.status, Object.keys(again.body.error.fields)]).toEqual([422, ['email']]);

  const stored = JSON.stringify(await readTables(server.stores.db));
  expect(stored).toContain('$argon2id$');
  for (const secret of [PASSWORD, body.token]) expect(stored).not.toContain(secret);
});

test('each bad field of a sign-up is named', async () => {
  const { body } = await server.call('post', '/accounts', {
    email: 'nobody',
    password: 'short',
    displayName: ' ',
  });
  expect(Object.keys(body.error.fields)).toEqual(['email', 'password', 'displayName']);
});

test('signing out ends that session only', async () => {
  const member = await server.signUp();
  const other = callerAt(server.url, (await signIn(member.email, PASSWORD)).body.token);
  await member.call('delete', '/sessions/current');
  expect([(await member.call('get', '/me')).status, (await other('get', '/me')).status]).toEqual([
    401, 200,
  ]);
});

test("guessing stops after ten tries, without locking out the carrier's other phones or the owner", async () => {
  const [victim, neighbour] = [await server.signUp(), await server.signUp()];
  const guesses = await Promise.all(
    Array.from({ length: 14 }, () => signIn(victim.email, 'a wrong guess')),
  );
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  expect((await signIn(victim.email, PASSWORD)).status).toBe(429);
  expect((await signIn(neighbour.email, PASSWORD)).status).toBe(200);
  expect((await signIn(victim.email, PASSWORD, '198.51.100.2')).status).toBe(200);
});

test('the curator and password commands work beside the running server', async () => {
  const member = await server.signUp();
  await runCommand(server.settings, 'curator', 'grant', member.email.toUpperCase());
  expect((await member.call('get', '/curator/experiences')).status).toBe(200);
  await runCommand(server.settings, 'curator', 'revoke', member.email);
  expect((await member.call('get', '/curator/experiences')).status).toBe(403);

  const { output } = await runCommand(server.settings, 'password', 'reset', member.email);
  expect((await member.call('get', '/me')).status).toBe(401);
  expect((await signIn(member.email, output.trim().split('\n').pop())).status).toBe(200);
  expect(await runCommand(server.settings, 'curator', 'grant', 'nobody@example.com')).toEqual({
    status: 1,
    output: expect.stringContaining('No account has the address'),
  });
});

test('after deletion no row refers to the member, and their published item stays', async () => {
  const member = await server.signUpCurator();
  const [published, draft] = [await curate(member), await curate(member, {}, ['archive'])];
  const photo = (
    await member.call(
      'post',
      `/curator/experiences/${draft.id}/photos`,
      photoForm(await picture().png().toBuffer()),
    )
  ).body;
  const collection = `/me/collections/${randomUUID()}`;
  await member.call('put', collection, { name: 'Weekend' }, { 'Change-Id': `${randomUUID()}.1` });
  for (const path of ['/me/thumbs', '/me/saves', '/me/hidden-items', `${collection}/items`])
    await member.call('put', `${path}/${published.id}`);
  await member.call('put', '/me/hidden-categories/food');
  const { shareToken } = (await member.call('put', `${collection}/share`)).body;

  expect((await member.call('delete', '/me')).status).toBe(204);
  const stored = JSON.stringify(await readTables(server.stores.db));
  for (const trace of [member.id, member.email, draft.id, shareToken])
    expect(stored).not.toContain(trace);
  expect((await server.call('get', `/experiences/${published.id}`)).body.thumbsCount).toBe(0);
  expect((await fetch(server.url + photo.cardUrl)).status).toBe(404);
});

test('the log holds no coordinates, search text, address or token', async () => {
  const member = await server.signUpCurator();
  await server.call('get', '/experiences?lat=-33.4321&lng=18.8765&q=secretword');
  await member.call('get', '/curator/experiences?q=secretword');
  await server.call('get', `/shared/${'t'.repeat(22)}`);
  const log = server.logLines.join('');
  expect(log).toContain('"route":"/shared/:token"');
  for (const secret of ['33.4321', 'secretword', '@example.com', member.token, 'tttt'])
    expect(log).not.toContain(secret);
});
