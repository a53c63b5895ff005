import {
  browseQuerySchema,
  cardsQuerySchema,
  detailQuerySchema,
  feedQuerySchema,
  mapQuerySchema,
  searchQuerySchema,
} from '@local-experiences/domain/schemas';
import { noSuchExperience } from '../errors.js';
import { readCards } from '../services/library.js';

function readDetail({ input, req }, { catalogue, now }) {
  const json = catalogue.detail(req.params.id.toLowerCase(), input, now());
  if (!json) throw noSuchExperience();
  return json;
}

const LOOK_UPS = [
  {
    path: '/feed',
    summary: 'The nearest items, and on the first page the three rails',
    schema: feedQuerySchema,
    handle: ({ input }, { catalogue, now }) => catalogue.feed(input, now()),
  },
  {
    path: '/experiences',
    summary: 'Search by name and filters, with counts',
    schema: searchQuerySchema,
    handle: ({ input }, { catalogue, now }) => catalogue.search(input, now()),
  },
  {
    path: '/map',
    summary: 'Every match in a viewport, as pins and clusters',
    schema: mapQuerySchema,
    handle: ({ input }, { catalogue, now }) => catalogue.map(input, now()),
  },
  {
    path: '/browse',
    summary: 'A count and photo for each category',
    schema: browseQuerySchema,
    handle: ({ input }, { catalogue, now }) => catalogue.browse(input, now()),
  },
  {
    path: '/experiences/:id',
    summary: 'One experience, with what is nearby',
    schema: detailQuerySchema,
    handle: readDetail,
  },
  {
    path: '/cards',
    summary: 'Cards with details for these ids, archived and ended ones flagged',
    schema: cardsQuerySchema,
    handle: async ({ input }, { db, now }) => ({
      cards: await readCards(db, input.id ?? [], now()),
    }),
  },
];

/** Each look-up is a GET, or a POST of the same fields when they would make the URL long. */
export const DISCOVERY_CALLS = [
  ...['get', 'post'].flatMap((method) => LOOK_UPS.map((call) => ({ ...call, method }))),
  {
    method: 'get',
    path: '/health',
    summary: '200 once the catalogue is being served',
    handle: () => ({ status: 'ok' }),
  },
].map((call) => ({ ...call, access: 'discovery' }));
