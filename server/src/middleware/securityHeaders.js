import helmet from 'helmet';

/** JSON is never a page, so this is all it needs, and each further header would cost every reply bytes. */
export function apiHeaders(req, res, next) {
  res.setHeader('X-Content-Type-Options', 'nosniff');
  res.setHeader('Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'");
  next();
}

/** Pages may reach only this server, the API's address and Sentry. */
export function pageHeaders({ apiOrigin, sentryOrigin, publicUrl }) {
  const ours = ["'self'", 'blob:', 'data:', apiOrigin].filter(Boolean);
  return helmet({
    contentSecurityPolicy: {
      directives: {
        connectSrc: [...ours, sentryOrigin].filter(Boolean),
        imgSrc: ours,
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A server on a home network has no certificate.
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: Boolean(publicUrl?.startsWith('https:')) && {
      includeSubDomains: false,
    },
    // Link previews, and a web build on another origin, show our photos.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
}
