import { isDeepStrictEqual } from 'node:util';
import {
  EXPERIENCE_LIMITS,
  PAGE_SIZE,
  TOO_MANY_PHOTOS,
  reordered,
  toWords,
} from '@local-experiences/domain';
import { publishingProblems, withDefaults } from '@local-experiences/domain/schemas';
import pLimit from 'p-limit';
import { photoLinks } from '../catalogue/cards.js';
import {
  lockExperiences,
  readCuratorPage,
  readExperiences,
  saveExperiences,
} from '../data/experiences.js';
import { ApiError, UserError, invalid, notFound } from '../errors.js';
import { writeAs } from './accounts.js';
import { storePhoto } from './photos.js';

// Decoding shares Node's four worker threads with password checks and file reads.
const whenDecoderIsFree = pLimit(2);

const withPhotoLinks = (experience) => ({
  ...experience,
  photos: experience.photos.map((photo) => ({ ...photo, ...photoLinks(photo) })),
});

function editableBy(curator, experience) {
  if (experience && [null, curator.id].includes(experience.createdBy)) return experience;
  throw notFound('There is no such experience of yours');
}

function refuseUnpublishable(draft) {
  const problems = publishingProblems(draft);
  if (Object.keys(problems).length > 0) throw invalid(problems);
}

/** Saves what `change` makes of the stored item, unless that is the same, and returns the item. */
const changeItem = (db, curator, id, change, options) =>
  writeAs(db, { member: curator }, async (transaction) => {
    const [stored] = await lockExperiences(transaction, [id]);
    const changed = change(stored);
    if (!isDeepStrictEqual(changed, stored))
      await saveExperiences(transaction, [{ ...changed, editedInApp: true }], options);
    return readOwn(transaction, curator, id);
  });

export async function listOwn(
  db,
  curator,
  { status, q = '', limit = PAGE_SIZE, cursor: offset = 0 },
) {
  const found = await readCuratorPage(db, curator.id, {
    status,
    words: toWords(q),
    limit: limit + 1,
    offset,
  });
  return {
    items: found.slice(0, limit).map(withPhotoLinks),
    nextCursor: found.length > limit ? String(offset + limit) : null,
  };
}

export async function readOwn(db, curator, id) {
  const [experience] = await readExperiences(db, [id]);
  return withPhotoLinks(editableBy(curator, experience));
}

/** Creates a draft if the id is new. Repeating an edit that has been applied succeeds. */
export const edit = (db, curator, id, { updatedAt, ...fields }) =>
  changeItem(db, curator, id, (stored) => {
    const draft = withDefaults(fields);
    if (!stored)
      return { ...draft, id, createdBy: curator.id, status: 'draft', isSample: false, photos: [] };

    const edited = { ...editableBy(curator, stored), ...draft };
    if (
      !isDeepStrictEqual(edited, stored) &&
      Date.parse(updatedAt) !== Date.parse(stored.updatedAt)
    )
      throw new ApiError(
        409,
        'STALE',
        'Someone else has changed this experience since you opened it',
      );
    if (stored.status === 'published') refuseUnpublishable(draft);
    return edited;
  });

export const setStatus = (db, curator, id, status) =>
  changeItem(db, curator, id, (stored) => {
    const changed = { ...editableBy(curator, stored), status };
    if (status === 'published') refuseUnpublishable(changed);
    return changed;
  });

const changePhotos = (db, curator, id, change) =>
  changeItem(
    db,
    curator,
    id,
    (stored) => ({ ...stored, photos: change(editableBy(curator, stored).photos) }),
    {
      keepUpdatedAt: true,
    },
  );

/** Repeating an upload succeeds, and adds nothing. */
export async function addPhoto({ db, mediaStore }, curator, id, bytes) {
  await readOwn(db, curator, id);
  const photo = await whenDecoderIsFree(() => storePhoto(mediaStore, bytes)).catch((error) => {
    throw error instanceof UserError ? invalid({ photo: error.message }) : error;
  });
  await changePhotos(db, curator, id, (photos) => {
    if (photos.some(({ storagePath }) => storagePath === photo.storagePath)) return photos;
    if (photos.length < EXPERIENCE_LIMITS.photos) return [...photos, photo];
    throw invalid({ photo: TOO_MANY_PHOTOS });
  });
  return { ...photo, ...photoLinks(photo) };
}

export const removePhoto = (db, curator, id, storagePath) =>
  changePhotos(db, curator, id, (photos) =>
    photos.filter((photo) => photo.storagePath !== storagePath),
  );

export const reorderPhotos = (db, curator, id, storagePaths) =>
  changePhotos(db, curator, id, (photos) =>
    reordered(
      photos,
      storagePaths.map((path) => photos.find((photo) => photo.storagePath === path)),
    ),
  );
