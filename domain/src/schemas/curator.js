import * as z from 'zod';
import { EXPERIENCE_LIMITS } from '../limits.js';
import { STATUSES } from '../taxonomy.js';
import { boundedList, oneOf } from './common.js';
import { pageSize, searchText } from './discovery.js';
import { draftSchema } from './experience.js';
import { between, optional, toNumber } from './query.js';

export const storagePathSchema = z
  .string()
  .regex(/^[0-9a-f]{24}$/, 'Must be the storagePath of a photo');

/** `updatedAt` is that of the copy that the edit was made on. */
export const editSchema = draftSchema.extend({
  updatedAt: z.iso
    .datetime({ offset: true, error: 'updatedAt must be an ISO 8601 time' })
    .nullish(),
});

export const photoOrderSchema = z.object({
  storagePaths: boundedList('storagePaths', storagePathSchema, 2 * EXPERIENCE_LIMITS.photos),
});

export const curatorQuerySchema = z.object({
  status: optional(oneOf('status', STATUSES)),
  q: searchText,
  limit: pageSize,
  cursor: optional(between(z.int, 0, 1e7, 'Use the nextCursor of the page before'), toNumber),
});
