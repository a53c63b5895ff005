import { EARTH_RADIUS_M, ListingTable, isInBox, toRadians } from '@local-experiences/domain';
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

  /** Whether a tree walk would be slower than a scan, going by a sample of the slots. */
  isBetterScanned(isInside) {
    let inside = 0;
    for (let sample = 0; sample < SAMPLED_SLOTS; sample++) {
      if (isInside(Math.floor((sample * this.size) / SAMPLED_SLOTS))) inside++;
    }
    return (
      !this.tree?.numItems ||
      this.unindexed.size > MOST_UNINDEXED ||
      inside > SAMPLED_SLOTS * MOST_SHARE_FOR_TREE
    );
  }

  /** The first `fromTree` of `found`, with each unindexed slot once. */
  withUnindexed(fromTree) {
    const { found, unindexed } = this;
    if (unindexed.size === 0) return found.subarray(0, fromTree);
    let count = 0;
    for (let i = 0; i < fromTree; i++) if (!unindexed.has(found[i])) found[count++] = found[i];
    for (const slot of unindexed) found[count++] = slot;
    return found.subarray(0, count);
  }

  slotsInCircle(circle) {
    const { origin, reachM } = circle;
    if (
      reachM === Infinity ||
      this.isBetterScanned((slot) => circle.gapTo(slot) <= circle.surelyInside)
    )
      return this.everySlot();
    const degrees = (reachM + 1) / METRES_PER_DEGREE;
    return this.withUnindexed(
      this.tree.withinInto(origin.lng * LNG_SCALE, origin.lat, degrees, this.found),
    );
  }

  slotsInBox(box) {
    if (this.isBetterScanned((slot) => isInBox(this.pointAt(slot), box))) return this.everySlot();
    const slots = this.tree.range(box.west * LNG_SCALE, box.south, box.east * LNG_SCALE, box.north);
    this.found.set(slots);
    return this.withUnindexed(slots.length);
  }
}
