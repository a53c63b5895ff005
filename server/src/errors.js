import { fieldErrors } from '@local-experiences/domain/schemas';

/** A failure whose message is written for the person who caused it. */
export class UserError extends Error {}

export class ApiError extends UserError {
  constructor(status, code, message, fields = {}) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

export const notFound = (message) => new ApiError(404, 'NOT_FOUND', message);
export const noSuchExperience = () => notFound('This experience is no longer available');
export const signedOut = () => new ApiError(401, 'SIGNED_OUT', 'Sign in to do this');

/** A 422 for `{field: message}`. */
export const invalid = (fields) => new ApiError(422, 'INVALID', Object.values(fields)[0], fields);

export const tooMany = (message, retryAfterSeconds) =>
  Object.assign(new ApiError(429, 'TOO_MANY', message), { retryAfterSeconds });

/** The parsed input, or a 422 that names each bad field. */
export function parseOrRefuse(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) throw invalid(fieldErrors(error));
  return data;
}

// The embedded database's file system gives only WASI's number for ENOSPC.
export const isDiskFull = ({ code, name, errno }) =>
  ['ENOSPC', 'EDQUOT', '53100'].includes(code) || (name === 'ErrnoError' && errno === 51);

/** Whether an error means that the database cannot be reached just now. */
export const isOutage = (error) =>
  /^(ECONN|ETIMEDOUT|EPIPE|EHOST|ENET|ENOTFOUND|EAI_|08|57P|53300)/.test(error.code) ||
  /^(Connection terminated|timeout exceeded|Client (has encountered|was closed))/.test(
    error.message,
  );
