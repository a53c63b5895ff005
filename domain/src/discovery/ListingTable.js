import { TextIndex } from '../search/TextIndex.js';
import { CATEGORIES } from '../taxonomy.js';
import { toUnitVector } from './Circle.js';
import { TimetablePool } from './TimetablePool.js';
import { KINDS, kindOf, tagBitsOf } from './facets.js';

/** Each column's array type, and how many values it has for a slot. */
const COLUMNS = {
  allSlots: [Uint32Array, 1],
  scratch: [Uint32Array, 1],
  points: [Float64Array, 2],
  vectors: [Float64Array, 3],
  kinds: [Uint8Array, 1],
  tagBits: [Int32Array, 2],
  thumbs: [Int32Array, 1],
  timetableIds: [Int32Array, 1],
  hasDates: [Uint8Array, 1],
  listedUntil: [Float64Array, 1],
};

const NO_TIMETABLE = -1;

/** The parts of a table that questions are often confined to, each as a test on a slot. */
export const LAYERS = {
  all: () => true,
  gems: (table, slot) => KINDS[table.kinds[slot]].isHiddenGem,
  ...Object.fromEntries(
    CATEGORIES.map((category) => [
      category,
      (table, slot) => KINDS[table.kinds[slot]].category === category,
    ]),
  ),
};

/**
 * What discovery needs to know of each listing, in compact columns. A listing keeps one slot, its
 * row number, for the table's life.
 *
 * A `layer` gives the candidates for a question. Here that is every slot; a subclass may
 * narrow them with a spatial index, as long as it leaves out no slot that could match.
 */
export class ListingTable {
  constructor() {
    this.ids = [];
    this.slotsById = new Map();
    this.text = new TextIndex();
    this.timetables = new TimetablePool();
    this.datesVersion = 0;
    this.resize(64);
  }

  get size() {
    return this.ids.length;
  }

  resize(capacity) {
    for (const [name, [ArrayType, width]] of Object.entries(COLUMNS)) {
      const column = new ArrayType(capacity * width);
      if (this[name]) column.set(this[name]);
      this[name] = column;
    }
  }

  addSlot(id) {
    const slot = this.size;
    if (slot === this.allSlots.length) this.resize(Math.ceil(slot * 1.5));
    this.ids.push(id);
    this.slotsById.set(id, slot);
    this.allSlots[slot] = slot;
    this.timetableIds[slot] = NO_TIMETABLE;
    return slot;
  }

  /** Adds or replaces a listing, given its card's fields, and returns its slot. */
  put(listing) {
    const slot = this.slotsById.get(listing.id) ?? this.addSlot(listing.id);
    if (this.hasDates[slot] && this.points[slot * 2] !== listing.lat) this.datesVersion++;
    this.points[slot * 2] = listing.lat;
    this.points[slot * 2 + 1] = listing.lng;
    [this.vectors[slot * 3], this.vectors[slot * 3 + 1], this.vectors[slot * 3 + 2]] =
      toUnitVector(listing);
    this.kinds[slot] = kindOf(listing);
    [this.tagBits[slot * 2], this.tagBits[slot * 2 + 1]] = tagBitsOf(listing.tags);
    this.thumbs[slot] = listing.thumbsCount;
    this.text.put(slot, listing);
    this.setTimetable(slot, this.timetables.acquire(listing));
    return slot;
  }

  remove(id) {
    const slot = this.slotsById.get(id);
    if (slot === undefined) return;
    this.text.remove(slot);
    this.setTimetable(slot, NO_TIMETABLE);
  }

  setTimetable(slot, timetableId) {
    const hadDates = this.hasDates[slot];
    const isSame = timetableId === this.timetableIds[slot];
    if (this.timetableIds[slot] !== NO_TIMETABLE) this.timetables.release(this.timetableIds[slot]);
    this.timetableIds[slot] = timetableId;
    this.hasDates[slot] = this.timetableAt(slot)?.hasDates ? 1 : 0;
    if (!isSame && (hadDates || this.hasDates[slot])) this.datesVersion++;
    this.listedUntil[slot] = this.timetableAt(slot)?.listedUntil ?? -Infinity;
  }

  /** Undefined once the listing is removed. */
  timetableAt(slot) {
    return this.timetables.entries[this.timetableIds[slot]]?.timetable;
  }

  pointAt(slot) {
    return { lat: this.points[slot * 2], lng: this.points[slot * 2 + 1] };
  }

  everySlot() {
    return this.allSlots.subarray(0, this.size);
  }

  /** `{size, slotsInCircle(circle), slotsInBox(box)}` for one of LAYERS. */
  layer() {
    const everySlot = () => this.everySlot();
    return { size: this.size, slotsInCircle: everySlot, slotsInBox: everySlot };
  }
}
