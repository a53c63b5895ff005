/** The fixed vocabularies of the catalogue. Stored data uses these values, so only add to them. */

export const CATEGORY_LABELS = {
  family: 'Family',
  market: 'Markets',
  event: 'Events',
  outdoor: 'Outdoor',
  food: 'Food',
  culture: 'Culture',
  nightlife: 'Nightlife',
};
export const CATEGORIES = Object.keys(CATEGORY_LABELS);

export const BUDGET_LABELS = { free: 'Free', R: 'R', RR: 'RR', RRR: 'RRR' };
export const BUDGETS = Object.keys(BUDGET_LABELS);

export const STATUS_LABELS = { draft: 'Draft', published: 'Published', archived: 'Archived' };
export const STATUSES = Object.keys(STATUS_LABELS);

export const THEMES = ['system', 'light', 'dark'];

export const PROVINCES = [
  'Eastern Cape',
  'Free State',
  'Gauteng',
  'KwaZulu-Natal',
  'Limpopo',
  'Mpumalanga',
  'North West',
  'Northern Cape',
  'Western Cape',
];

export const TAG_LABELS = {
  hike: 'Hike',
  beach: 'Beach',
  wildlife: 'Wildlife',
  viewpoint: 'Viewpoint',
  garden: 'Garden',
  waterfall: 'Waterfall',
  swimming: 'Swimming',
  adventure: 'Adventure',
  cycling: 'Cycling',
  running: 'Running',
  picnic: 'Picnic',
  stargazing: 'Stargazing',
  animals: 'Animals',
  playground: 'Playground',
  science: 'Science',
  rides: 'Rides',
  'farmers-market': "Farmers' market",
  crafts: 'Crafts',
  'flea-market': 'Flea market',
  'street-food': 'Street food',
  festival: 'Festival',
  'live-music': 'Live music',
  comedy: 'Comedy',
  sport: 'Sport',
  restaurant: 'Restaurant',
  braai: 'Braai',
  wine: 'Wine',
  beer: 'Beer',
  coffee: 'Coffee',
  seafood: 'Seafood',
  'farm-stall': 'Farm stall',
  museum: 'Museum',
  art: 'Art',
  heritage: 'Heritage',
  theatre: 'Theatre',
  tour: 'Tour',
  bar: 'Bar',
  dancing: 'Dancing',
  date: 'For a date',
  kids: 'With kids',
  'rainy-day': 'Rainy day',
  dogs: 'Dogs welcome',
  wheelchair: 'Wheelchair access',
};
export const TAGS = Object.keys(TAG_LABELS);

/** Tags that say whom an experience suits, rather than what it is. */
export const OCCASION_TAGS = ['date', 'kids', 'rainy-day'];
export const AUDIENCE_TAGS = [...OCCASION_TAGS, 'dogs', 'wheelchair'];

/** The tags offered when browsing a category. Any experience may carry any tag. */
export const CATEGORY_TAGS = {
  family: ['animals', 'playground', 'science', 'rides', 'swimming', 'picnic'],
  market: ['farmers-market', 'crafts', 'flea-market', 'street-food'],
  event: ['festival', 'live-music', 'comedy', 'sport', 'theatre', 'art'],
  outdoor: [
    'hike',
    'beach',
    'wildlife',
    'viewpoint',
    'garden',
    'waterfall',
    'swimming',
    'adventure',
    'cycling',
    'running',
    'stargazing',
  ],
  food: ['restaurant', 'braai', 'wine', 'beer', 'coffee', 'seafood', 'farm-stall', 'street-food'],
  culture: ['museum', 'art', 'heritage', 'theatre', 'tour'],
  nightlife: ['bar', 'live-music', 'dancing', 'comedy'],
};
