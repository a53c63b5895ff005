import { fileURLToPath } from 'node:url';
import express from 'express';
import serveCompressed from 'express-static-gzip';
import { rateLimiter } from '../middleware/rateLimit.js';
import { pageHeaders } from '../middleware/securityHeaders.js';
import { appLinkRoutes } from './appLinks.js';
import { showSharePage } from './sharePage.js';

const WEB_BUILD = fileURLToPath(new URL('../../../client/dist', import.meta.url));
const FOR_EVER = { immutable: true, maxAge: '1y', index: false };

// A return visit starts from the cached page, which the app then renews for the visit after.
// Browsers ignore stale-while-revalidate on a page.
const PAGE = {
  root: WEB_BUILD,
  lastModified: false,
  headers: { 'Cache-Control': 'private, max-age=604800' },
};

/** Everything but the API: photos, shared pages and the web app. */
export function webRoutes(resources) {
  const { config, mediaStore } = resources;
  const router = express.Router().use(pageHeaders(config));
  router.use('/media', express.static(mediaStore.folder, FOR_EVER));
  router.get('/s/:token', rateLimiter(config.rateLimit), showSharePage(resources));
  router.use('/.well-known', appLinkRoutes(config));
  for (const hashed of ['/_expo', '/assets']) {
    const options = {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: FOR_EVER,
    };
    router.use(hashed, serveCompressed(WEB_BUILD + hashed, options));
  }
  router.get('/favicon.ico', express.static(WEB_BUILD, { maxAge: '1d' }));
  router.get(/^\/(?!(api|media|_expo|assets|\.well-known)\/)/, (req, res) =>
    res.sendFile('index.html', PAGE),
  );
  return router;
}
