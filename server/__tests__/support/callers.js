import { randomUUID } from 'node:crypto';

export const PASSWORD = 'a long enough password';
export const MARKET = {
  title: 'Harbour Market',
  category: 'market',
  budget: 'free',
  lat: -33.93,
  lng: 18.86,
};

/** Returns `(method, path, body, headers) => {status, body, headers}`, which calls the API with a token. */
export const callerAt = (url, token) => async (method, path, body, headers) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(`${url}/api/v1${path}`, {
    method: method.toUpperCase(),
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  return { status: response.status, body: text && JSON.parse(text), headers: response.headers };
};

/** A new member: `{call, token, id, email}`. */
export async function signUpAt(url, displayName = 'Sample Member') {
  const email = `${randomUUID()}@example.com`;
  const { body } = await callerAt(url)('post', '/accounts', {
    email,
    password: PASSWORD,
    displayName,
  });
  return { call: callerAt(url, body.token), token: body.token, id: body.profile.id, email };
}

export function photoForm(bytes) {
  const form = new FormData();
  form.append('photo', new Blob([bytes]), 'photo.jpg');
  return form;
}

/** Saves an item as a curator and takes each of `actions` on it. Returns the item. */
export async function curate({ call }, fields = {}, actions = ['publish']) {
  const path = `/curator/experiences/${randomUUID()}`;
  let reply = await call('put', path, { ...MARKET, ...fields });
  for (const action of actions) reply = await call('post', `${path}/${action}`);
  if (reply.status !== 200) throw new Error(JSON.stringify(reply.body));
  return reply.body;
}
