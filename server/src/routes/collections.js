import { collectionSchema, orderSchema } from '@local-experiences/domain/schemas';
import { notFound } from '../errors.js';
import * as collections from '../services/collections.js';
import { publicUrl } from './sharePage.js';

const COLLECTION = '/me/collections/:collectionId';

export const COLLECTION_CALLS = [
  {
    method: 'put',
    path: COLLECTION,
    summary: 'Create or rename a collection',
    schema: collectionSchema,
    handle: ({ caller, params, input }, { db }) =>
      collections.nameCollection(db, caller, params.collectionId, input.name),
  },
  {
    method: 'delete',
    path: COLLECTION,
    summary: 'Delete a collection; its id answers 410 from then on',
    handle: ({ caller, params }, { db }) =>
      collections.deleteCollection(db, caller, params.collectionId),
  },
  {
    method: 'put',
    path: `${COLLECTION}/items/:experienceId`,
    summary: 'Add an item to the end',
    handle: ({ caller, params }, { db }) =>
      collections.addItem(db, caller, params.collectionId, params.experienceId),
  },
  {
    method: 'delete',
    path: `${COLLECTION}/items/:experienceId`,
    summary: 'Remove an item',
    handle: ({ caller, params }, { db }) =>
      collections.removeItem(db, caller, params.collectionId, params.experienceId),
  },
  {
    method: 'put',
    path: `${COLLECTION}/order`,
    summary: 'Reorder; unknown ids are ignored and unlisted items stay last',
    schema: orderSchema,
    handle: ({ caller, params, input }, { db }) =>
      collections.reorder(db, caller, params.collectionId, input.experienceIds),
  },
  {
    method: 'put',
    path: `${COLLECTION}/share`,
    summary: 'Share by link',
    async handle({ caller, params, req }, { db, config }) {
      const { shareToken } = await collections.share(db, caller.member, params.collectionId);
      return { shareToken, url: `${publicUrl(req, config)}/s/${shareToken}` };
    },
  },
  {
    method: 'delete',
    path: `${COLLECTION}/share`,
    summary: 'Revoke the link',
    async handle({ caller, params }, { db }) {
      return { ...(await collections.revoke(db, caller.member, params.collectionId)), url: null };
    },
  },
  {
    method: 'get',
    path: '/shared/:token',
    access: 'guest',
    summary: 'A shared collection',
    async handle({ req }, { db, now }) {
      const shared = await collections.readShared(db, req.params.token, now());
      if (!shared) throw notFound('No longer shared');
      return shared;
    },
  },
].map((call) => ({ access: 'member', ...call }));
