import { hasEnded } from '@local-experiences/domain';
import { photoFileName } from '../services/photos.js';

export const photoLinks = ({ storagePath, thumbhash }) => ({
  thumbUrl: `/media/${photoFileName(storagePath, 'thumb')}`,
  cardUrl: `/media/${photoFileName(storagePath, 'card')}`,
  fullUrl: `/media/${photoFileName(storagePath, 'full')}`,
  thumbhash,
});

const pick = (object, names) => Object.fromEntries(names.map((name) => [name, object[name]]));

const CARD_FIELDS =
  'id title category budget lat lng town thumbsCount isHiddenGem isSample tags hours occurrences repeats'.split(
    ' ',
  );
const DETAIL_FIELDS =
  'description priceMinCents priceMaxCents address province phone website'.split(' ');

export const toCard = (experience) => ({
  ...pick(experience, CARD_FIELDS),
  photo: experience.photos.length > 0 ? photoLinks(experience.photos[0]) : null,
});

/** What Detail shows beyond the card. */
export const toDetails = (experience) => ({
  ...pick(experience, DETAIL_FIELDS),
  photos: experience.photos.map((photo) => ({
    ...photoLinks(photo),
    ...pick(photo, ['width', 'height', 'credit']),
  })),
});

/** A card with its details, for an item that someone keeps, whether or not it is still listed. */
export const toKeptCard = (experience, now) => ({
  ...toCard(experience),
  ...toDetails(experience),
  isArchived: experience.status === 'archived',
  hasEnded: hasEnded(experience, now),
});
