export const DISCOVERY_LIMITS = {
  queryLength: 100,
  rangeDays: 366,
  hiddenItems: 5000,
  pageSize: 100,
};

export const EXPERIENCE_LIMITS = {
  titleMin: 3,
  titleMax: 80,
  description: 2000,
  address: 200,
  town: 80,
  phone: 30,
  website: 500,
  priceCents: 100_000_000,
  hoursRows: 42,
  occurrences: 400,
  repeats: 14,
  skippedDays: 100,
  photos: 8,
  photoBytes: 20_000_000,
};

export const PHOTO_TOO_LARGE = `A photo can be at most ${EXPERIENCE_LIMITS.photoBytes / 1e6} MB`;
export const TOO_MANY_PHOTOS = `An experience can have at most ${EXPERIENCE_LIMITS.photos} photos`;

export const MEMBER_LIMITS = {
  email: 254,
  passwordMin: 8,
  passwordMax: 200,
  displayName: 40,
  saves: 2000,
  thumbs: 10_000,
  hiddenItems: DISCOVERY_LIMITS.hiddenItems,
  collections: 100,
  collectionName: 40,
  itemsInCollection: 500,
  itemsInAllCollections: 10_000,
  cardsInCall: 500,
};
