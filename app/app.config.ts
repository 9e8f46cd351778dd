import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'org.example.spottinglogbook';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
const NIGHT_NAVY = '#0d1527';

// Google Play takes a whole number up to 2,100,000,000.
if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER)) {
  throw new Error('BUILD_NUMBER must be a whole number of at most 9 digits.');
}

// Google returns to an iPhone app by its client id, reversed. Its plugin fails without one.
const googleScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
const googleSignInPlugins: ExpoConfig['plugins'] = googleScheme
  ? [['@react-native-google-signin/google-signin', { iosUrlScheme: googleScheme }]]
  : [];

const config: ExpoConfig = {
  name: 'Spotting Logbook',
  slug: 'aircraft-spotting-logbook',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: NIGHT_NAVY,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The exception lets a development build reach the computer that serves it.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocationDefaultAccuracyReduced: true,
      // An iPhone's backup would otherwise hold the photos without their entries.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // Android's backup stops at 25 MB, which a few photos fill.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NIGHT_NAVY,
    },
    // Libraries and the native template ask for these; the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', themeColor: NIGHT_NAVY, favicon: './assets/favicon.png' },
  extra: {
    hasGoogleMapsKey: {
      android: Boolean(androidGoogleMapsApiKey),
      ios: Boolean(iosGoogleMapsApiKey),
    },
  },
  plugins: [
    './plugins/withLargeStorage',
    // An app built with the iOS 27 SDK dies at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-background-task',
    '@react-native-community/datetimepicker',
    ...googleSignInPlugins,
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: NIGHT_NAVY },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos to add to your logbook entries.',
        cameraPermission: 'Take a photo of an aircraft for its logbook entry.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location is used only to centre the map.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never asked for, but App Store Connect refuses an app that links Core Motion without it.
        motionUsagePermission: 'The map’s location library includes motion data. It is never read.',
      },
    ],
  ],
};

export default config;
