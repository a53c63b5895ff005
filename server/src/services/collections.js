import { randomBytes } from 'node:crypto';
import { reordered } from '@local-experiences/domain';
import * as collections from '../data/collections.js';
import { ApiError, notFound } from '../errors.js';
import { writeAs } from './accounts.js';
import { publicThumbsCount, readCards, refusePastLimit } from './library.js';

const SHARE_TOKEN = /^[\w-]{22}$/;

async function ownCollection(transaction, { member }, id) {
  const collection = await collections.readCollection(transaction, member.id, id);
  if (collection) return collection;
  if (await collections.wasDeleted(transaction, id))
    throw new ApiError(410, 'DELETED', 'This collection has been deleted');
  throw notFound('There is no such collection');
}

/** `change` may return new values for the collection's own columns, which are returned in turn. */
const changeOwn = (db, caller, id, change) =>
  writeAs(db, caller, async (transaction) => {
    const values = await change(transaction, await ownCollection(transaction, caller, id));
    await collections.updateCollection(transaction, id, values);
    return values;
  });

/** Creates the collection if its id is new. */
export const nameCollection = (db, caller, id, name) =>
  writeAs(db, caller, async (transaction) => {
    if (await collections.addCollection(transaction, caller.member.id, { id, name })) {
      const counts = await collections.countCollections(transaction, caller.member.id);
      return refusePastLimit({ collections: counts.collections });
    }
    await ownCollection(transaction, caller, id);
    await collections.updateCollection(transaction, id, { name });
  });

export const deleteCollection = (db, caller, id) =>
  changeOwn(db, caller, id, (transaction) => collections.deleteCollection(transaction, id));

export const addItem = (db, caller, id, experienceId) =>
  changeOwn(db, caller, id, async (transaction, { experienceIds }) => {
    if (experienceIds.includes(experienceId)) return;
    await publicThumbsCount(transaction, experienceId);
    const { itemsInAllCollections } = await collections.countCollections(
      transaction,
      caller.member.id,
    );
    refusePastLimit({
      itemsInCollection: experienceIds.length + 1,
      itemsInAllCollections: itemsInAllCollections + 1,
    });
    await collections.addItems(transaction, id, [experienceId]);
  });

export const removeItem = (db, caller, id, experienceId) =>
  changeOwn(db, caller, id, async (transaction) => {
    await collections.removeItem(transaction, id, experienceId);
  });

export const reorder = (db, caller, id, wanted) =>
  changeOwn(db, caller, id, async (transaction, { experienceIds }) => {
    await collections.setOrder(transaction, id, reordered(experienceIds, wanted));
  });

/** `{shareToken}`, the same one until it is revoked. */
export const share = (db, member, id) =>
  changeOwn(db, { member }, id, (transaction, { shareToken }) => ({
    shareToken: shareToken ?? randomBytes(16).toString('base64url'),
  }));

export const revoke = (db, member, id) =>
  changeOwn(db, { member }, id, () => ({ shareToken: null }));

/** `{name, ownerName, items}`, or null when the token is revoked or unknown. */
export async function readShared(db, token, now) {
  const shared = SHARE_TOKEN.test(token) && (await collections.readSharedCollection(db, token));
  if (!shared) return null;
  return {
    name: shared.name,
    ownerName: shared.ownerName,
    items: await readCards(db, shared.experienceIds, now),
  };
}
