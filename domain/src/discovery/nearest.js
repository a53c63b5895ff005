import { Circle } from './Circle.js';
import { Shortlist } from './Shortlist.js';

export const PAGE_SIZE = 20;

const FIRST_RING_M = 1000;

/** Given `{limit, after, passes}`, as for `nearest`. */
export function shortlistOf(selection, slots, circle, { limit, after, passes }) {
  const shortlist = new Shortlist(circle, limit, after);
  for (let i = 0; i < slots.length; i++) {
    const slot = slots[i];
    const gap = circle.gapTo(slot);
    if (
      shortlist.wants(gap) &&
      selection.acceptsKind(slot) &&
      selection.acceptsDetails(slot) &&
      (passes === undefined || passes(slot))
    )
      shortlist.offer(slot, gap);
  }
  return shortlist;
}

/**
 * A selection's nearest hits, in order, given `{limit, after, passes}`. `after` is the last hit of
 * the page before, and `passes` a further test on slots.
 */
export function nearest(selection, options) {
  const { table, circle, textSlots } = selection;
  if (textSlots) return shortlistOf(selection, selection.candidates(), circle, options).toHits();

  // Look in a widening circle, so that a full list in a city never touches the rest of the country.
  const layer = table.layer(selection.narrowestLayer());
  const startM = options.after?.distanceM ?? 0;
  for (let ringM = FIRST_RING_M; ;) {
    const part =
      startM + ringM < circle.reachM ? new Circle(table, circle.origin, startM + ringM) : circle;
    const slots = layer.slotsInCircle(part);
    const scanned = slots.length >= layer.size ? circle : part;
    const shortlist = shortlistOf(selection, selection.withTags(slots), scanned, options);
    if (shortlist.isFull || scanned === circle) return shortlist.toHits();
    ringM =
      slots.length > layer.size / 4
        ? Infinity
        : ringM * (shortlist.slots.length * 4 < options.limit ? 4 : 2);
  }
}

/** `{items, nextAfter}` from the hits found for a limit of one more than the page's size. */
export function toPage(hits, limit) {
  return { items: hits.slice(0, limit), nextAfter: hits.length > limit ? hits[limit - 1] : null };
}
