import { fileURLToPath } from 'node:url';
import { AUDIENCE_TAGS, metresBetween } from '@local-experiences/domain';
import { CATEGORY_SCENES, SCENE_RULES } from './sceneRules.js';

/** What a scene costs when the listing's first or second tag suggests it. A title's scene is free. */
const TAG_COSTS = [30, 38];
/** How many cards of a nearest-first list a person is likely to see. */
const CARDS_SEEN = 30;
/** What a shared scene costs, for each list that shows the two cards this many places apart. */
const clashCost = (gap) => 1 / gap ** 2;
const SAME_RAIL_M = 60_000;
const RAIL_CLASH_COST = 25;
/** Later passes let early listings react to the choices made after them. */
const PASSES = 3;

/** The scenes that may cover a listing, each with the cost of its fit. */
function candidatesFor(listing) {
  const tags = listing.tags.filter((tag) => !AUDIENCE_TAGS.includes(tag));
  const candidates = Object.entries(SCENE_RULES).flatMap(([scene, rule]) => {
    if (rule.not?.test(listing.title) || (rule.where && !rule.where(listing))) return [];
    if (rule.title?.test(listing.title)) return [{ scene, cost: 0 }];
    const cost = TAG_COSTS.find((_, position) => rule.tags?.includes(tags[position]));
    return cost === undefined ? [] : [{ scene, cost }];
  });
  return candidates.length > 0
    ? candidates
    : CATEGORY_SCENES[listing.category].map((scene) => ({ scene, cost: 0 }));
}

/**
 * For each listing, the cost of sharing a scene with each other one, by index. People are taken
 * to stand where the listings are, so every listing is the origin of one nearest-first list.
 */
function clashCosts(listings) {
  const costs = listings.map(() => new Map());
  const add = (from, to, cost) => costs[from].set(to, (costs[from].get(to) ?? 0) + cost);
  for (const origin of listings) {
    const metres = listings.map((listing) => metresBetween(origin, listing));
    const cards = [...listings.keys()].sort((a, b) => metres[a] - metres[b]).slice(0, CARDS_SEEN);
    cards.forEach((card, position) => {
      cards.slice(position + 1).forEach((later, between) => {
        add(card, later, clashCost(between + 1));
        add(later, card, clashCost(between + 1));
      });
    });
  }
  // The weekend rail puts a city's events side by side, in any order.
  const events = [...listings.keys()].filter((index) => listings[index].category === 'event');
  for (const from of events) {
    for (const to of events) {
      if (from !== to && metresBetween(listings[from], listings[to]) < SAME_RAIL_M)
        add(from, to, RAIL_CLASH_COST);
    }
  }
  return costs;
}

/**
 * Chooses a cover for each listing: a scene that fits it and that nearby cards seldom share.
 * It compares every pair, so it is meant for the few hundred samples.
 * @param {{title, category, tags, lat, lng, province}[]} listings
 * @returns {string[]} absolute SVG paths, in the order of `listings`
 */
export function chooseScenes(listings) {
  const candidates = listings.map(candidatesFor);
  const clashes = clashCosts(listings);
  const chosen = [];
  for (let pass = 0; pass < PASSES; pass += 1) {
    for (const index of listings.keys()) {
      const totals = candidates[index].map(({ scene, cost }) =>
        [...clashes[index]].reduce(
          (total, [other, clash]) => (chosen[other] === scene ? total + clash : total),
          cost,
        ),
      );
      chosen[index] = candidates[index][totals.indexOf(Math.min(...totals))].scene;
    }
  }
  return chosen.map((scene) => fileURLToPath(new URL(`scenes/${scene}.svg`, import.meta.url)));
}
