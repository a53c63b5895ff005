import { CATEGORIES } from '@local-experiences/domain';
import { oneOf, storagePathSchema, uuid } from '@local-experiences/domain/schemas';
import * as z from 'zod';
import { ACCOUNT_CALLS } from './accounts.js';
import { COLLECTION_CALLS } from './collections.js';
import { CURATOR_CALLS } from './curator.js';
import { DISCOVERY_CALLS } from './discovery.js';
import { MARK_CALLS } from './marks.js';

export const API_ROOT = '/api/v1';

/** A path parameter that is not listed is any text. */
export const paramsSchema = z
  .object({
    experienceId: uuid,
    collectionId: uuid,
    category: oneOf('The category', CATEGORIES),
    storagePath: storagePathSchema,
  })
  .partial();

/**
 * Every call of the API. The routes, the OpenAPI file and the access and bad-input tests all read this.
 * - `access`: 'discovery' (anyone, from any origin, unlogged), 'guest', 'member' or 'curator'.
 * - `schema`: checks the query of a GET, or else the JSON body.
 * - `handle({caller, params, input, req}, resources)`: returns a value, JSON as text or bytes, or nothing for a 204.
 * - `changesCatalogue`: the reply waits until this process's index shows the write.
 */
export const CALLS = [
  ...DISCOVERY_CALLS,
  ...ACCOUNT_CALLS,
  ...MARK_CALLS,
  ...COLLECTION_CALLS,
  ...CURATOR_CALLS,
];
