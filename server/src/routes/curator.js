import {
  curatorQuerySchema,
  editSchema,
  photoOrderSchema,
} from '@local-experiences/domain/schemas';
import * as curation from '../services/curation.js';

const ITEM = '/curator/experiences/:experienceId';

const statusCall = (action, status) => ({
  method: 'post',
  path: `${ITEM}/${action}`,
  summary: `Make it ${status}`,
  handle: ({ caller, params }, { db }) =>
    curation.setStatus(db, caller.member, params.experienceId, status),
});

export const CURATOR_CALLS = [
  {
    method: 'get',
    path: '/curator/experiences',
    summary: "The curator's own items and those with no author, latest first",
    schema: curatorQuerySchema,
    handle: ({ caller, input }, { db }) => curation.listOwn(db, caller.member, input),
  },
  {
    method: 'get',
    path: ITEM,
    summary: 'One item, whatever its status',
    handle: ({ caller, params }, { db }) =>
      curation.readOwn(db, caller.member, params.experienceId),
  },
  {
    method: 'put',
    path: ITEM,
    summary: 'Create a draft, or replace the fields of an item; a stale updatedAt gets 409',
    schema: editSchema,
    handle: ({ caller, params, input }, { db }) =>
      curation.edit(db, caller.member, params.experienceId, input),
  },
  statusCall('publish', 'published'),
  statusCall('archive', 'archived'),
  {
    method: 'post',
    path: `${ITEM}/photos`,
    summary: 'Add a photo',
    takesPhoto: true,
    handle: ({ caller, params, req }, stores) =>
      curation.addPhoto(stores, caller.member, params.experienceId, req.file.buffer),
  },
  {
    method: 'put',
    path: `${ITEM}/photos/order`,
    summary: 'Reorder the photos; the first is the cover',
    schema: photoOrderSchema,
    handle: ({ caller, params, input }, { db }) =>
      curation.reorderPhotos(db, caller.member, params.experienceId, input.storagePaths),
  },
  {
    method: 'delete',
    path: `${ITEM}/photos/:storagePath`,
    summary: 'Remove a photo',
    handle: ({ caller, params }, { db }) =>
      curation.removePhoto(db, caller.member, params.experienceId, params.storagePath),
  },
].map((call) => ({ ...call, access: 'curator', changesCatalogue: call.method !== 'get' }));
