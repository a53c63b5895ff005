/**
 * Limits on guessing passwords. Thousands of phones share a carrier's address, so the tight limit is
 * on one account from one address, and a sign-in that succeeds does not count.
 */
import { createHash } from 'node:crypto';
import {
  countAttempt,
  forgetAttempts,
  forgetExpiredAttempts,
  uncountAttempt,
} from '../data/attempts.js';
import { tooMany } from '../errors.js';

const PERIOD_SECONDS = 15 * 60;
const MOST = { pair: 10, account: 100, address: 1000, signUps: 500 };

const digest = (text) => createHash('sha256').update(text).digest('base64url').slice(0, 22);

async function spend(db, key, most) {
  if ((await countAttempt(db, key, PERIOD_SECONDS)) > most)
    throw tooMany('Too many tries. Wait 15 minutes, then try again.', PERIOD_SECONDS);
}

/** Counts a sign-in before its password is checked. Returns a function to call if it was right. */
export async function spendGuess(db, email, address) {
  const keys = {
    pair: `${digest(email)} ${digest(address)}`,
    address: digest(address),
    account: digest(email),
  };
  await forgetExpiredAttempts(db);
  for (const [name, key] of Object.entries(keys)) await spend(db, key, MOST[name]);
  return async () => {
    await forgetAttempts(db, keys.pair);
    await uncountAttempt(db, keys.address);
    await uncountAttempt(db, keys.account);
  };
}

export async function spendSignUp(db, address) {
  await forgetExpiredAttempts(db);
  await spend(db, `new ${digest(address)}`, MOST.signUps);
}

export const forgetGuessesAt = (db, email) => forgetAttempts(db, digest(email));
