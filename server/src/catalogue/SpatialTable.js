import { EARTH_RADIUS_M, ListingTable, toRadians } from '@local-experiences/domain';
import KDBush from 'kdbush';

// Flattened at a latitude beyond the country's, no two points seem further apart than they are.
const LNG_SCALE = Math.cos(toRadians(36));
const METRES_PER_DEGREE = toRadians(EARTH_RADIUS_M);
const MOST_UNINDEXED = 500;

// Past this share of the catalogue, reading the columns in order beats walking the tree.
const MOST_SHARE_FOR_TREE = 1 / 8;
const SAMPLED_SLOTS = 48;

/** A ListingTable that narrows circles with a k-d tree. Slots placed since it was built are always candidates. */
export class SpatialTable extends ListingTable {
  tree = null;
  unindexed = new Set();

  put(listing) {
    const known = this.slotsById.get(listing.id);
    const before = known === undefined ? null : this.pointAt(known);
    const slot = super.put(listing);
    if (before?.lat !== listing.lat || before?.lng !== listing.lng) this.unindexed.add(slot);
    return slot;
  }

  /** To be called after a round of changes. */
  settle() {
    if (this.tree && this.unindexed.size <= MOST_UNINDEXED) return;
    this.tree = new KDBush(this.size, 32);
    for (let slot = 0; slot < this.size; slot++) {
      const { lat, lng } = this.pointAt(slot);
      this.tree.add(lng * LNG_SCALE, lat);
    }
    this.tree.finish();
    this.unindexed.clear();
    this.found = new Uint32Array(this.size + MOST_UNINDEXED);
  }

  holdsLargeShare(circle) {
    let inside = 0;
    for (let sample = 0; sample < SAMPLED_SLOTS; sample++) {
      if (circle.gapTo(Math.floor((sample * this.size) / SAMPLED_SLOTS)) <= circle.surelyInside)
        inside++;
    }
    return inside > SAMPLED_SLOTS * MOST_SHARE_FOR_TREE;
  }

  slotsInCircle(circle) {
    const { origin, reachM } = circle;
    const { tree, found, unindexed } = this;
    if (reachM === Infinity || unindexed.size > MOST_UNINDEXED || this.holdsLargeShare(circle))
      return this.everySlot();
    const degrees = (reachM + 1) / METRES_PER_DEGREE;
    let count =
      tree.numItems && tree.withinInto(origin.lng * LNG_SCALE, origin.lat, degrees, found);
    if (unindexed.size > 0) {
      const fromTree = count;
      count = 0;
      for (let i = 0; i < fromTree; i++) if (!unindexed.has(found[i])) found[count++] = found[i];
      for (const slot of unindexed) found[count++] = slot;
    }
    return found.subarray(0, count);
  }
}
