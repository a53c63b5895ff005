import { uuid } from '@local-experiences/domain/schemas';
import { ipKeyGenerator } from 'express-rate-limit';
import { ApiError, invalid } from '../errors.js';
import { memberWithToken } from '../services/accounts.js';

export const tokenOf = (req) => /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];

/** The client's address; for IPv6, its network, as one client holds a great many addresses. */
export const addressOf = (req) => ipKeyGenerator(req.ip ?? '');

function stampOf({ headers: { 'change-id': header } }) {
  if (header === undefined) return null;
  const [, source, sequence] = /^(.{36})\.(\d{1,9})$/.exec(header) ?? [];
  const sourceId = uuid.safeParse(source).data;
  if (!sourceId)
    throw invalid({ 'Change-Id': 'Change-Id must be a UUID, a full stop and a number' });
  return { sourceId, sequence: Number(sequence) };
}

/** Sets `req.caller` to `{member, stamp}`. The curator flag is read afresh for every request. */
export const requireCaller = (db, access) => async (req, res, next) => {
  res.setHeader('Cache-Control', 'no-store');
  const member = await memberWithToken(db, tokenOf(req));
  if (access === 'curator' && !member.isCurator)
    throw new ApiError(403, 'NOT_CURATOR', 'Only a curator can do this');
  req.caller = { member, stamp: stampOf(req) };
  next();
};
