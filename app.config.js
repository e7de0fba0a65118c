const { version } = require('./package.json');
const { CFBundleDisplayName: name, ...usageStrings } = require('./plugins/system-words/en.json').ios;

const BUNDLE_ID = process.env.APP_BUNDLE_ID || 'com.example.runninglogwatch';
const BUILD_NUMBER = process.env.APP_BUILD_NUMBER || '1';
const MAPS_KEY = process.env.GOOGLE_MAPS_API_KEY;

const PAPER = '#F6F0E4';
const LANGUAGES = ['en', 'es', 'nl', 'de', 'fr'];

// Pedalling cadence comes with exercise, and running cadence with steps.
const HEALTH_READS = [
  'EXERCISE',
  'EXERCISE_ROUTES',
  'DISTANCE',
  'HEART_RATE',
  'SPEED',
  'POWER',
  'STEPS',
  'HEALTH_DATA_HISTORY',
  'HEALTH_DATA_IN_BACKGROUND',
];
/** The template and the libraries add these, and the app needs none of them. */
const UNWANTED = [
  'ACCESS_FINE_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

module.exports = {
  name,
  slug: 'running-log-watch',
  version,
  orientation: 'portrait',
  primaryColor: '#BF7208',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((code) => [code, `./plugins/system-words/${code}.json`])),
  updates: { enabled: false },
  extra: { hasMapsKey: Boolean(MAPS_KEY) },

  ios: {
    bundleIdentifier: BUNDLE_ID,
    buildNumber: BUILD_NUMBER,
    appleTeamId: process.env.APPLE_TEAM_ID,
    userInterfaceStyle: 'light',
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.healthkit': true, 'com.apple.developer.weatherkit': true },
    // Apple's upload check wants the strings for motion and for updating health data, though the phone asks for neither.
    infoPlist: { ...usageStrings },
  },

  android: {
    package: BUNDLE_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PAPER },
    allowBackup: false,
    permissions: HEALTH_READS.map((data) => `android.permission.health.READ_${data}`),
    blockedPermissions: UNWANTED.map((each) => `android.permission.${each}`),
  },

  web: { favicon: './assets/favicon.png', output: 'single' },

  plugins: [
    './plugins/withAndroidStorage',
    './plugins/withPrivacyLink',
    '@bacons/apple-targets',
    'expo-background-task',
    // Built with Xcode 27, an app without the scene life cycle crashes at launch.
    ['expo-build-properties', { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    ['expo-splash-screen', { backgroundColor: PAPER, image: './assets/adaptive-icon.png', imageWidth: 200 }],
    'react-native-health-connect',
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY }],
  ],
};
