import { XcodeProject } from '@bacons/xcode'
import { existsSync } from 'node:fs'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'
import { COLORS_BY_SCHEME } from '@/components/ui/tokens'
import { MODULE_NAMES, readModuleConfig } from './source-parser'
import { createTemporaryProject } from './temporary-project'

let project

beforeAll(async () => {
  project = await createTemporaryProject()
  await project.runPrebuild({ EXPO_PUBLIC_API_URL: 'https://api.smidge.example' })
})

afterAll(() => project.removeProject())

it.each(['apple', 'android'])('autolinks each local module on %s', async (platform) => {
  const { modules } = await project.runAutolinking('resolve', platform)
  const classNames = modules
    .flatMap((module) => module.projects ?? module)
    .flatMap((module) => module.modules ?? [])
    .map((module) => module.class ?? module.classifier)
  const expectedNames = MODULE_NAMES.flatMap(
    (name) => readModuleConfig(name)[platform]?.modules ?? []
  )
  expect(expectedNames).toContainEqual(expect.stringMatching(/LockScreenModule$/))
  expect(classNames).toEqual(expect.arrayContaining(expectedNames))
})

describe('iOS', () => {
  let infoPlist, targets
  const findTarget = (name) => targets.find((target) => target.name === name)

  beforeAll(async () => {
    infoPlist = await project.readPlist('ios/Smidge/Info.plist')
    const { rootObject } = XcodeProject.open(
      project.resolvePath('ios/Smidge.xcodeproj/project.pbxproj')
    )
    targets = rootObject.props.targets.map((target) => target.props)
  })

  it('compiles the capture intent into the app and both extensions', () => {
    const entries = targets.map(({ name, fileSystemSynchronizedGroups }) => [
      name,
      fileSystemSynchronizedGroups.map((group) => group.props.path).sort(),
    ])
    expect(Object.fromEntries(entries)).toEqual({
      Smidge: ['_shared'],
      CameraControl: ['_shared', 'camera-control'],
      LockedCamera: ['_shared', 'locked-camera'],
    })
  })

  it.each([
    {
      name: 'CameraControl',
      productType: 'com.apple.product-type.app-extension',
      bundleIdentifier: 'app.smidge.camera.control',
      embedPhaseName: 'Embed Foundation Extensions',
      expectedPlist: {
        NSExtension: { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' },
      },
    },
    {
      name: 'LockedCamera',
      productType: 'com.apple.product-type.extensionkit-extension',
      bundleIdentifier: 'app.smidge.camera.capture',
      embedPhaseName: 'Embed ExtensionKit Extensions',
      expectedPlist: {
        EXAppExtensionAttributes: { EXExtensionPointIdentifier: 'com.apple.securecapture' },
      },
    },
  ])('embeds $name as an iOS 18 extension', async (extension) => {
    const target = findTarget(extension.name)
    const embedPhase = findTarget('Smidge').buildPhases.find(
      ({ props }) => props.name === extension.embedPhaseName
    )
    const embeddedPaths = embedPhase.props.files.map((file) => file.props.fileRef.props.path)
    expect(target.productType).toBe(extension.productType)
    expect(embeddedPaths).toEqual([`${extension.name}.appex`])

    for (const settings of listBuildSettings(target)) {
      expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe(extension.bundleIdentifier)
      expect(Number(settings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(18)
      expect(settings.MARKETING_VERSION).toBe(infoPlist.CFBundleShortVersionString)
      expect(String(settings.CURRENT_PROJECT_VERSION)).toBe(infoPlist.CFBundleVersion)
      expect(await project.readPlist(`ios/${settings.INFOPLIST_FILE}`)).toMatchObject(
        extension.expectedPlist
      )
    }
  })

  it('gives the locked camera the camera permission text of the app', () => {
    for (const settings of listBuildSettings(findTarget('LockedCamera'))) {
      expect(settings.INFOPLIST_KEY_NSCameraUsageDescription).toBe(
        infoPlist.NSCameraUsageDescription
      )
    }
  })

  it('has a permission text for each used permission and for no other', () => {
    const { NSLocalNetworkUsageDescription, ...releasePlist } = infoPlist
    const entries = Object.entries(releasePlist).filter(([key]) => key.endsWith('UsageDescription'))
    const customText = expect.stringMatching(/^Smidge /)
    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: customText,
      NSMicrophoneUsageDescription: customText,
      NSPhotoLibraryAddUsageDescription: customText,
      NSPhotoLibraryUsageDescription: customText,
      NSSpeechRecognitionUsageDescription: customText,
    })
    // The development client removes its own text from a Release build.
    expect(NSLocalNetworkUsageDescription).toMatch(/^Expo Dev Launcher/)
    expect(findTarget('Smidge').buildPhases.map(({ props }) => props.name)).toContain(
      '[Expo Dev Launcher] Strip Local Network Keys for Release'
    )
  })

  it('allows no cleartext traffic and no development URL scheme', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: false })
    expect(infoPlist.CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: ['smidge', 'app.smidge.camera'] },
    ])
  })

  it('adopts the scene life cycle', async () => {
    expect(infoPlist.UIApplicationSceneManifest).toHaveProperty('UISceneConfigurations')
    expect(await project.readText('ios/Smidge/AppDelegate.swift')).toContain(
      'ExpoReactNativeFactoryProvider'
    )
  })

  it('has a privacy manifest without tracking', async () => {
    const manifest = await project.readPlist('ios/Smidge/PrivacyInfo.xcprivacy')
    expect(manifest.NSPrivacyTracking).toBe(false)
    expect(manifest.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeEmailAddress',
      })
    )
    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: ['E174.1'],
    })
  })
})

