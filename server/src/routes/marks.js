import { mark, publicThumbsCount, unmark } from '../services/library.js';

const LISTS = [
  { list: 'saves', path: '/me/saves/:experienceId', noun: 'a heart' },
  { list: 'hiddenItems', path: '/me/hidden-items/:experienceId', noun: 'a hidden item' },
  { list: 'hiddenCategories', path: '/me/hidden-categories/:category', noun: 'a hidden category' },
  { list: 'thumbs', path: '/me/thumbs/:experienceId', noun: 'a thumbs-up' },
];
const ACTIONS = [
  { method: 'put', verb: 'Add', write: mark },
  { method: 'delete', verb: 'Remove', write: unmark },
];

export const MARK_CALLS = LISTS.flatMap(({ list, path, noun }) =>
  ACTIONS.map(({ method, verb, write }) => ({
    method,
    path,
    access: 'member',
    summary: `${verb} ${noun}`,
    changesCatalogue: list === 'thumbs',
    async handle({ caller, params }, { db }) {
      await write(db, caller, list, params.experienceId ?? params.category);
      if (list === 'thumbs')
        return { thumbsCount: await publicThumbsCount(db, params.experienceId) };
    },
  })),
);
