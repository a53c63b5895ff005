const path = require('node:path');
const settings = { ...process.env };
require('dotenv').config({
  quiet: true,
  path: path.join(__dirname, '../.env'),
  processEnv: settings,
});
const { fixed, dark } = require('./src/theme/colours.json');

const { API_URL, PUBLIC_URL, GOOGLE_MAPS_API_KEY, SENTRY_DSN, ANDROID_PACKAGE, IOS_BUNDLE_ID } =
  settings;
const DEVELOPMENT_ID = 'com.example.localexperiences';

// Phones open a web link in an app only over HTTPS.
const linkHost = PUBLIC_URL?.startsWith('https:') ? new URL(PUBLIC_URL).host : null;
const permissions = (names) => names.split(' ').map((name) => `android.permission.${name}`);

module.exports = {
  name: 'Local Experiences',
  slug: 'local-experiences',
  version: require('../package.json').version,
  scheme: 'localexperiences',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: './assets/icon.png',
    themeColor: fixed.brand,
  },
  ios: {
    bundleIdentifier: IOS_BUNDLE_ID || DEVELOPMENT_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
  },
  android: {
    package: ANDROID_PACKAGE || DEVELOPMENT_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: fixed.brand },
    blockedPermissions: permissions(
      'READ_EXTERNAL_STORAGE WRITE_EXTERNAL_STORAGE SYSTEM_ALERT_WINDOW',
    ),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/s/' }],
          },
        ]
      : [],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location is used to show what is near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Curators choose photos for the places that they add.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 200,
        backgroundColor: fixed.brand,
        dark: { backgroundColor: dark.header },
      },
    ],
    GOOGLE_MAPS_API_KEY && [
      'react-native-maps',
      { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_API_KEY },
    ],
    SENTRY_DSN && '@sentry/react-native/expo',
  ].filter(Boolean),
  extra: {
    apiUrl: (API_URL ?? '').replace(/\/$/, ''),
    publicUrl: PUBLIC_URL ?? '',
    sentryDsn: SENTRY_DSN ?? '',
    hasMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
  },
};
