import { nearest } from './nearest.js';
import { widerRadiusKm } from './radius.js';

// Each costs a pass over the catalogue, and the latest tags are the likeliest cause.
const TAGS_TRIED = 3;

function widerRadius(selection) {
  const [closest] = nearest(selection.with({ radiusKm: null }), { limit: 1 });
  return closest && { radiusKm: widerRadiusKm(closest.distanceM) };
}

/**
 * For a search with no match, the one change of filter that gives the most: `{change, total}`, or
 * null when none helps. A wider distance goes only as far as the first step that finds something.
 */
export function suggestChange(selection, tally) {
  const { query } = selection;
  const { radiusKm, tag } = query;

  // The search's own tally already covers every category, budget and gem.
  const changesOfKind = [{ category: null }, { budget: null }, { hiddenGem: null }].map(
    (change) => ({ change, total: tally.summarise({ ...query, ...change }).total }),
  );
  const otherChanges = [
    radiusKm != null && widerRadius(selection),
    query.date && { date: null },
    query.from && { from: null, to: null },
    query.openNow && { openNow: null },
    ...(tag ?? [])
      .slice(-TAGS_TRIED)
      .map((last) => ({ tag: tag.filter((other) => other !== last) })),
  ]
    .filter(Boolean)
    .map((change) => ({ change, total: selection.with(change).count() }));

  const [best] = [...otherChanges, ...changesOfKind].sort((a, b) => b.total - a.total);
  return best.total > 0 ? best : null;
}
