import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { Algorithm, hash, verify } from '@node-rs/argon2';
import * as accounts from '../data/accounts.js';
import { inTransaction } from '../data/database.js';
import { ApiError, UserError, invalid, signedOut } from '../errors.js';
import { forgetGuessesAt, spendGuess, spendSignUp } from './guessLimits.js';
import { deletePhoto } from './photos.js';

const hashPassword = (password) => hash(password, { algorithm: Algorithm.Argon2id });
const hashToken = (token) => createHash('sha256').update(token).digest('hex');

async function startSession(db, profile) {
  const token = randomBytes(32).toString('base64url');
  await accounts.addSession(db, { tokenHash: hashToken(token), userId: profile.id });
  return { token, profile };
}

export async function signUp(db, { email, password, displayName }, address) {
  await spendSignUp(db, address);
  const passwordHash = await hashPassword(password);
  const profile = await accounts.addUser(db, {
    id: randomUUID(),
    email,
    displayName,
    passwordHash,
  });
  if (!profile) throw invalid({ email: 'This address already has an account. Sign in instead.' });
  return startSession(db, profile);
}

export async function signIn(db, { email, password }, address) {
  const refundGuess = await spendGuess(db, email, address);
  const { passwordHash, ...profile } = (await accounts.findUserByEmail(db, email)) ?? {};
  // An unknown address takes as long to refuse as a wrong password.
  const isRight = passwordHash
    ? await verify(passwordHash, password)
    : await hashPassword(password).then(() => false);
  if (!isRight)
    throw new ApiError(401, 'WRONG_PASSWORD', 'The e-mail address or password is wrong');
  await refundGuess();
  return startSession(db, profile);
}

export async function memberWithToken(db, token) {
  const member = token && (await accounts.findSessionUser(db, hashToken(token)));
  if (!member) throw signedOut();
  return member;
}

export const signOut = (db, token) => accounts.deleteSessions(db, { tokenHash: hashToken(token) });

/**
 * Runs a member's write in a transaction, after their others. A write with a `stamp` that has been
 * applied is skipped, so a retry after a lost reply cannot undo what another phone did since.
 */
export const writeAs = (db, { member, stamp }, write) =>
  inTransaction(db, async (transaction) => {
    if (!(await accounts.lockUser(transaction, member.id))) throw signedOut();
    if (!stamp || (await accounts.recordChange(transaction, member.id, stamp)))
      return write(transaction);
  });

export async function changeProfile(db, caller, change) {
  if (Object.keys(change).length > 0)
    await writeAs(db, caller, (transaction) =>
      accounts.updateUser(transaction, caller.member.id, change),
    );
  return { profile: { ...caller.member, ...change } };
}

export async function deleteAccount({ db, mediaStore }, member) {
  const unusedPhotos = await writeAs(db, { member }, async (transaction) => {
    await forgetGuessesAt(transaction, member.email);
    return accounts.deleteUser(transaction, member.id);
  });
  for (const storagePath of unusedPhotos) await deletePhoto(mediaStore, storagePath);
}

async function userWithEmail(db, email) {
  const user = await accounts.findUserByEmail(db, email.trim().toLowerCase());
  if (!user) throw new UserError(`No account has the address ${email}. Sign up in the app first.`);
  return user;
}

export async function setCurator(db, email, isCurator) {
  await accounts.updateUser(db, (await userWithEmail(db, email)).id, { isCurator });
}

/** Gives an account a random password, which it returns, and signs it out everywhere. */
export async function resetPassword(db, email) {
  const user = await userWithEmail(db, email);
  const password = randomBytes(8).toString('hex').match(/.{4}/g).join('-');
  const passwordHash = await hashPassword(password);
  await inTransaction(db, async (transaction) => {
    await accounts.updateUser(transaction, user.id, { passwordHash });
    await accounts.deleteSessions(transaction, { userId: user.id });
    await forgetGuessesAt(transaction, user.email);
  });
  return password;
}
