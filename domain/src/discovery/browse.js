import { CATEGORIES } from '../taxonomy.js';
import { Selection } from './Selection.js';
import { nearest } from './nearest.js';
import { survey } from './search.js';

const COVER_CANDIDATES = 8;

/**
 * A tile for each category that is not hidden, and for hidden gems: its count, and the nearest photo
 * that no other tile shows. `photoAt(slot)` gives a listing's cover photo or null.
 */
export function findTiles(table, query, now, photoAt) {
  const selection = new Selection(table, query, now);
  const { counts } = survey(selection, { limit: 1 }).tally.summarise(query);
  const shownUrls = new Set();

  const withPhoto = (tile, filters) => {
    const hits = tile.count ? nearest(selection.with(filters), { limit: COVER_CANDIDATES }) : [];
    const photos = hits.map((hit) => photoAt(hit.slot)).filter(Boolean);
    const photo = photos.find(({ thumbUrl }) => !shownUrls.has(thumbUrl)) ?? photos[0] ?? null;
    shownUrls.add(photo?.thumbUrl);
    return { ...tile, photo };
  };

  return [
    ...CATEGORIES.filter((category) => !query.hideCategory?.includes(category)).map((category) =>
      withPhoto({ category, count: counts.category[category] }, { category: [category] }),
    ),
    withPhoto({ hiddenGem: true, count: counts.hiddenGem }, { hiddenGem: true }),
  ];
}
