import { parkGuestData } from '../stores/libraryStore';
import { showNotice } from '../stores/noticeStore';
import { callApi } from './api';
import { showThumbsCount } from './cachedCards';
import { keepRefusedEdit, sendEdit } from './sendEdit';

const LIST_PATHS = {
  saves: 'saves',
  thumbs: 'thumbs',
  hiddenItems: 'hidden-items',
  hiddenCategories: 'hidden-categories',
};
const methodFor = (isOn) => (isOn ? 'PUT' : 'DELETE');

/** For each type of change, its `[method, path, body]`. */
const REQUESTS = {
  mark: ({ list, value, isOn }) => [methodFor(isOn), `/me/${LIST_PATHS[list]}/${value}`],
  theme: ({ theme }) => ['PATCH', '/me', { theme }],
  merge: ({ additions }) => ['POST', '/me/merge', additions],
  nameCollection: ({ id, name }) => ['PUT', `/me/collections/${id}`, { name }],
  deleteCollection: ({ id }) => ['DELETE', `/me/collections/${id}`],
  collect: ({ id, experienceId, isOn }) => [
    methodFor(isOn),
    `/me/collections/${id}/items/${experienceId}`,
  ],
  reorder: ({ id, experienceIds }) => ['PUT', `/me/collections/${id}/order`, { experienceIds }],
};

/** Sends one queued change. Sending it again is always safe. */
export async function sendChange(change, token) {
  if (change.type === 'curate') return sendEdit(change, token);
  const [method, path, body] = REQUESTS[change.type](change);
  const reply = await callApi(method, path, { body, token, changeId: change.changeId }).catch(
    (error) => {
      if (error.status !== 410 || change.type !== 'deleteCollection') throw error;
    },
  );
  if (change.list === 'thumbs') showThumbsCount(change.value, reply.thumbsCount);
}

/** Tells the person why the server will not take a change. */
export function reportRefusal(change, error) {
  if (change.type === 'curate') return keepRefusedEdit(change, error);
  if (!change.isFromGuest) return showNotice(`That change was undone. ${error.message}`);
  parkGuestData(change.additions);
  showNotice(
    `What you saved as a guest was not added, and comes back when you sign out. ${error.message}`,
  );
}
