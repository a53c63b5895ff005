export { CachedCatalogue } from './CachedCatalogue.js';
export { LAYERS, ListingTable } from './ListingTable.js';
export { findTiles } from './browse.js';
export { findFeed, findNearby } from './feed.js';
export { findMarkers, toPin } from './markers.js';
export { PAGE_SIZE } from './nearest.js';
export * from './radius.js';
export * from './rails.js';
export { findMatches } from './search.js';
