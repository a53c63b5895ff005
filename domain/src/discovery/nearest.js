import { Circle } from './Circle.js';
import { Shortlist } from './Shortlist.js';

export const PAGE_SIZE = 20;

const FIRST_RING_M = 400;

function shortlistOf(selection, slots, circle, { limit, after, passes }) {
  const shortlist = new Shortlist(circle, limit, after);
  for (let i = 0; i < slots.length; i++) {
    const slot = slots[i];
    if (
      selection.acceptsKind(slot) &&
      shortlist.wants(circle.gapTo(slot)) &&
      selection.acceptsDetails(slot) &&
      (passes === undefined || passes(slot))
    ) {
      shortlist.offer(slot);
    }
  }
  return shortlist;
}

/**
 * A selection's nearest hits, in order, given `{limit, after, passes}`. `after` is the last hit of
 * the page before, and `passes` a further test on slots.
 */
export function nearest(selection, options) {
  const { table, circle, textSlots } = selection;
  if (textSlots) return shortlistOf(selection, selection.candidates(), circle, options).hits;

  // Look in a widening circle, so that a full list in a city never touches the rest of the country.
  for (let ringM = FIRST_RING_M; ;) {
    const reachM = (options.after?.distanceM ?? 0) + ringM;
    const part = reachM < circle.reachM ? new Circle(table, circle.origin, reachM) : circle;
    const slots = table.slotsInCircle(part);
    const scanned = slots.length === table.size ? circle : part;
    const { hits, isFull } = shortlistOf(selection, selection.withTags(slots), scanned, options);
    if (isFull || scanned === circle) return hits;
    ringM *= hits.length === 0 ? 4 : 2;
  }
}

/** `{items, nextAfter}` from the hits found for a limit of one more than the page's size. */
export function toPage(hits, limit) {
  return { items: hits.slice(0, limit), nextAfter: hits.length > limit ? hits[limit - 1] : null };
}
