import {
  CATEGORY_LABELS,
  formatDistance,
  hasEnded,
  metresBetween,
} from '@local-experiences/domain';

export const idOf = (item) => item.id;

export const isGone = (card, now) => Boolean(card.isArchived) || hasEnded(card, now);

export const measuredFrom = (location, card) =>
  location && card.lat != null ? { ...card, distanceM: metresBetween(location, card) } : card;

/** "1 item", "2 items". */
export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "Food · 1.2 km · Stellenbosch" */
export const summaryOf = (card) =>
  [
    CATEGORY_LABELS[card.category],
    card.distanceM != null && formatDistance(card.distanceM),
    card.town,
    card.isSample && 'Sample',
  ]
    .filter(Boolean)
    .join(' · ');
