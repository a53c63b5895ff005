import { randomUUID } from 'node:crypto';

export const [MILL, KAFEE, WALK] = [1, 2, 3].map(
  (number) => `00000000-0000-4000-8000-00000000000${number}`,
);

/** Calls the server directly, past any phone. */
export async function callServer(method, path, token, body) {
  const response = await global.nodeFetch(`${process.env.TEST_API_URL}/api/v1${path}`, {
    method,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  return JSON.parse((await response.text()) || 'null');
}

/** A new account: `{credentials, read}`, where `read` gives its library on the server. */
export async function newMember() {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'a long enough password' };
  const { token } = await callServer('POST', '/accounts', null, {
    ...credentials,
    displayName: 'Member',
  });
  return { credentials, read: () => callServer('GET', '/me?cards=false', token) };
}
