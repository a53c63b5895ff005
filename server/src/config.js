import { resolve } from 'node:path';
import { fieldErrors } from '@local-experiences/domain/schemas';
import * as z from 'zod';
import { UserError } from './errors.js';

function wholeNumber(max) {
  const message = `must be a whole number from 0 to ${max}`;
  return z.coerce.number(message).int(message).min(0, message).max(max, message);
}
const origin = z
  .url({ protocol: /^https?$/, error: 'must be a web address, such as https://example.co.za' })
  .transform((url) => new URL(url).origin);
const listOf = (item) =>
  z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(item))
    .default([]);

const BAD_PROXY = 'must be the number of proxies in front of the server, or their addresses';
const proxyAddress = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  BAD_PROXY,
);
const oneProxyIfTrue = (text) => ({ true: '1', false: '0' })[text] ?? text;

const settingsSchema = z.object({
  PORT: wholeNumber(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PUBLIC_URL: origin.optional(),
  TRUST_PROXY: z
    .preprocess(oneProxyIfTrue, z.union([wholeNumber(10), listOf(proxyAddress)], BAD_PROXY))
    .default(0),
  RATE_LIMIT: wholeNumber(1_000_000_000).default(6000),
  CORS_ORIGINS: listOf(origin),
  API_URL: origin.optional(),
  SENTRY_DSN: origin.optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: listOf(
    z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/i, 'must be 32 hex pairs joined by colons'),
  ),
  IOS_BUNDLE_ID: z.string().optional(),
  IOS_TEAM_ID: z.string().optional(),
});

/** The settings in an environment. An empty value counts as unset. */
export function readConfig(environment) {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) throw new UserError(Object.entries(fieldErrors(error))[0].join(' '));
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL,
    trustProxy: data.TRUST_PROXY,
    rateLimit: data.RATE_LIMIT,
    corsOrigins: data.CORS_ORIGINS,
    apiOrigin: data.API_URL,
    sentryOrigin: data.SENTRY_DSN,
    android: { packageName: data.ANDROID_PACKAGE, fingerprints: data.ANDROID_CERT_SHA256 },
    ios: { bundleId: data.IOS_BUNDLE_ID, teamId: data.IOS_TEAM_ID },
  };
}
