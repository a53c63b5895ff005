import { EARTH_RADIUS_M, nearestFirst } from '../distance.js';
import { gapFor } from './Circle.js';

// Distances are rounded before they are compared, so a slot up to a metre further may still win a tie.
const TIE_CHORD = 1.01 / EARTH_RADIUS_M;

/** A hit is one result: its slot, and what orders it. */
const hitFor = (circle, slot) => ({
  slot,
  id: circle.table.ids[slot],
  distanceM: circle.metresTo(slot),
  thumbsCount: circle.table.thumbs[slot],
});

/** Puts an entry in its place in a sorted list of at most `limit`. */
function keepBest(list, entry, limit, order) {
  let place = list.length;
  if (place === limit && order(entry, list[--place]) > 0) return;
  for (; place > 0 && order(entry, list[place - 1]) < 0; place--) list[place] = list[place - 1];
  list[place] = entry;
}

/** The nearest `limit` of the slots offered to it that sort after the hit `after`. */
export class Shortlist {
  constructor(circle, limit, after) {
    this.circle = circle;
    this.limit = limit;
    this.after = after;
    this.slots = [];
    this.bestGaps = [];
    this.leastGap = after ? gapFor(after.distanceM - 1) : -1;
    this.surelyAfter = after ? gapFor(after.distanceM + 1) : -1;
    this.greatestGap = circle.surelyOutside;
  }

  get isFull() {
    return this.bestGaps.length === this.limit;
  }

  /** Whether a slot this far away could make the list. */
  wants(gap) {
    return gap <= this.greatestGap && gap >= this.leastGap;
  }

  /** Only gaps are compared here, as most slots that are offered lose their place later. */
  offer(slot, gap) {
    const { circle, bestGaps, limit } = this;
    if (!circle.holds(slot, gap)) return;
    if (gap <= this.surelyAfter && nearestFirst(hitFor(circle, slot), this.after) <= 0) return;
    this.slots.push(slot);

    let place = bestGaps.length;
    if (place === limit && gap >= bestGaps[--place]) return;
    for (; place > 0 && gap < bestGaps[place - 1]; place--) bestGaps[place] = bestGaps[place - 1];
    bestGaps[place] = gap;
    if (this.isFull) this.greatestGap = (Math.sqrt(bestGaps[limit - 1]) + TIE_CHORD) ** 2;
  }

  toHits() {
    const hits = [];
    for (const slot of this.slots) {
      if (this.circle.gapTo(slot) <= this.greatestGap)
        keepBest(hits, hitFor(this.circle, slot), this.limit, nearestFirst);
    }
    return hits;
  }
}
