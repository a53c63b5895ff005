import { hasEnded } from '@local-experiences/domain';
import { photoFileName } from '../services/photos.js';

export const photoLinks = ({ storagePath, thumbhash }) => ({
  thumbUrl: `/media/${photoFileName(storagePath, 'thumb')}`,
  cardUrl: `/media/${photoFileName(storagePath, 'card')}`,
  fullUrl: `/media/${photoFileName(storagePath, 'full')}`,
  thumbhash,
});

export function toSummary({
  id,
  title,
  category,
  budget,
  lat,
  lng,
  town,
  thumbsCount,
  isHiddenGem,
  isSample,
  tags,
  photos,
}) {
  const photo = photos.length > 0 ? photoLinks(photos[0]) : null;
  return {
    id,
    title,
    category,
    budget,
    lat,
    lng,
    town,
    thumbsCount,
    isHiddenGem,
    isSample,
    tags,
    photo,
  };
}

export const toSchedule = ({ hours, occurrences, repeats }) => ({ hours, occurrences, repeats });

export const toCard = (experience) => ({ ...toSummary(experience), ...toSchedule(experience) });

// PostgreSQL cannot store this character, so no value holds it.
const SEPARATOR = '\0';
const VALUES_PER_PHOTO = 5;

/** What Detail shows beyond the card, as text to keep in memory. Joining is several times quicker than JSON. */
export function packDetails({
  description,
  address,
  province,
  phone,
  website,
  priceMinCents,
  priceMaxCents,
  photos,
}) {
  const values = [description, address, province, phone, website, priceMinCents, priceMaxCents];
  for (const photo of photos)
    values.push(photo.storagePath, photo.thumbhash, photo.width, photo.height, photo.credit);
  return values.join(SEPARATOR);
}

export function unpackDetails(text) {
  const [description, address, province, phone, website, min, max, ...rest] = text
    .split(SEPARATOR)
    .map((value) => value || null);
  const photos = [];
  while (rest.length > 0) {
    const [storagePath, thumbhash, width, height, credit] = rest.splice(0, VALUES_PER_PHOTO);
    photos.push({
      ...photoLinks({ storagePath, thumbhash }),
      width: Number(width),
      height: Number(height),
      credit,
    });
  }
  return {
    description,
    priceMinCents: min && Number(min),
    priceMaxCents: max && Number(max),
    address,
    province,
    phone,
    website,
    photos,
  };
}

/** A card with its details, for an item that someone keeps. An archived one may hold unpublished edits, so it gives only what names it. */
export function toKeptCard(experience, now) {
  const card = toCard(experience);
  const flags = {
    isArchived: experience.status === 'archived',
    hasEnded: hasEnded(experience, now),
  };
  if (!flags.isArchived) return { ...card, ...unpackDetails(packDetails(experience)), ...flags };
  const { id, title, category, photo } = card;
  return { id, title, category, photo, photos: [], ...flags };
}
