import compression from 'compression';
import express from 'express';
import { notFound } from './errors.js';
import { replyWithError } from './middleware/replyWithError.js';
import { mountApi } from './routes/api.js';
import { webRoutes } from './routes/web.js';

/** Given `{config, log, db, mediaStore, catalogue, catchUp}`, and optionally a clock `now`. */
export function createApp({ now = Date.now, ...others }) {
  const resources = { ...others, now };
  const app = express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', resources.config.trustProxy);
  app.use(compression());
  mountApi(app, resources);
  app.use(webRoutes(resources));
  app.use((req, res, next) => next(notFound('There is nothing at this address')));
  app.use(replyWithError(resources.log));
  return app;
}
