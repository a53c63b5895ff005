/**
 * Category, budget, hidden gem and tags as small integers, with the filters and counts on them.
 * A "kind" numbers one combination of the first three. Tags are bits in two 32-bit words.
 */
import { BUDGETS, CATEGORIES, TAGS } from '../taxonomy.js';

export const KINDS = CATEGORIES.flatMap((category) =>
  BUDGETS.flatMap((budget) =>
    [false, true].map((isHiddenGem) => ({ category, budget, isHiddenGem })),
  ),
);

export const kindOf = ({ category, budget, isHiddenGem }) =>
  (CATEGORIES.indexOf(category) * BUDGETS.length + BUDGETS.indexOf(budget)) * 2 +
  (isHiddenGem ? 1 : 0);

/** Tags as `[low, high]` bits. */
export function tagBitsOf(tags) {
  const bits = [0, 0];
  for (const tag of tags ?? []) {
    const index = TAGS.indexOf(tag);
    if (index !== -1) bits[index >>> 5] |= 1 << index;
  }
  return bits;
}

const allows = (chosen, value) => !chosen?.length || chosen.includes(value);
const passesCategory = (kind, filters) => allows(filters.category, kind.category);
const passesBudget = (kind, filters) => allows(filters.budget, kind.budget);
const passesTheRest = (kind, filters) =>
  (kind.isHiddenGem || !filters.hiddenGem) && !filters.hideCategory?.includes(kind.category);

const EVERY_KIND = KINDS.map(() => true);

/** For each kind, whether the filters accept it. */
export function acceptedKinds(filters) {
  const { category, budget, hiddenGem, hideCategory } = filters;
  if (!category && !budget && !hiddenGem && !hideCategory) return EVERY_KIND;
  return KINDS.map(
    (kind) =>
      passesCategory(kind, filters) && passesBudget(kind, filters) && passesTheRest(kind, filters),
  );
}

const zeroes = (values) => {
  const counts = Object.fromEntries(values.map((value) => [value, 0]));
  return () => ({ ...counts });
};
const noCategories = zeroes(CATEGORIES);
const noBudgets = zeroes(BUDGETS);

/** Counts what each option would give with the other groups' filters applied. */
export class FacetTally {
  constructor() {
    this.byKind = new Array(KINDS.length).fill(0);
    this.byTag = new Array(TAGS.length).fill(0);
  }

  /** For an item that passes every filter, leaving its kind aside. */
  addKind(kind) {
    this.byKind[kind]++;
  }

  /** For an item that passes every filter. */
  addTags(low, high) {
    const { byTag } = this;
    for (let bits = low; bits !== 0; bits &= bits - 1) byTag[31 - Math.clz32(bits & -bits)]++;
    for (let bits = high; bits !== 0; bits &= bits - 1) byTag[63 - Math.clz32(bits & -bits)]++;
  }

  /** `{total, counts}`. A tag that no match has is left out. */
  summarise(filters) {
    const counts = { category: noCategories(), budget: noBudgets(), tag: {}, hiddenGem: 0 };
    let total = 0;
    KINDS.forEach((kind, index) => {
      const count = this.byKind[index];
      if (count === 0 || !passesTheRest(kind, filters)) return;
      const inCategory = passesCategory(kind, filters);
      const inBudget = passesBudget(kind, filters);
      if (inBudget) counts.category[kind.category] += count;
      if (inCategory) counts.budget[kind.budget] += count;
      if (inBudget && inCategory) {
        total += count;
        if (kind.isHiddenGem) counts.hiddenGem += count;
      }
    });
    TAGS.forEach((tag, index) => {
      const count = this.byTag[index];
      if (count > 0) counts.tag[tag] = count;
    });
    return { total, counts };
  }
}
