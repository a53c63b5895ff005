import { rateLimit } from 'express-rate-limit';
import { tooMany } from '../errors.js';
import { addressOf } from './caller.js';

const MINUTE_SECONDS = 60;

/** Middleware that allows each address this many requests a minute; 0 allows any number. */
export function rateLimiter(limit) {
  if (limit === 0) return [];
  return rateLimit({
    limit,
    windowMs: MINUTE_SECONDS * 1000,
    keyGenerator: addressOf,
    legacyHeaders: false,
    validate: false,
    handler: (req, res, next) =>
      next(tooMany('Too many requests. Try again in a minute.', MINUTE_SECONDS)),
  });
}
