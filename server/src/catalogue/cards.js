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

const DETAIL_FIELDS =
  'description priceMinCents priceMaxCents address province phone website photos'.split(' ');

/** What Detail shows beyond the card, without names, to be kept in memory. */
export const packDetails = (experience) => DETAIL_FIELDS.map((name) => experience[name]);

export function unpackDetails(values) {
  const details = Object.fromEntries(DETAIL_FIELDS.map((name, at) => [name, values[at]]));
  const toPhoto = ({ width, height, credit, ...photo }) => ({
    ...photoLinks(photo),
    width,
    height,
    credit,
  });
  return { ...details, photos: details.photos.map(toPhoto) };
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
