import { startTestServer } from './support/testServer.js';

const FINGERPRINT = Array(32).fill('AB').join(':');
let server;

beforeAll(async () => {
  server = await startTestServer(undefined, {
    RATE_LIMIT: '10',
    CORS_ORIGINS: 'https://app.example',
    ANDROID_PACKAGE: 'example.app',
    ANDROID_CERT_SHA256: FINGERPRINT,
  });
});
afterAll(() => server.close());

test('discovery answers any origin, and member calls only the listed ones', async () => {
  const allowed = async (path, Origin) =>
    (await server.call('options', path, undefined, { Origin })).headers.get(
      'access-control-allow-origin',
    );
  expect(await allowed('/feed', 'https://other.example')).toBe('*');
  expect(await allowed('/me', 'https://other.example')).toBeNull();
  expect(await allowed('/me', 'https://app.example')).toBe('https://app.example');
});

test('pages may reach no other host, and nothing is sniffed', async () => {
  const page = await fetch(`${server.url}/s/unknown`);
  expect(page.headers.get('content-security-policy')).toMatch(/default-src 'self'/);
  expect(page.headers.get('content-security-policy')).not.toMatch(/https:|\*/);
  expect((await server.call('get', '/health')).headers.get('x-content-type-options')).toBe(
    'nosniff',
  );
});

test("a link-association file is offered once its app's ids are set", async () => {
  const [{ target }] = await (await fetch(`${server.url}/.well-known/assetlinks.json`)).json();
  expect(target).toMatchObject({
    package_name: 'example.app',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
  expect((await fetch(`${server.url}/.well-known/apple-app-site-association`)).status).toBe(404);
});

test('requests past the rate get 429, whatever address they claim, and health still answers', async () => {
  const replies = [];
  for (let number = 0; number < 11; number++)
    replies.push(
      await server.call('get', '/feed?lat=-30&lng=25', undefined, {
        'X-Forwarded-For': `198.51.100.${number}`,
      }),
    );
  expect(replies.map(({ status }) => status)).toEqual([...Array(10).fill(200), 429]);
  expect(replies[10].headers.get('retry-after')).toBe('60');
  expect((await server.call('get', '/health')).status).toBe(200);
});
