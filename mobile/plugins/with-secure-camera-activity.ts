import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withMainActivity,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins'
import { cp } from 'node:fs/promises'
import path from 'node:path'

const PACKAGE_NAME = 'app.smidge.securecamera'

/** Adds targets/android to the app: the activity over the keyguard and the quick-settings tile. */
const withSecureCameraActivity: ConfigPlugin = (config) => {
  config = withDangerousMod(config, ['android', copySources])
  config = withMainActivity(config, replaceDelegate)
  return withAndroidManifest(config, declareComponents)
}

export default withSecureCameraActivity

const copySources: Mod<unknown> = async (config) => {
  const { projectRoot, platformProjectRoot } = config.modRequest
  const outputDirectory = path.join(platformProjectRoot, 'app/src/main')
  await cp(path.join(projectRoot, 'targets/android'), outputDirectory, { recursive: true })
  return config
}

const replaceDelegate: Mod<AndroidConfig.Paths.ApplicationProjectFile> = (config) => {
  config.modResults.contents = config.modResults.contents.replace(
    'object : DefaultReactActivityDelegate(',
    `object : ${PACKAGE_NAME}.SharedHostDelegate(`
  )
  return config
}

const declareComponents: Mod<AndroidConfig.Manifest.AndroidManifest> = (config) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults)
  const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults)

  const secureActivity = {
    $: {
      ...mainActivity.$,
      'android:name': `${PACKAGE_NAME}.SecureCameraActivity`,
      'android:theme': '@style/AppTheme',
      'android:showWhenLocked': 'true',
      // In its own task, Back and the task snapshot cannot reveal the main activity.
      'android:taskAffinity': `${config.android?.package}.secure`,
      'android:excludeFromRecents': 'true',
      // In split screen both activities could be resumed, which the React host does not allow.
      'android:resizeableActivity': 'false',
    },
    'intent-filter': [createIntentFilter('android.media.action.STILL_IMAGE_CAMERA_SECURE')],
  }
  const tileService = {
    $: {
      'android:name': `${PACKAGE_NAME}.CameraTileService`,
      'android:exported': 'true' as const,
      'android:icon': '@drawable/ic_camera_tile',
      'android:label': '@string/app_name',
      'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
    },
    'intent-filter': [createIntentFilter('android.service.quicksettings.action.QS_TILE')],
  }

  mainActivity['intent-filter']?.push(createIntentFilter('android.media.action.STILL_IMAGE_CAMERA'))
  application.activity?.push(secureActivity)
  application.service = [...(application.service ?? []), tileService]
  return config
}

function createIntentFilter(action: string): AndroidConfig.Manifest.ManifestIntentFilter {
  return {
    action: [{ $: { 'android:name': action } }],
    category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
  }
}
