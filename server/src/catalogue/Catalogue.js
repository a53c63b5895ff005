import {
  comingDates,
  findFeed,
  findMarkers,
  findMatches,
  findNearby,
  findTiles,
  toOccurrence,
  toPin,
} from '@local-experiences/domain';
import { toCursor } from '@local-experiences/domain/schemas';
import { CardTexts } from './CardTexts.js';
import { SpatialTable } from './SpatialTable.js';
import { toReply } from './toReply.js';

const DATES_ON_DETAIL = 12;

const cursorAfter = (hit) => (hit ? toCursor(hit) : null);

/** The published experiences in memory. Replies are JSON, as text or bytes. */
export class Catalogue {
  table = new SpatialTable();
  cards = new CardTexts(this.table);

  apply(experience) {
    if (experience.status !== 'published') return this.table.remove(experience.id);
    this.cards.set(this.table.put(experience), experience);
  }

  feed(query, now) {
    const { items, nextAfter, rails, nearestM } = findFeed(this.table, query, now);
    return toReply(
      { nearestM, nextCursor: cursorAfter(nextAfter) },
      rails ? { items, rails } : { items },
      this.cards,
    );
  }

  search(query, now) {
    const { items, similar, nextAfter, total, counts, suggestion } = findMatches(
      this.table,
      query,
      now,
    );
    return toReply(
      { total, counts, suggestion, nextCursor: cursorAfter(nextAfter) },
      { items, similar },
      this.cards,
    );
  }

  map(query, now) {
    const { pinSlots, clusters } = findMarkers(this.table, query, now);
    return JSON.stringify({
      pins: pinSlots.map((slot) => toPin(this.cards.summaryAt(slot))),
      clusters,
    });
  }

  browse(query, now) {
    return JSON.stringify({
      tiles: findTiles(this.table, query, now, (slot) => this.cards.summaryAt(slot).photo),
    });
  }

  /** Null unless the experience is published. */
  detail(id, hides, now) {
    const slot = this.table.slotsById.get(id);
    const timetable = slot !== undefined && this.table.timetableAt(slot);
    if (!timetable) return null;
    const experience = {
      ...this.cards.wholeAt(slot),
      occurrences: comingDates(timetable, now, DATES_ON_DETAIL).map(toOccurrence),
    };
    return toReply(experience, { nearby: findNearby(this.table, slot, hides, now) }, this.cards);
  }
}
