import { describe, expect, it } from 'vitest'
import { COLORS_BY_SCHEME } from '@/components/ui/tokens'
import { parseCaptureFileName } from '@/lib/lock-screen/capture-import'
import {
  findSyntaxErrors,
  listFiles,
  MODULE_NAMES,
  readDeclaration,
  readModuleConfig,
  readNativeDefinition,
  readSource,
} from './source-parser'

describe('syntax', () => {
  const filePaths = ['modules', 'targets'].flatMap((name) => listFiles(name, /\.(swift|kt)$/))

  it.each(filePaths)('%s parses', (filePath) => {
    expect(findSyntaxErrors(filePath)).toEqual([])
  })

  it.each([
    ['a.swift', 'func run() { print(1 }'],
    ['a.swift', 'func run() { let = 1 }'],
    ['a.kt', 'fun run() { print(1 }'],
    ['a.kt', 'fun run() { print(1) } }'],
  ])('reports an error in %s: %s', (filePath, source) => {
    expect(findSyntaxErrors(filePath, source)).not.toEqual([])
  })
})

describe.each(MODULE_NAMES)('module %s', (moduleName) => {
  const { platforms } = readModuleConfig(moduleName)

  it.each(platforms)('exports the declared name, functions and parameters on %s', (platform) => {
    const { name, signatures } = readDeclaration(moduleName, platform)
    expect(signatures).not.toEqual([])
    expect(readNativeDefinition(moduleName, platform)).toMatchObject({ name, signatures })
  })

  it('emits the declared events', () => {
    const eventNames = platforms.flatMap(
      (name) => readNativeDefinition(moduleName, name).eventNames
    )
    expect(new Set(eventNames)).toEqual(new Set(readDeclaration(moduleName, 'apple').eventNames))
  })
})

describe('values that the iOS extensions share with the app', () => {
  it('writes file names that parseCaptureFileName reads', () => {
    const values = {
      capturedAtMs: 1_800_000_000_000,
      lens: 'front',
      width: 4032,
      height: 3024,
      exifOrientation: 5,
      uuid: 'E621E1F8-C36C-495A-93FC-0C247A3E6E5F',
    }
    const [, template] = /return "(.+\.jpg)"/.exec(
      readSource('targets/locked-camera/CaptureFile.swift')
    )
    const fileName = template.replace(/\\\((\w+)\)/g, (_, name) => values[name])
    expect(parseCaptureFileName(fileName)).toMatchObject({
      id: values.uuid.toLowerCase(),
      createdAt: new Date(values.capturedAtMs),
      lens: 'front',
      aspect: '3:4',
    })
  })

  it('posts the notification that the module observes', () => {
    const [nameExpression] = /Notification\.Name\(".+?"\)/.exec(
      readSource('modules/lock-screen/ios/LockScreenModule.swift')
    )
    expect(readSource('targets/_shared/OpenCameraIntent.swift')).toContain(nameExpression)
  })

  it('uses the colors of the dark scheme', () => {
    const matches = readSource('targets/locked-camera/Theme.swift').matchAll(
      /let (\w+) = \w+\(0x(\w+)\)/g
    )
    const colors = Object.fromEntries([...matches].map(([, token, hex]) => [token, `#${hex}`]))
    expect(colors).toHaveProperty('background')
    expect(COLORS_BY_SCHEME.dark).toMatchObject(colors)
  })
})
