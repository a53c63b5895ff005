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

/** The parsed input, or a 422 that names each bad field. */
export function parseOrRefuse(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const fields = fieldErrors(error);
  throw new ApiError(422, 'INVALID', Object.values(fields)[0], fields);
}
