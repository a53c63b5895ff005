import { execFileSync } from 'node:child_process';
import path from 'node:path';

const UNSET = { GOOGLE_MAPS_API_KEY: '', SENTRY_DSN: '', PUBLIC_URL: '' };

/** The config, with what its plugins write into the native projects. */
function configWith(settings) {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.dirname(require.resolve('../package.json')),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...UNSET, ...settings },
    },
  );
  const { extra, _internal: internal } = JSON.parse(json);
  const { android, ios } = internal.modResults;
  return {
    extra,
    manifest: android.manifest.manifest,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
  };
}

test('without keys, the app has no Google map, and asks only for what it uses', () => {
  const { extra, manifest, infoPlist } = configWith({});
  expect(extra).toMatchObject({ hasMapsKey: false, sentryDsn: '' });
  expect(JSON.stringify([manifest, infoPlist])).not.toMatch(/API_KEY|GMSApiKey/);
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').pop());
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSLocationWhenInUseUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('with keys, both platforms get the map key and the links', () => {
  const { extra, manifest, infoPlist, entitlements } = configWith({
    GOOGLE_MAPS_API_KEY: 'map-key',
    SENTRY_DSN: 'https://key@sentry.example/1',
    PUBLIC_URL: 'https://things.example',
  });
  expect([extra.hasMapsKey, infoPlist.GMSApiKey]).toEqual([true, 'map-key']);
  expect(JSON.stringify(manifest)).toMatch(/geo\.API_KEY","android:value":"map-key"/);
  expect(JSON.stringify(manifest)).toContain('"android:host":"things.example"');
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:things.example',
  ]);
});
