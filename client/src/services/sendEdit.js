import { dropEdit, editsOf, updateEdit, useUploadProgress } from '../stores/editStore';
import { useLibraryStore } from '../stores/libraryStore';
import { showNotice } from '../stores/noticeStore';
import { callApi, uploadToApi } from './api';
import { photoFormPart } from './photoFiles';
import { queryClient } from './queryCache';

async function uploadPhoto(path, fileKey, token) {
  const part = await photoFormPart(fileKey);
  if (!part) {
    const message = 'A photo is no longer on this phone. Remove it, then add it again.';
    throw Object.assign(new Error(message), { status: 422, fields: { photo: message } });
  }
  const form = new FormData();
  form.append('photo', part);
  const onProgress = (share) => useUploadProgress.setState({ [fileKey]: share });
  onProgress(0);
  try {
    return await uploadToApi(`${path}/photos`, form, { token, onProgress });
  } catch (error) {
    onProgress(undefined);
    throw Object.assign(error, { fileKey });
  }
}

/** The lists are fetched again too, but the signal may go first, and an edit to an old copy would be refused. */
function showInLists(saved) {
  const replaceIn = (page) => ({
    ...page,
    items: page.items.map((item) => (item.id === saved.id ? saved : item)),
  });
  queryClient.setQueriesData(
    { queryKey: ['curator', 'list'] },
    (data) => data && { ...data, pages: data.pages.map(replaceIn) },
  );
}

/**
 * Sends a curator's fields, then the photos, and only then the new status, so a failed upload leaves a
 * draft a draft. A retry starts over: each step can be repeated, and the first brings `updatedAt` up to date.
 */
export async function sendEdit({ curatorId, id, fields, photos, removedPhotos, revision }, token) {
  const path = `/curator/experiences/${id}`;
  const edit = () => editsOf(curatorId)[id];
  const remember = (change) => edit() && updateEdit(curatorId, id, change);
  async function step(method, part, body) {
    const saved = await callApi(method, path + part, { body, token });
    remember({ updatedAt: saved.updatedAt, status: saved.status });
    return saved;
  }
  const pathOf = ({ storagePath, fileKey }) => storagePath ?? edit()?.uploaded?.[fileKey];
  if (!edit()) return;

  const saved = await step('PUT', '', { ...fields, updatedAt: edit().updatedAt });
  const storedPaths = saved.photos.map(pathOf);
  const keptPaths = photos.map(pathOf);
  for (const removed of removedPhotos.map(pathOf)) {
    if (storedPaths.includes(removed) && !keptPaths.includes(removed))
      await callApi('DELETE', `${path}/photos/${removed}`, { token });
  }
  for (const { fileKey } of photos.filter((photo) => !pathOf(photo))) {
    if (!edit()) return;
    const { storagePath } = await uploadPhoto(path, fileKey, token);
    remember({ uploaded: { ...edit()?.uploaded, [fileKey]: storagePath } });
  }
  // The curator may have discarded the edit, or saved a later one, meanwhile.
  const isLatest = () =>
    edit() && useLibraryStore.getState().queue.filter((change) => change.id === id).length <= 1;
  if (!isLatest()) return;
  if (photos.length > 1)
    await callApi('PUT', `${path}/photos/order`, {
      token,
      body: { storagePaths: photos.map(pathOf) },
    });
  const action = isLatest() && edit().action;
  showInLists(await (action ? step('POST', `/${action}`) : callApi('GET', path, { token })));

  if (isLatest() && edit().revision === revision) dropEdit(curatorId, id);
  else if (isLatest()) remember({ action: null });
  queryClient.removeQueries({ queryKey: ['curator', 'item', id], type: 'inactive' });
  queryClient.invalidateQueries();
}

export function keepRefusedEdit(
  { curatorId, id, fields },
  { message, code, fields: problems, fileKey },
) {
  if (!editsOf(curatorId)[id]) return;
  updateEdit(curatorId, id, { action: null, error: { message, code, fileKey, fields: problems } });
  showNotice(`“${fields.title}” was not saved. ${message}`);
}
