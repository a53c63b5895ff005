import { keptIds, limitProblem } from '@local-experiences/domain';
import { inBatches } from '../batches.js';
import { toKeptCard } from '../catalogue/cards.js';
import { addCollection, addItems, countCollections, readCollections } from '../data/collections.js';
import { inSnapshot } from '../data/database.js';
import { readReleasedExperiences } from '../data/experiences.js';
import { addMarks, countMarks, readMarks, readThumbsCount, removeMark } from '../data/marks.js';
import { ApiError, noSuchExperience } from '../errors.js';
import { writeAs } from './accounts.js';

const MERGED_LISTS = ['saves', 'hiddenItems', 'hiddenCategories'];

/** Given `{limit: count}`. */
export function refusePastLimit(counts) {
  const problem = limitProblem(counts);
  if (problem) throw new ApiError(422, 'LIMIT', problem);
}

/** Refuses an experience that was never public, just as one that does not exist. */
export async function publicThumbsCount(db, id) {
  const count = await readThumbsCount(db, id);
  if (count === undefined) throw noSuchExperience();
  return count;
}

/** Cards in the order of `ids`, without drafts. */
export async function readCards(db, ids, now) {
  const cards = new Map();
  for (const batch of inBatches(ids)) {
    for (const experience of await readReleasedExperiences(db, batch))
      cards.set(experience.id, toKeptCard(experience, now));
  }
  return ids.map((id) => cards.get(id)).filter(Boolean);
}

export const readLibrary = (db, member) =>
  inSnapshot(db, async (transaction) => {
    const library = { profile: member, collections: await readCollections(transaction, member.id) };
    for (const list of [...MERGED_LISTS, 'thumbs'])
      library[list] = await readMarks(transaction, member.id, list);
    return library;
  });

export async function withCards(db, library, now) {
  return {
    ...library,
    cards: await readCards(db, [...new Set([...keptIds(library), ...library.thumbs])], now),
  };
}

export const mark = (db, caller, list, value) =>
  writeAs(db, caller, async (transaction) => {
    const { id } = caller.member;
    const added = await addMarks(transaction, id, list, [value]);
    if (list === 'hiddenCategories') return;
    if (added > 0) refusePastLimit({ [list]: await countMarks(transaction, id, list) });
    else await publicThumbsCount(transaction, value);
  });

export const unmark = (db, caller, list, value) =>
  writeAs(
    db,
    caller,
    async (transaction) => void (await removeMark(transaction, caller.member.id, list, value)),
  );

/** A merge may take an account past a limit, so that nothing made as a guest is lost, but not further past. */
export const merge = (db, caller, additions) =>
  writeAs(db, caller, async (transaction) => {
    const { id } = caller.member;
    for (const list of MERGED_LISTS.filter((name) => additions[name].length > 0)) {
      refusePastLimit({ [list]: await countMarks(transaction, id, list) });
      await addMarks(transaction, id, list, additions[list]);
    }
    if (additions.collections.length > 0) refusePastLimit(await countCollections(transaction, id));
    for (const collection of additions.collections) {
      if (await addCollection(transaction, id, collection))
        await addItems(transaction, collection.id, collection.experienceIds);
    }
  });
