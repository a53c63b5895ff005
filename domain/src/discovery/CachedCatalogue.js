import { ListingTable } from './ListingTable.js';
import { findTiles } from './browse.js';
import { findFeed } from './feed.js';
import { findMarkers, toPin } from './markers.js';
import { findMatches } from './search.js';

/**
 * Answers the API's discovery calls from cards at hand, for a phone that is offline.
 * Queries have the API's fields, with lists as arrays, and each reply is one page of every match.
 */
export class CachedCatalogue {
  constructor(cards) {
    this.table = new ListingTable();
    this.cards = [];
    for (const card of cards) this.cards[this.table.put(card)] = card;
  }

  toCards(hits) {
    return hits.map(({ slot, distanceM }) => ({ ...this.cards[slot], distanceM }));
  }

  unpaged(query) {
    return { ...query, limit: this.table.size };
  }

  feed(query, now) {
    const { rails, items, nearestM } = findFeed(this.table, this.unpaged(query), now);
    return {
      rails: Object.fromEntries(
        Object.entries(rails).map(([name, hits]) => [name, this.toCards(hits)]),
      ),
      items: this.toCards(items),
      nearestM,
      nextCursor: null,
    };
  }

  search(query, now) {
    const { items, similar, total, counts, suggestion } = findMatches(
      this.table,
      this.unpaged(query),
      now,
    );
    return {
      items: this.toCards(items),
      similar: this.toCards(similar),
      total,
      counts,
      suggestion,
      nextCursor: null,
    };
  }

  map(query, now) {
    const { pinSlots, clusters } = findMarkers(this.table, query, now);
    return { pins: pinSlots.map((slot) => toPin(this.cards[slot])), clusters };
  }

  browse(query, now) {
    return { tiles: findTiles(this.table, query, now, (slot) => this.cards[slot].photo) };
  }
}
