import cors from 'cors';
import express from 'express';
import { returnBuffer } from '../catalogue/replyBuffers.js';
import { parseOrRefuse } from '../errors.js';
import { requireCaller } from '../middleware/caller.js';
import { logCall } from '../middleware/logCall.js';
import { rateLimiter } from '../middleware/rateLimit.js';
import { readPhoto } from '../middleware/readPhoto.js';
import { apiHeaders } from '../middleware/securityHeaders.js';
import { API_ROOT, CALLS, paramsSchema } from './calls.js';

const BODY_LIMIT = '256kb';

function reply(res, result) {
  if (result === undefined) return res.writeHead(204).end();
  const json =
    typeof result === 'string' || Buffer.isBuffer(result) ? result : JSON.stringify(result);
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.setHeader('Content-Length', Buffer.byteLength(json));
  if (Buffer.isBuffer(json)) res.on('finish', () => returnBuffer(json));
  res.end(json);
}

function answer({ method, path, schema, handle, changesCatalogue }, resources) {
  const hasParams = path.includes(':');
  return async (req, res) => {
    const params = hasParams && parseOrRefuse(paramsSchema, req.params);
    const input = schema && parseOrRefuse(schema, method === 'get' ? req.query : (req.body ?? {}));
    const result = await handle({ caller: req.caller, params, input, req }, resources);
    if (changesCatalogue) await resources.catchUp();
    reply(res, result);
  };
}

export function mountApi(app, resources) {
  const { config, db, log } = resources;
  const fromAnywhere = cors();
  const fromOurOrigins = cors({ origin: config.corsOrigins });
  const limitRate = rateLimiter(config.rateLimit);

  const crossOriginFor = ({ access }) => (access === 'discovery' ? fromAnywhere : fromOurOrigins);
  for (const call of CALLS) {
    const { method, path, access, schema, bodyLimit = BODY_LIMIT } = call;
    // A body is read only once its sender is known to be allowed.
    const steps = [
      apiHeaders,
      crossOriginFor(call),
      access !== 'discovery' && logCall(log, path),
      path !== '/health' && limitRate,
      ['member', 'curator'].includes(access) && requireCaller(db, access),
      schema && method !== 'get' && express.json({ limit: bodyLimit }),
      call.takesPhoto && readPhoto,
      answer(call, resources),
    ];
    app[method](API_ROOT + path, steps.filter(Boolean));
  }
  for (const call of CALLS) app.options(API_ROOT + call.path, crossOriginFor(call));
}
