import { expireSession, useLibraryStore } from '../stores/libraryStore';
import { showNotice } from '../stores/noticeStore';
import { callApi } from './api';
import { readToken } from './tokenStore';

/** Calls the API as the member. A 401 leaves them a guest, with their data and queue intact. */
export async function asMember(call) {
  const token = await readToken();
  try {
    return await call(token);
  } catch (error) {
    if (
      error.status === 401 &&
      token === (await readToken()) &&
      useLibraryStore.getState().profile
    ) {
      expireSession();
      showNotice('You have been signed out. Sign in again to keep syncing.');
    }
    throw error;
  }
}

export const callAsMember = (method, path, body) =>
  asMember((token) => callApi(method, path, { body, token }));