describe('Android', () => {
  const SOURCE_DIRECTORY = 'android/app/src/main'
  let manifest, application

  beforeAll(async () => {
    manifest = (await project.readXml(`${SOURCE_DIRECTORY}/AndroidManifest.xml`)).manifest
    application = manifest.application[0]
  })

  it('shows only the secure activity over the keyguard, in its own task', async () => {
    const [mainActivity, secureActivity] = application.activity
    expect(mainActivity.$).not.toHaveProperty('android:showWhenLocked')
    expect(listActions(mainActivity)).toContain('android.media.action.STILL_IMAGE_CAMERA')
    expect(listActions(secureActivity)).toEqual(['android.media.action.STILL_IMAGE_CAMERA_SECURE'])
    expect(secureActivity.$).toMatchObject({
      'android:exported': 'true',
      'android:showWhenLocked': 'true',
      'android:excludeFromRecents': 'true',
      'android:taskAffinity': 'app.smidge.camera.secure',
      'android:screenOrientation': 'portrait',
      'android:configChanges': mainActivity.$['android:configChanges'],
    })
    expect(await project.readText('android/gradle.properties')).toContain('minSdkVersion=27')
  })

  it('declares a tile that only the system can bind', () => {
    const [tileService] = application.service
    const iconPath = `${SOURCE_DIRECTORY}/res/${tileService.$['android:icon'].slice(1)}.xml`
    expect(listActions(tileService)).toEqual(['android.service.quicksettings.action.QS_TILE'])
    expect(tileService.$['android:permission']).toBe('android.permission.BIND_QUICK_SETTINGS_TILE')
    expect(existsSync(project.resolvePath(iconPath))).toBe(true)
  })

  it('has a class for each component, and the shared host delegate in each activity', async () => {
    for (const component of [...application.activity, ...application.service]) {
      const segments = getName(component).replace(/^\./, 'app.smidge.camera.').split('.')
      const source = await project.readText(`${SOURCE_DIRECTORY}/java/${segments.join('/')}.kt`)
      expect(source).toContain(`package ${segments.slice(0, -1).join('.')}\n`)
      expect(source).toContain(`class ${segments.at(-1)} `)
      expect(source.includes('SharedHostDelegate(')).toBe(application.activity.includes(component))
    }
  })

  it('requests only the used permissions once the manifests of all libraries are merged', async () => {
    const { modules } = await project.runAutolinking('resolve', 'android')
    const { dependencies } = await project.runAutolinking('react-native-config', 'android')
    const manifestPaths = [
      ...modules.flatMap((module) => module.projects ?? []),
      ...Object.values(dependencies).map(({ platforms }) => platforms.android),
    ].map(({ sourceDir }) => `${sourceDir}/src/main/AndroidManifest.xml`)
    const libraries = await Promise.all(manifestPaths.filter(existsSync).map(project.readXml))
    const entries = [{ manifest }, ...libraries].flatMap(
      (file) => file.manifest['uses-permission'] ?? []
    )
    const blockedNames = entries.filter(({ $ }) => $['tools:node'] === 'remove').map(getName)
    const names = new Set(entries.map(getName).filter((name) => !blockedNames.includes(name)))

    expect([...names].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.android.vending.BILLING',
    ])
  })

  it('keeps the names of the expo-gl classes that native code calls', async () => {
    expect(await project.readText('android/app/proguard-rules.pro')).toContain(
      '-keep class expo.modules.gl.** { *; }'
    )
  })

  it('allows no cleartext traffic', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false')
  })

  it('draws the icon, the splash screen and the window on the dark background', async () => {
    const { resources } = await project.readXml(`${SOURCE_DIRECTORY}/res/values/colors.xml`)
    const { background } = COLORS_BY_SCHEME.dark
    expect(
      Object.fromEntries(resources.color.map((color) => [color.$.name, color._]))
    ).toMatchObject({
      iconBackground: background,
      splashscreen_background: background,
      activityBackground: background,
    })
  })
})

function listBuildSettings(target) {
  const { buildConfigurations } = target.buildConfigurationList.props
  expect(buildConfigurations.map(({ props }) => props.name)).toEqual(['Debug', 'Release'])
  return buildConfigurations.map(({ props }) => props.buildSettings)
}

function listActions(component) {
  return component['intent-filter'].flatMap((filter) => filter.action.map(getName))
}

function getName(element) {
  return element.$['android:name']
}
