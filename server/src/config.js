import { resolve } from 'node:path';
import { fieldErrors } from '@local-experiences/domain/schemas';
import * as z from 'zod';
import { UserError } from './errors.js';

const BAD_PORT = 'must be a number from 0 to 65535';
const settingsSchema = z.object({
  PORT: z.coerce.number(BAD_PORT).int(BAD_PORT).min(0, BAD_PORT).max(65535, BAD_PORT).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
});

/** The settings in an environment. An empty value counts as unset. */
export function readConfig(environment) {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) throw new UserError(Object.entries(fieldErrors(error))[0].join(' '));
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
  };
}
