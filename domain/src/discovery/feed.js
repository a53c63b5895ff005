import { reachInMetres } from '../distance.js';
import { MATCHES_BY_HOURS } from '../time/timetable.js';
import { Selection } from './Selection.js';
import { agendaFor } from './agenda.js';
import { PAGE_SIZE, nearest, shortlistOf, toPage } from './nearest.js';
import { RAILS, RAIL_SIZE } from './rails.js';

const NEARBY = { radiusKm: 5, limit: 10 };

function weekendRail(selection) {
  const dated = [];
  for (const slots of agendaFor(selection)) {
    const limit = RAIL_SIZE - dated.length;
    dated.push(...shortlistOf(selection, slots, selection.circle, { limit }).toHits());
    if (dated.length === RAIL_SIZE) return dated;
  }

  const passes = (slot) => selection.windowRank(slot) === MATCHES_BY_HOURS;
  return dated.concat(nearest(selection, { limit: RAIL_SIZE - dated.length, passes }));
}

function nearYouRail(selection, firstHits) {
  const { filters } = RAILS.nearYou;
  // A long enough first page starts with this rail already.
  if (firstHits.length < RAIL_SIZE) return nearest(selection.with(filters), { limit: RAIL_SIZE });
  const reachM = reachInMetres(filters.radiusKm);
  return firstHits.slice(0, RAIL_SIZE).filter((hit) => hit.distanceM <= reachM);
}

/** A page of the feed as hits: `{items, nextAfter}`, and on the first page `rails` and `nearestM`. */
export function findFeed(table, query, now) {
  const { limit = PAGE_SIZE, cursor: after } = query;
  const selection = new Selection(table, query, now);
  const hits = nearest(selection, { limit: limit + 1, after });
  const page = toPage(hits, limit);
  if (after) return page;

  const closest = hits[0] ?? nearest(selection.with({ radiusKm: null }), { limit: 1 })[0];
  const rails = {
    thisWeekend: weekendRail(selection.with(RAILS.thisWeekend.filters)),
    nearYou: nearYouRail(selection, hits),
    hiddenGems: nearest(selection.with(RAILS.hiddenGems.filters), { limit: RAIL_SIZE }),
  };
  return { ...page, rails, nearestM: closest?.distanceM ?? null };
}

/** The hits around one listing, measured from it. */
export function findNearby(table, slot, hides, now) {
  const { radiusKm, limit } = NEARBY;
  const selection = new Selection(table, { ...hides, ...table.pointAt(slot), radiusKm }, now);
  return nearest(selection, { limit, passes: (other) => other !== slot });
}
