import type { ExpoConfig } from 'expo/config'

import tokens from './constants/tokens.json'

const backgroundColor = tokens.colors.primary

const PHOTOS_PERMISSION =
  'Pugad opens your photos so you can choose listing, ID and profile pictures.'

const FILIPINO_PERMISSIONS = {
  NSCameraUsageDescription:
    'Ginagamit ng Pugad ang camera para kunan ang listing mo, ang ID mo at ang selfie mo.',
  NSLocationWhenInUseUsageDescription:
    'Ginagamit ng Pugad ang lokasyon mo para ipakita ang mga paupahang malapit sa iyo.',
  NSPhotoLibraryUsageDescription:
    'Binubuksan ng Pugad ang photos mo para makapili ka ng pang-listing, ID at profile.',
  NSPhotoLibraryAddUsageDescription:
    'Sine-save ng Pugad ang QR code ng bayad para mabuksan ito ng bank o wallet mo.'
}

// Google's SDK crashes the app when the manifest has no key, and draws a blank map for a wrong one.
const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY || 'not-configured'

const config: ExpoConfig = {
  name: 'Pugad',
  slug: 'pugad',
  scheme: 'pugad',
  version: '1.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: tokens.colors.primary,
  icon: './assets/icon.png',
  locales: { fil: { ios: FILIPINO_PERMISSIONS } },
  ios: {
    bundleIdentifier: 'ph.pugad.app',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleLocalizations: ['en', 'fil'] }
  },
  android: {
    package: 'ph.pugad.app',
    // AsyncStorage holds the session token unencrypted.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor },
    permissions: ['POST_NOTIFICATIONS'],
    // Libraries declare these for features that Pugad does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW'
    ]
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Pugad uses the camera to photograph your listing, your ID and you.',
        photosPermission: PHOTOS_PERMISSION,
        microphonePermission: false
      }
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Pugad uses your location to show rentals near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false
      }
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_PERMISSION,
        savePhotosPermission:
          'Pugad saves your payment QR code so your bank or wallet can open it.',
        granularPermissions: []
      }
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } }
    ],
    '@react-native-community/datetimepicker',
    'expo-localization',
    './plugins/withAndroidBranding'
  ]
}

export default config
