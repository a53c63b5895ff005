import {
  browseQuerySchema,
  detailQuerySchema,
  feedQuerySchema,
  searchQuerySchema,
} from '@local-experiences/domain/schemas';
import express from 'express';
import { notFound, parseOrRefuse } from '../errors.js';

export function discoveryRoutes({ catalogue, now }) {
  const router = express.Router();

  /** Each call is a GET, or a POST of the same fields when hides would make the URL long. */
  function answer(path, schema, toJson) {
    const handle = (req, res) => {
      const json = toJson(parseOrRefuse(schema, req.body ?? req.query), req.params);
      res.setHeader('Content-Type', 'application/json; charset=utf-8');
      res.end(json);
    };
    router
      .route(path)
      .get(handle)
      .post(express.json({ limit: '256kb' }), handle);
  }

  answer('/feed', feedQuerySchema, (query) => catalogue.feed(query, now()));
  answer('/experiences', searchQuerySchema, (query) => catalogue.search(query, now()));
  answer('/browse', browseQuerySchema, (query) => catalogue.browse(query, now()));
  answer('/experiences/:id', detailQuerySchema, (hides, { id }) => {
    const json = catalogue.detail(id.toLowerCase(), hides, now());
    if (!json) throw notFound('This experience is no longer available');
    return json;
  });
  return router;
}
