/** Logs the route's pattern and never its URL, which can hold a token or search text. */
export const logCall = (log, route) => (req, res, next) => {
  const start = performance.now();
  res.once('finish', () =>
    log.info(
      {
        method: req.method,
        route,
        status: res.statusCode,
        ms: Math.round(performance.now() - start),
      },
      'call',
    ),
  );
  next();
};
