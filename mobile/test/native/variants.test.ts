import { afterAll, beforeAll, expect, it } from 'vitest'
import { createTemporaryProject } from './temporary-project'

let project

beforeAll(async () => {
  project = await createTemporaryProject()
})

afterAll(() => project.removeProject())

it('gives the development variant its own identity and allows cleartext traffic', async () => {
  await project.runPrebuild({ APP_VARIANT: 'development' })

  const infoPlist = await project.readPlist('ios/SmidgeDev/Info.plist')
  expect(infoPlist.CFBundleDisplayName).toBe('Smidge Dev')
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true })
  expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toEqual([
    'smidge-dev',
    'app.smidge.camera.dev',
    'exp+smidge',
  ])
  expect(await project.readText('ios/SmidgeDev.xcodeproj/project.pbxproj')).toContain(
    'app.smidge.camera.dev.capture'
  )

  const { manifest } = await project.readXml('android/app/src/main/AndroidManifest.xml')
  const [application] = manifest.application
  expect(application.$['android:usesCleartextTraffic']).toBe('true')
  expect(application.activity[1].$['android:taskAffinity']).toBe('app.smidge.camera.dev.secure')
  expect(await project.readText('android/app/build.gradle')).toContain(
    "applicationId 'app.smidge.camera.dev'"
  )
})

it.each([
  ['ios', undefined],
  ['android', 'http://192.168.1.20:8787'],
])(
  'fails a production prebuild for %s when EXPO_PUBLIC_API_URL is %s',
  async (platform, apiUrl) => {
    await expect(project.runPrebuild({ EXPO_PUBLIC_API_URL: apiUrl }, platform)).rejects.toThrow(
      `EXPO_PUBLIC_API_URL must be an https URL in a production build, received "${apiUrl ?? ''}"`
    )
  }
)

it('resolves the config that a bundle export reads without EXPO_PUBLIC_API_URL', async () => {
  const { stdout } = await project.runScript('expo/bin/cli', ['config', '--type=public', '--json'])
  expect(JSON.parse(stdout)).toMatchObject({
    name: 'Smidge',
    extra: { router: { sitemap: false } },
  })
})

it('rejects an unknown APP_VARIANT', async () => {
  await expect(project.runPrebuild({ APP_VARIANT: 'dev' })).rejects.toThrow(
    'APP_VARIANT must be "production" or "development", received "dev"'
  )
})
