import { Selection } from './Selection.js';
import { Shortlist } from './Shortlist.js';
import { FacetTally } from './facets.js';
import { PAGE_SIZE, nearest, toPage } from './nearest.js';
import { suggestChange } from './suggestion.js';

const SIMILAR_SIZE = 20;

/** One pass over the candidates, which both counts them and keeps the nearest. */
export function survey(selection, { limit, after }) {
  const { table, circle } = selection;
  const tally = new FacetTally();
  const shortlist = new Shortlist(circle, limit, after);
  const slots = selection.candidates();
  for (let i = 0; i < slots.length; i++) {
    const slot = slots[i];
    const gap = circle.gapTo(slot);
    if (!circle.holds(slot, gap) || !selection.acceptsDetails(slot)) continue;
    tally.addKind(table.kinds[slot]);
    if (!selection.acceptsKind(slot)) continue;
    tally.addTags(table.tagBits[slot * 2], table.tagBits[slot * 2 + 1]);
    if (shortlist.wants(gap)) shortlist.offer(slot, gap);
  }
  return { hits: shortlist.toHits(), tally };
}

function countByDate(selection) {
  const count = (date) => selection.with({ date, from: null, to: null }).count();
  return { any: count(null), today: count('today'), weekend: count('weekend') };
}

/** A page of search results as hits: `{items, nextAfter, similar, total, counts, suggestion}`. */
export function findMatches(table, query, now) {
  const { limit = PAGE_SIZE, cursor: after } = query;
  const selection = new Selection(table, query, now);
  const { hits, tally } = survey(selection, { limit: limit + 1, after });
  const { total, counts } = tally.summarise(query);
  if (query.dateCounts) counts.date = countByDate(selection);

  const similarSelection = after || query.similar === false ? null : selection.similar();
  const { items, nextAfter } = toPage(hits, limit);
  return {
    items,
    nextAfter,
    similar: similarSelection ? nearest(similarSelection, { limit: SIMILAR_SIZE }) : [],
    total,
    counts,
    suggestion: total === 0 ? suggestChange(selection, tally) : null,
  };
}
