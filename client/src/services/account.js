import { dropEdit, editsOf } from '../stores/editStore';
import { becomeGuest, becomeMember, useLibraryStore } from '../stores/libraryStore';
import { useSearchStore } from '../stores/searchStore';
import { callApi } from './api';
import { callAsMember } from './memberCall';
import { queryClient } from './queryCache';
import { sendQueue, sync } from './sync';
import { deleteToken, readToken, writeToken } from './tokenStore';

const forgetCuratorReplies = () => queryClient.removeQueries({ queryKey: ['curator'] });

/** Signs in, or with a `displayName` signs up. */
export async function signIn(form) {
  const { token, profile } = await callApi(
    'POST',
    'displayName' in form ? '/accounts' : '/sessions',
    { body: form },
  );
  await writeToken(token);
  forgetCuratorReplies();
  becomeMember(profile);
  sync();
}

async function clearMember() {
  const { ownerId } = useLibraryStore.getState();
  for (const id of Object.keys(editsOf(ownerId))) dropEdit(ownerId, id);
  becomeGuest();
  useSearchStore.getState().forget();
  forgetCuratorReplies();
  await deleteToken();
}

/** Works offline too: the token is then forgotten without the server being told. */
export async function signOut() {
  const token = await readToken();
  await clearMember();
  if (token) callApi('DELETE', '/sessions/current', { token }).catch(() => {});
}

export async function deleteAccount() {
  await callAsMember('DELETE', '/me');
  await clearMember();
  queryClient.invalidateQueries();
}

/** Shares a collection or revokes its link, and gives `{url}`. This is never queued. */
export async function setShared(id, isShared) {
  if (!(await sendQueue())) throw new Error('The collection has not reached the server');
  const reply = await callAsMember(isShared ? 'PUT' : 'DELETE', `/me/collections/${id}/share`);
  await sync();
  return reply;
}
