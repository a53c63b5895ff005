import { METRES_PER_DEGREE, toRadians } from '@local-experiences/domain';
import { buildTree, buildTreeAside } from './tree.js';

// Flattened at a latitude beyond the country's, no two points seem further apart than they are.
const LNG_SCALE = Math.cos(toRadians(36));
const MOST_UNINDEXED = 400;
const SAMPLED_POINTS = 24;
const MOST_SHARE_FOR_TREE = 0.4;

/**
 * Some of a table's slots in a k-d tree. The tree cannot change, so slots placed since it was built
 * are always candidates, and those that have left stay so until the next build.
 */
export class PointLayer {
  indexed = new Uint32Array(0);
  unindexed = new Set();
  found = new Uint32Array(0);
  // For each slot in the tree, 1 until it is placed again.
  isCurrent = new Uint8Array(0);
  staleCount = 0;

  constructor(table, includes) {
    this.table = table;
    this.includes = includes;
  }

  get size() {
    return this.indexed.length - this.staleCount + this.unindexed.size;
  }

  /** To be called when a slot has joined the layer or moved. */
  place(slot) {
    if (this.isCurrent[slot]) {
      this.isCurrent[slot] = 0;
      this.staleCount++;
    }
    this.unindexed.add(slot);
  }

  get isOutgrown() {
    return this.unindexed.size > MOST_UNINDEXED;
  }

  build() {
    const { slots, coords } = this.gather();
    this.adopt(slots, buildTree(coords));
  }

  /** The old tree answers meanwhile. The table must not change until this resolves. */
  async rebuild() {
    const { slots, coords } = this.gather();
    this.adopt(slots, await buildTreeAside(coords));
  }

  gather() {
    const { points } = this.table;
    const slots = this.table.everySlot().filter(this.includes);
    const coords = new Float64Array(slots.length * 2);
    for (let i = 0; i < slots.length; i++) {
      coords[i * 2] = points[slots[i] * 2 + 1] * LNG_SCALE;
      coords[i * 2 + 1] = points[slots[i] * 2];
    }
    return { slots, coords };
  }

  adopt(slots, tree) {
    this.indexed = slots;
    this.tree = tree;
    this.isCurrent = new Uint8Array(this.table.size);
    for (let i = 0; i < slots.length; i++) this.isCurrent[slots[i]] = 1;
    this.unindexed.clear();
    this.staleCount = 0;
  }

  /** The first `count` of `slots` that are still where the tree has them, and the unindexed ones. */
  withChanges(slots, count) {
    const { found, isCurrent, unindexed } = this;
    if (unindexed.size === 0) return slots.subarray(0, count);
    let kept = 0;
    for (let i = 0; i < count; i++) if (isCurrent[slots[i]]) found[kept++] = slots[i];
    for (const slot of unindexed) found[kept++] = slot;
    return found.subarray(0, kept);
  }

  /** Whether so much of the layer is in a circle that reading it all in order beats walking the tree. */
  isBetterScanned(x, y, radius) {
    const { coords, numItems } = this.tree;
    let inside = 0;
    for (let sample = 0; sample < SAMPLED_POINTS; sample++) {
      const at = 2 * Math.floor((sample * numItems) / SAMPLED_POINTS);
      if ((coords[at] - x) ** 2 + (coords[at + 1] - y) ** 2 <= radius ** 2) inside++;
    }
    return inside > SAMPLED_POINTS * MOST_SHARE_FOR_TREE;
  }

  /** Valid until this layer is next asked. */
  slotsInCircle({ origin, reachM }) {
    const { indexed, unindexed } = this;
    const most = indexed.length + unindexed.size;
    if (this.found.length < most) this.found = new Uint32Array(most + MOST_UNINDEXED);

    const [x, y, radius] = [origin.lng * LNG_SCALE, origin.lat, (reachM + 1) / METRES_PER_DEGREE];
    if (indexed.length === 0 || this.isBetterScanned(x, y, radius))
      return this.withChanges(indexed, indexed.length);
    const { found } = this;
    const count = this.tree.withinInto(x, y, radius, found);
    for (let i = 0; i < count; i++) found[i] = indexed[found[i]];
    return this.withChanges(found, count);
  }

  /** Those in the circle through the box's corners. */
  slotsInBox({ west, south, east, north }) {
    const origin = { lat: (south + north) / 2, lng: (west + east) / 2 };
    return this.slotsInCircle({
      origin,
      reachM: (Math.hypot((east - west) * LNG_SCALE, north - south) / 2) * METRES_PER_DEGREE,
    });
  }
}
