import type { ExpoConfig } from 'expo/config'

// Camera is the first screen, and it is dark in both color schemes.
const LAUNCH_COLOR = '#14110E'

const VARIANTS = {
  production: {
    name: 'Smidge',
    applicationId: 'app.smidge.camera',
    scheme: 'smidge',
    iconColor: LAUNCH_COLOR,
  },
  development: {
    name: 'Smidge Dev',
    applicationId: 'app.smidge.camera.dev',
    scheme: 'smidge-dev',
    iconColor: '#96470F',
  },
}

const variantName = process.env.APP_VARIANT ?? 'production'
if (variantName !== 'production' && variantName !== 'development') {
  throw new Error(`APP_VARIANT must be "production" or "development", received "${variantName}"`)
}
const { name, applicationId, scheme, iconColor } = VARIANTS[variantName]
const isDevelopment = variantName === 'development'

// Each library's plugin keeps the text that it finds here.
const PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    'Smidge uses the camera to take your photos and coach your shot. While it coaches, small preview frames go to our server and are not kept.',
  NSMicrophoneUsageDescription:
    'Smidge uses the microphone to hear commands like “take photo” and to add sound to your Live Photos.',
  NSSpeechRecognitionUsageDescription:
    'Smidge turns what you say into camera commands. This happens on your phone, and your voice is never uploaded.',
  NSPhotoLibraryUsageDescription:
    'Smidge saves your photos to your library, and removes those copies when you ask it to.',
  NSPhotoLibraryAddUsageDescription: 'Smidge saves the photos you take to your library.',
}

// What the server stores. Photos are support attachments; coaching frames are not kept.
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'UserID',
  'DeviceID',
  'PurchaseHistory',
  'ProductInteraction',
  'CustomerSupport',
  'PhotosorVideos',
]

// Apple's codes for: the app's own defaults and files, elapsed time, and free space for a write.
const REASON_BY_API_CATEGORY = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
}

export default {
  name,
  scheme,
  slug: 'smidge',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: LAUNCH_COLOR,
  icon: `./assets/brand/icon-${variantName}.png`,
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: '1',
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...PERMISSION_TEXTS,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: isDevelopment },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(REASON_BY_API_CATEGORY).map(
        ([category, reason]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: [reason],
        })
      ),
    },
  },
  android: {
    package: applicationId,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/adaptive-icon.png',
      backgroundColor: iconColor,
    },
    // Without it, expo-sensors samples at 5 Hz on Android 12 and later.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    // Declared by the project template or by a library, for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    // The app follows the color scheme at its root. With `adaptiveColors` every route also reads it,
    // and Chromium drops a change event that such a read precedes.
    ['expo-router', { sitemap: false, adaptiveColors: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-build-properties',
      {
        android: {
          // API level 27 introduced `showWhenLocked`.
          minSdkVersion: 27,
          usesCleartextTraffic: isDevelopment,
          // expo-gl's C++ code finds `GLContext.flush` by name, and the package has no keep rule.
          extraProguardRules: '-keep class expo.modules.gl.** { *; }',
        },
        // Built with Xcode 27, an app without the scene life cycle aborts at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/brand/splash.png', imageWidth: 160, backgroundColor: LAUNCH_COLOR },
    ],
    ['expo-camera', { barcodeScannerEnabled: false }],
    [
      'expo-media-library',
      { granularPermissions: ['photo'], preventAutomaticLimitedAccessAlert: true },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    // Only the pedometer needs that permission; gravity and rotation rate need none.
    ['expo-sensors', { motionPermission: false }],
    'expo-speech-recognition',
    'expo-iap',
    'react-native-quick-crypto',
    '@bacons/apple-targets',
    './plugins/with-locked-camera-target',
    './plugins/with-secure-camera-activity',
    ...(isDevelopment ? [] : ['./plugins/with-api-url-check']),
  ],
} satisfies ExpoConfig
