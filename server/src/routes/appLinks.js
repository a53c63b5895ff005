import express from 'express';

/** The files by which Android and iOS let the installed app open our links. Each needs its app's ids. */
export function appLinkRoutes({ android, ios }) {
  const router = express.Router();
  if (android.packageName && android.fingerprints.length > 0) {
    const target = {
      namespace: 'android_app',
      package_name: android.packageName,
      sha256_cert_fingerprints: android.fingerprints,
    };
    router.get('/assetlinks.json', (req, res) =>
      res.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]),
    );
  }
  if (ios.bundleId && ios.teamId) {
    const details = [{ appIDs: [`${ios.teamId}.${ios.bundleId}`], components: [{ '/': '/s/*' }] }];
    router.get('/apple-app-site-association', (req, res) => res.json({ applinks: { details } }));
  }
  return router;
}
