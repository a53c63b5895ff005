const path = require('node:path');
require('dotenv').config({ quiet: true, path: path.join(__dirname, '../.env') });

module.exports = {
  name: 'Local Experiences',
  slug: 'local-experiences',
  scheme: 'localexperiences',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    [
      'expo-location',
      { locationWhenInUsePermission: 'Your location is used to show what is near you.' },
    ],
  ],
  extra: { apiUrl: process.env.API_URL || '' },
};
