import Constants from 'expo-constants';

const TIMEOUT_MS = 15_000;

export const serverUrl = (path) => `${Constants.expoConfig?.extra?.apiUrl ?? ''}${path}`;

/** A call's JSON. A refusal throws with its `status`; a failure of the network has none. */
export async function fetchFromApi(path, fields = {}) {
  const query = Object.entries(fields)
    .filter(([, value]) => value != null && String(value) !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(serverUrl(`/api/v1${path}?${query}`), {
      signal: controller.signal,
    });
    const body = await response.json();
    if (!response.ok)
      throw Object.assign(new Error(body.error.message), { status: response.status });
    return body;
  } finally {
    clearTimeout(timer);
  }
}
