/** A library is what one person keeps: hearts, thumbs, hides, collections and the theme. Lists run oldest first. */
import { MEMBER_LIMITS } from './limits.js';

export const EMPTY_LIBRARY = {
  saves: [],
  thumbs: [],
  hiddenItems: [],
  hiddenCategories: [],
  collections: [],
  theme: 'system',
};

const union = (list, more) => (more.length > 0 ? [...new Set([...list, ...more])] : list);
const withValue = (list, value, isOn) =>
  isOn ? union(list, [value]) : list.filter((other) => other !== value);

/** Unknown values are ignored, and those left unlisted stay last. */
export function reordered(values, wanted) {
  const known = new Set(values);
  return union(
    wanted.filter((value) => known.has(value)),
    values,
  );
}

const changeCollection = (library, id, change) => ({
  collections: library.collections.map((own) => (own.id === id ? { ...own, ...change(own) } : own)),
});

function addCollections({ collections }, more) {
  const added = more.filter(({ id }) => !collections.some((own) => own.id === id));
  return [
    ...collections,
    ...added.map((each) => ({ shareToken: null, experienceIds: [], ...each })),
  ];
}

/** For each type of change, the parts of the library that it replaces. */
const EFFECTS = {
  mark: (library, { list, value, isOn }) => ({ [list]: withValue(library[list], value, isOn) }),
  theme: (library, { theme }) => ({ theme }),
  nameCollection: (library, { id, name }) =>
    changeCollection({ collections: addCollections(library, [{ id }]) }, id, () => ({ name })),
  deleteCollection: ({ collections }, { id }) => ({
    collections: collections.filter((own) => own.id !== id),
  }),
  collect: (library, { id, experienceId, isOn }) =>
    changeCollection(library, id, (own) => ({
      experienceIds: withValue(own.experienceIds, experienceId, isOn),
    })),
  reorder: (library, { id, experienceIds }) =>
    changeCollection(library, id, (own) => ({
      experienceIds: reordered(own.experienceIds, experienceIds),
    })),
  merge: (library, { additions }) => ({
    ...Object.fromEntries(
      ['saves', 'hiddenItems', 'hiddenCategories'].map((list) => [
        list,
        union(library[list], additions[list] ?? []),
      ]),
    ),
    collections: addCollections(library, additions.collections),
  }),
};

export const applyChange = (library, change) => ({
  ...library,
  ...EFFECTS[change.type]?.(library, change),
});

/** Every experience that a library keeps, those most wanted offline first. */
export const keptIds = ({ saves, collections, hiddenItems }) => [
  ...new Set([
    ...[...saves].reverse(),
    ...collections.flatMap((each) => each.experienceIds),
    ...hiddenItems,
  ]),
];

const LIMIT_NAMES = {
  saves: 'hearts',
  thumbs: 'thumbs-ups',
  hiddenItems: 'hidden items',
  collections: 'collections',
  itemsInCollection: 'items in a collection',
  itemsInAllCollections: 'items in all your collections',
};

/** The message for the first of `{limit: count}` that is past its limit, if any is. */
export function limitProblem(counts) {
  const name = Object.keys(counts).find((limit) => counts[limit] > MEMBER_LIMITS[limit]);
  return (
    name && `You can have at most ${MEMBER_LIMITS[name]} ${LIMIT_NAMES[name]}. Remove some first.`
  );
}

function countsOf({ saves, thumbs, hiddenItems, collections }) {
  const sizes = collections.map((each) => each.experienceIds.length);
  return {
    saves: saves.length,
    thumbs: thumbs.length,
    hiddenItems: hiddenItems.length,
    collections: collections.length,
    itemsInCollection: Math.max(0, ...sizes),
    itemsInAllCollections: sizes.reduce((sum, size) => sum + size, 0),
  };
}

/** Why a change would take a library past a limit, if it would. */
export function changeProblem(library, change) {
  const before = countsOf(library);
  const grown = Object.entries(countsOf(applyChange(library, change))).filter(
    ([name, count]) => count > before[name],
  );
  return limitProblem(Object.fromEntries(grown));
}
