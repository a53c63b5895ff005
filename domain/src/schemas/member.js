import * as z from 'zod';
import { MEMBER_LIMITS as LIMITS } from '../limits.js';
import { CATEGORIES, THEMES } from '../taxonomy.js';
import { boundedList, oneOf, plainLine, uuid } from './common.js';

const NOT_AN_OBJECT = 'The body must be a JSON object';
const BAD_EMAIL = 'Enter an e-mail address, such as name@example.co.za';

export const emailSchema = z
  .string(BAD_EMAIL)
  .trim()
  .toLowerCase()
  .max(LIMITS.email, BAD_EMAIL)
  .pipe(z.email(BAD_EMAIL));

const password = z
  .string('Enter a password')
  .max(LIMITS.passwordMax, `A password can have at most ${LIMITS.passwordMax} characters`)
  .normalize();
const displayName = plainLine('The name', LIMITS.displayName).min(1, 'Enter a name');
const collectionName = plainLine('The name', LIMITS.collectionName).min(1, 'Enter a name');
const ids = (label, maxLength) => boundedList(label, uuid, maxLength);

export const signInSchema = z.object(
  { email: emailSchema, password: password.min(1, 'Enter a password') },
  NOT_AN_OBJECT,
);

export const signUpSchema = signInSchema.extend({
  password: password.min(
    LIMITS.passwordMin,
    `A password needs at least ${LIMITS.passwordMin} characters`,
  ),
  displayName,
});

export const profileChangeSchema = z
  .object({ displayName, theme: oneOf('The theme', THEMES) }, NOT_AN_OBJECT)
  .partial();

export const collectionSchema = z.object({ name: collectionName }, NOT_AN_OBJECT);

export const orderSchema = z.object(
  { experienceIds: ids('experienceIds', 2 * LIMITS.itemsInCollection) },
  NOT_AN_OBJECT,
);

const mergedCollection = collectionSchema.extend({
  id: uuid,
  experienceIds: ids('A collection', LIMITS.itemsInCollection).default([]),
});

export const mergeSchema = z.object(
  {
    saves: ids('saves', LIMITS.saves).default([]),
    hiddenItems: ids('hiddenItems', LIMITS.hiddenItems).default([]),
    hiddenCategories: boundedList(
      'hiddenCategories',
      oneOf('A category', CATEGORIES),
      2 * CATEGORIES.length,
    ).default([]),
    collections: boundedList('collections', mergedCollection, LIMITS.collections)
      .refine(
        (collections) =>
          collections.flatMap((each) => each.experienceIds).length <= LIMITS.itemsInAllCollections,
        `Collections can hold at most ${LIMITS.itemsInAllCollections} items in all`,
      )
      .default([]),
  },
  NOT_AN_OBJECT,
);
