import Constants from 'expo-constants';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 15 * 60_000;
const LONGEST_QUERY = 1500;

export const serverUrl = (path) => `${Constants.expoConfig?.extra?.apiUrl ?? ''}${path}`;
const apiUrl = (path) => serverUrl(`/api/v1${path}`);

/** Whether a failed call may succeed later. A failure of the network has no `status`. */
export const isRetryable = ({ status }) => !status || status >= 500 || [408, 429].includes(status);

export const describeFailure = (error) =>
  error.status ? error.message : "We couldn't reach the server. Check your signal, then try again.";

/** A reply that is not our JSON, such as a Wi-Fi sign-in page, throws as a failure of the network. */
function readReply(status, text) {
  if (status === 204) return null;
  // A proxy in front of the server says this in its own words, and would say it again for ever.
  if (status === 413)
    throw Object.assign(new Error('That is too large for the server to take'), {
      status,
      code: 'TOO_LARGE',
    });
  const body = JSON.parse(text);
  if (status >= 200 && status < 300) return body;
  const { message, code, fields } = body.error;
  throw Object.assign(new Error(message), { status, code, fields });
}

/** A call's JSON. A refusal throws with its `status`, `code` and `fields`. */
export async function callApi(method, path, { body, token, changeId } = {}) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(apiUrl(path), {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(changeId && { 'Change-Id': changeId }),
      },
      body: body && JSON.stringify(body),
      signal: controller.signal,
    });
    return readReply(response.status, await response.text());
  } finally {
    clearTimeout(timer);
  }
}

export const toQuery = (fields) =>
  Object.entries(fields)
    .filter(([, value]) => value != null && String(value) !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');

/** A discovery call, which needs no token. */
export function fetchFromApi(path, fields = {}) {
  const query = toQuery(fields);
  return query.length > LONGEST_QUERY
    ? callApi('POST', path, { body: fields })
    : callApi('GET', `${path}?${query}`);
}

/** Posts a form. Unlike fetch, XMLHttpRequest reports how much has been sent. */
export async function uploadToApi(path, form, { token, onProgress }) {
  const request = new XMLHttpRequest();
  await new Promise((resolve) => {
    request.open('POST', apiUrl(path));
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onloadend = resolve;
    request.send(form);
  });
  return readReply(request.status, request.responseText);
}
