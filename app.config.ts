import type { ExpoConfig } from 'expo/config'

import tokens from './constants/tokens.json'

const backgroundColor = tokens.colors.primary

const config: ExpoConfig = {
  name: 'Pugad',
  slug: 'pugad',
  scheme: 'pugad',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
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
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED'
    ]
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Pugad uses the camera to photograph your listing, your ID and you.',
        photosPermission:
          'Pugad opens your photos so you can choose listing, ID and profile pictures.',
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
        photosPermission:
          'Pugad opens your photos so you can choose listing, ID and profile pictures.',
        savePhotosPermission:
          'Pugad saves your payment QR code so your bank or wallet can open it.',
        granularPermissions: []
      }
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_GOOGLE_MAPS_API_KEY }],
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } }
    ],
    '@react-native-community/datetimepicker',
    'expo-localization'
  ]
}

export default config
