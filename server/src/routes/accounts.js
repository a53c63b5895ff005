import {
  meQuerySchema,
  mergeSchema,
  profileChangeSchema,
  signInSchema,
  signUpSchema,
} from '@local-experiences/domain/schemas';
import { addressOf, tokenOf } from '../middleware/caller.js';
import { changeProfile, deleteAccount, signIn, signOut, signUp } from '../services/accounts.js';
import { merge, readLibrary, withCards } from '../services/library.js';

export const ACCOUNT_CALLS = [
  {
    method: 'post',
    path: '/accounts',
    access: 'guest',
    summary: 'Sign up',
    schema: signUpSchema,
    handle: ({ input, req }, { db }) => signUp(db, input, addressOf(req)),
  },
  {
    method: 'post',
    path: '/sessions',
    access: 'guest',
    summary: 'Sign in',
    schema: signInSchema,
    handle: ({ input, req }, { db }) => signIn(db, input, addressOf(req)),
  },
  {
    method: 'delete',
    path: '/sessions/current',
    summary: 'Sign out',
    handle: async ({ req }, { db }) => void (await signOut(db, tokenOf(req))),
  },
  {
    method: 'get',
    path: '/me',
    summary:
      'The profile, hearts, thumbs, hides and collections, with their cards unless cards=false',
    schema: meQuerySchema,
    async handle({ caller, input }, { db, now }) {
      const library = await readLibrary(db, caller.member);
      return input.cards === false ? library : withCards(db, library, now());
    },
  },
  {
    method: 'patch',
    path: '/me',
    summary: 'Change the display name or theme',
    schema: profileChangeSchema,
    handle: ({ caller, input }, { db }) => changeProfile(db, caller, input),
  },
  {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account',
    changesCatalogue: true,
    handle: ({ caller }, stores) => deleteAccount(stores, caller.member),
  },
  {
    method: 'post',
    path: '/me/merge',
    summary: 'Add what was kept as a guest, ignoring duplicates',
    schema: mergeSchema,
    bodyLimit: '1mb',
    handle: ({ caller, input }, { db }) => merge(db, caller, input),
  },
].map((call) => ({ access: 'member', ...call }));
