import { STATUS_CODES } from 'node:http';
import { ApiError, isDiskFull, isOutage } from '../errors.js';

const BODY_PROBLEMS = {
  'entity.parse.failed': () => 'The body is not valid JSON',
  'entity.too.large': ({ limit }) => `The body can be at most ${limit / 1024} KB`,
};

function toApiError(error) {
  if (error instanceof ApiError) return error;
  // Express's own refusals can quote paths and input, so their messages are not passed on.
  if (error.status >= 400 && error.status < 500)
    return new ApiError(
      error.status,
      'BAD_REQUEST',
      BODY_PROBLEMS[error.type]?.(error) ?? STATUS_CODES[error.status],
    );
  if (isOutage(error))
    return new ApiError(503, 'UNAVAILABLE', 'The database cannot be reached. Try again shortly.');
  if (isDiskFull(error))
    return new ApiError(507, 'DISK_FULL', "The server's disk is full, so nothing was saved");
  return new ApiError(500, 'INTERNAL', 'Something went wrong on our side');
}

export const replyWithError = (log) => (error, req, res, next) => {
  if (res.headersSent) return next(error);
  const { status, code, message, fields, retryAfterSeconds } = toApiError(error);
  if (status >= 500) log.error({ error, route: req.route?.path }, message);
  if (retryAfterSeconds) res.set('Retry-After', retryAfterSeconds);
  res.status(status).json({ error: { code, message, fields } });
};
