import { nearestFirst } from '../distance.js';
import { gapFor } from './Circle.js';

/** A hit is one result: its slot, and what orders it. */
export const hitFor = (circle, slot) => ({
  slot,
  id: circle.table.ids[slot],
  distanceM: circle.metresTo(slot),
  thumbsCount: circle.table.thumbs[slot],
});

/** Puts a hit in its place in a sorted list of at most `limit`. */
export function keepBest(hits, hit, limit, order) {
  let place = hits.length;
  if (place === limit && order(hit, hits[--place]) > 0) return;
  for (; place > 0 && order(hit, hits[place - 1]) < 0; place--) hits[place] = hits[place - 1];
  hits[place] = hit;
}

/** The nearest `limit` of the slots offered to it that sort after the hit `after`. */
export class Shortlist {
  constructor(circle, limit, after) {
    this.circle = circle;
    this.limit = limit;
    this.after = after;
    this.hits = [];
    this.leastGap = after ? gapFor(after.distanceM - 1) : -1;
    this.greatestGap = circle.surelyOutside;
  }

  get isFull() {
    return this.hits.length === this.limit;
  }

  /** Whether a slot this far away could make the list. */
  wants(gap) {
    return gap <= this.greatestGap && gap >= this.leastGap;
  }

  offer(slot) {
    const hit = hitFor(this.circle, slot);
    if (hit.distanceM > this.circle.reachM) return;
    if (this.after && nearestFirst(hit, this.after) <= 0) return;
    keepBest(this.hits, hit, this.limit, nearestFirst);
    if (this.isFull) this.greatestGap = gapFor(this.hits[this.limit - 1].distanceM + 1);
  }
}
