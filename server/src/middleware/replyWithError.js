import { STATUS_CODES } from 'node:http';
import { ApiError } from '../errors.js';

function toApiError(error) {
  if (error instanceof ApiError) return error;
  // Express's own refusals can quote paths and input, so only their status is passed on.
  if (error.status >= 400 && error.status < 500)
    return new ApiError(error.status, 'BAD_REQUEST', STATUS_CODES[error.status]);
  console.error(error);
  return new ApiError(500, 'INTERNAL', 'Something went wrong on our side');
}

export default function replyWithError(error, req, res, next) {
  if (res.headersSent) return next(error);
  const { status, code, message, fields } = toApiError(error);
  res.status(status).json({ error: { code, message, fields } });
}
