import { reachInMetres } from '../distance.js';
import { toWords } from '../search/words.js';
import { NO_MATCH } from '../time/timetable.js';
import { windowFor } from '../time/windows.js';
import { Circle } from './Circle.js';
import { acceptedKinds, tagBitsOf } from './facets.js';

/** 1 for each hidden slot, or null with none. */
function hiddenSlots(table, ids = []) {
  if (ids.length === 0) return null;
  const flags = new Uint8Array(table.size);
  for (const id of ids) {
    if (table.slotsById.has(id)) flags[table.slotsById.get(id)] = 1;
  }
  return flags;
}

/** The part of a query that its variations share: the hides, and the matches for its text. */
function resolve(table, { q = '', hideId }) {
  const words = toWords(q);
  const named = words.length > 0 ? table.text.nameMatches(words) : null;
  return { words, hidden: hiddenSlots(table, hideId), named, textSlots: named };
}

/**
 * A query's filters and hides at one instant, as tests on a ListingTable's slots.
 * The query has the fields of the HTTP API. `textSlots` lists what its text matches, if it has any.
 */
export class Selection {
  constructor(table, query, now, resolved = resolve(table, query)) {
    const window = windowFor(query, now);
    this.table = table;
    this.query = query;
    this.now = now;
    this.resolved = resolved;
    this.hidden = resolved.hidden;
    this.textSlots = resolved.textSlots;
    this.circle = new Circle(table, query, reachInMetres(query.radiusKm));
    this.kinds = acceptedKinds(query);
    [this.lowTags, this.highTags] = tagBitsOf(query.tag);
    this.windowVerdicts = window && table.timetables.verdictsOnWindow(window, now);
    this.openVerdicts = query.openNow ? table.timetables.verdictsOnOpenNow(now) : null;
  }

  /** The same text and hides with other filters. */
  with(change) {
    return new Selection(
      this.table,
      Object.assign({}, this.query, change),
      this.now,
      this.resolved,
    );
  }

  /** The same filters on what is similar to the text but no name match; null without text. */
  similar() {
    const { words, named } = this.resolved;
    if (!named) return null;
    const textSlots = this.table.text.similarMatches(words, named);
    return new Selection(this.table, this.query, this.now, { ...this.resolved, textSlots });
  }

  /** Every slot that has the text and tags and may be in reach. Valid until slots are next asked for. */
  candidates() {
    return this.withTags(this.textSlots ?? this.table.layer('all').slotsInCircle(this.circle));
  }

  /** The smallest layer that holds every match. */
  narrowestLayer() {
    const { category, hiddenGem } = this.query;
    if (hiddenGem) return 'gems';
    return category?.length === 1 ? category[0] : 'all';
  }

  withTags(slots) {
    const { table, lowTags, highTags } = this;
    if (lowTags === 0 && highTags === 0) return slots;

    const { tagBits, scratch } = table;
    let count = 0;
    for (let i = 0; i < slots.length; i++) {
      const slot = slots[i];
      if (((lowTags & ~tagBits[slot * 2]) | (highTags & ~tagBits[slot * 2 + 1])) === 0)
        scratch[count++] = slot;
    }
    return scratch.subarray(0, count);
  }

  windowRank(slot) {
    return this.windowVerdicts.rankOf(this.table.timetableIds[slot], this.now);
  }

  acceptsKind(slot) {
    return this.kinds[this.table.kinds[slot]];
  }

  /** Hides and time. */
  acceptsDetails(slot) {
    const { table, now } = this;
    return (
      table.listedUntil[slot] > now &&
      (this.hidden === null || this.hidden[slot] === 0) &&
      (this.windowVerdicts === null || this.windowRank(slot) !== NO_MATCH) &&
      (this.openVerdicts === null ||
        this.openVerdicts.rankOf(table.timetableIds[slot], now) !== NO_MATCH)
    );
  }

  /** Whether a candidate matches. */
  accepts(slot) {
    const { circle } = this;
    return (
      this.acceptsKind(slot) &&
      (circle.reachM === Infinity || circle.holds(slot, circle.gapTo(slot))) &&
      this.acceptsDetails(slot)
    );
  }

  count() {
    const slots = this.candidates();
    let count = 0;
    for (let i = 0; i < slots.length; i++) if (this.accepts(slots[i])) count++;
    return count;
  }
}
