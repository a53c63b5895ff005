/** Fields that come as query-string text, or as their JSON type in a POST. */
import * as z from 'zod';
import { boundedList } from './common.js';

const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const FLAGS = new Map([
  ['true', true],
  ['false', false],
]);

export const toNumber = (value) =>
  typeof value === 'string' && DECIMAL.test(value) ? Number(value) : value;
export const toList = (value) => (typeof value === 'string' ? value.split(',') : value);
const toFlag = (value) => FLAGS.get(value) ?? value;

/** An empty or null field counts as absent. */
export const optional = (schema, convert = (value) => value) =>
  z
    .preprocess(
      (value) => (value === '' || value === null ? undefined : convert(value)),
      schema.optional(),
    )
    .optional();

export const commaList = (name, item, maxLength) =>
  optional(boundedList(name, item, maxLength), toList);
export const flag = (name) => optional(z.boolean(`${name} must be true or false`), toFlag);
export const between = (schema, min, max, message) =>
  schema(message).min(min, message).max(max, message);
