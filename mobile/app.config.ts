import type { ExpoConfig } from 'expo/config'

const isDevelopmentVariant = process.env.APP_VARIANT === 'development'
const applicationId = isDevelopmentVariant ? 'app.smidge.camera.dev' : 'app.smidge.camera'

export default {
  name: isDevelopmentVariant ? 'Smidge Dev' : 'Smidge',
  slug: 'smidge',
  scheme: isDevelopmentVariant ? 'smidge-dev' : 'smidge',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: applicationId },
  android: {
    package: applicationId,
    // Without it, expo-sensors samples at 5 Hz on Android 12 and later.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: ['android.permission.ACTIVITY_RECOGNITION'],
  },
} satisfies ExpoConfig
