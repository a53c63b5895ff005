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
import { SpatialTable } from './SpatialTable.js';
import { toCard, toDetails } from './cards.js';

const DATES_ON_DETAIL = 12;

const cursorAfter = (hit) => (hit ? toCursor(hit) : null);

/** Adds fields whose values are JSON already to a plain object's JSON. */
const withJsonFields = (object, fields) =>
  `{${Object.entries(fields)
    .map(([name, json]) => `"${name}":${json},`)
    .join('')}${JSON.stringify(object).slice(1)}`;

/** The published experiences in memory. Replies are JSON text, joined from cards serialised ahead of time. */
export class Catalogue {
  table = new SpatialTable();
  cardJson = [];
  detailsJson = [];

  apply(experience) {
    if (experience.status !== 'published') return this.table.remove(experience.id);
    const slot = this.table.put(experience);
    this.cardJson[slot] = JSON.stringify(toCard(experience));
    this.detailsJson[slot] = JSON.stringify(toDetails(experience));
  }

  cards(hits) {
    return `[${hits.map(({ slot, distanceM }) => `{"distanceM":${distanceM},${this.cardJson[slot].slice(1)}`)}]`;
  }

  feed(query, now) {
    const { items, nextAfter, rails, nearestM } = findFeed(
      this.table,
      { ...query, after: query.cursor },
      now,
    );
    const fields = { items: this.cards(items) };
    if (rails)
      fields.rails = `{${Object.entries(rails).map(([name, hits]) => `"${name}":${this.cards(hits)}`)}}`;
    return withJsonFields({ nearestM, nextCursor: cursorAfter(nextAfter) }, fields);
  }

  search(query, now) {
    const { items, similar, nextAfter, ...summary } = findMatches(
      this.table,
      { ...query, after: query.cursor },
      now,
    );
    return withJsonFields(
      { ...summary, nextCursor: cursorAfter(nextAfter) },
      { items: this.cards(items), similar: this.cards(similar) },
    );
  }

  map(query, now) {
    const { pinSlots, clusters } = findMarkers(this.table, query, now);
    return JSON.stringify({
      pins: pinSlots.map((slot) => toPin(JSON.parse(this.cardJson[slot]))),
      clusters,
    });
  }

  browse(query, now) {
    const photoAt = (slot) => JSON.parse(this.cardJson[slot]).photo;
    return JSON.stringify({ tiles: findTiles(this.table, query, now, photoAt) });
  }

  /** Null unless the experience is published. */
  detail(id, hides, now) {
    const slot = this.table.slotsById.get(id);
    const timetable = slot !== undefined && this.table.timetableAt(slot);
    if (!timetable) return null;
    const experience = {
      ...JSON.parse(this.cardJson[slot]),
      ...JSON.parse(this.detailsJson[slot]),
      occurrences: comingDates(timetable, now, DATES_ON_DETAIL).map(toOccurrence),
    };
    return withJsonFields(experience, {
      nearby: this.cards(findNearby(this.table, slot, hides, now)),
    });
  }
}
