import { fileURLToPath } from 'node:url';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { notFound } from './errors.js';
import replyWithError from './middleware/replyWithError.js';
import { discoveryRoutes } from './routes/discovery.js';

const WEB_BUILD = fileURLToPath(new URL('../../client/dist', import.meta.url));
const FOR_EVER = { immutable: true, maxAge: '1y' };

export function createApp({ catalogue, mediaStore, now = Date.now }) {
  const app = express().disable('x-powered-by').disable('etag');
  app.use(compression());
  app.use('/api/v1', cors(), discoveryRoutes({ catalogue, now }));
  app.get('/api/v1/health', (req, res) => res.json({ status: 'ok' }));

  if (mediaStore.folder) app.use('/media', express.static(mediaStore.folder, FOR_EVER));
  for (const hashed of ['/_expo', '/assets'])
    app.use(hashed, express.static(WEB_BUILD + hashed, FOR_EVER));
  app.get(/^\/(?!api\/|media\/|_expo\/|assets\/)/, (req, res) =>
    res.sendFile('index.html', { root: WEB_BUILD }),
  );

  app.use((req, res, next) => next(notFound('There is nothing at this address')));
  app.use(replyWithError);
  return app;
}
