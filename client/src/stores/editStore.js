/**
 * Curators' work that the server does not have yet, as `{curatorId: {experienceId: edit}}`. An edit is
 * `{form, status, action, updatedAt, revision, fileKeys, uploaded, error}`. A photo in the form that is still
 * on the phone is `{fileKey}`, and `uploaded` maps such keys to their storage paths.
 */
import { create } from 'zustand';
import { deletePhotoFile } from '../services/photoFiles';
import { persistedStore } from './persistedStore';

const NO_EDITS = {};

export const useEditStore = persistedStore('edits', () => ({ byCurator: {} }));

/** The share of each photo that has been sent, by `fileKey`. */
export const useUploadProgress = create(() => ({}));

export const editsOf = (curatorId, { byCurator } = useEditStore.getState()) =>
  byCurator[curatorId] ?? NO_EDITS;

const setEdits = (curatorId, edits) =>
  useEditStore.setState(({ byCurator }) => ({ byCurator: { ...byCurator, [curatorId]: edits } }));

export function updateEdit(curatorId, id, change) {
  const edits = editsOf(curatorId);
  setEdits(curatorId, { ...edits, [id]: { ...edits[id], ...change } });
}

export function dropEdit(curatorId, id) {
  const { [id]: edit, ...others } = editsOf(curatorId);
  setEdits(curatorId, others);
  for (const fileKey of edit?.fileKeys ?? []) deletePhotoFile(fileKey);
}
