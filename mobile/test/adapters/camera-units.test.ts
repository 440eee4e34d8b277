import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import { getCapabilities, getExposureIndex } from '@/adapters/camera/control-units'
import {
  getAndroidStillRotation,
  getIosStillRotation,
  mapSensorPointToBuffer,
} from '@/adapters/camera/sensor-orientation'
import { ANDROID_CAMERA, IOS_CAMERA } from './camera-fixtures'

describe('getCapabilities', () => {
  it('reports the full iOS zoom and bias ranges', () => {
    expect(getCapabilities(IOS_CAMERA)).toMatchObject({
      maxZoomFactor: 189,
      minExposureBiasEv: -8,
      maxExposureBiasEv: 8,
    })
  })

  it('converts the Android index range to EV', () => {
    expect(getCapabilities(ANDROID_CAMERA)).toMatchObject({
      minZoomFactor: 0.6,
      minExposureBiasEv: -1.5,
      maxExposureBiasEv: 1.5,
    })
  })
})

describe('getExposureIndex', () => {
  it.each([
    ['rounds the events of a drag', [0.1, 0.2, 0.3, 0.4, 0.6, 0.8], [0, 0, 1, 1, 1, 2]],
    ['moves on every 0.3 EV command up to the limit', [0.3, 0.6, 0.9, 1.2], [1, 2, 3, 3]],
    ['never moves against the change', [-0.3, -0.6, -0.61], [-1, -2, -2]],
    ['keeps the index for a repeated value', [0.3, 0.6, 0.6], [1, 2, 2]],
    ['returns 0 for 0 EV', [0.3, 0.6, 0], [1, 2, 0]],
  ])('%s', (_title, biasValues, expectedIndices) => {
    let setting = { exposureBiasEv: 0, exposureIndex: 0 }
    const indices = biasValues.map((exposureBiasEv) => {
      const exposureIndex = getExposureIndex(ANDROID_CAMERA, setting, exposureBiasEv)
      setting = { exposureBiasEv, exposureIndex }
      return exposureIndex
    })
    expect(indices).toEqual(expectedIndices)
  })

  it('returns 0 for a lens without exposure compensation', () => {
    const info = { ...ANDROID_CAMERA, minExposureIndex: 0, maxExposureIndex: 0, exposureStepEv: 0 }
    expect(getExposureIndex(info, { exposureBiasEv: 0, exposureIndex: 0 }, 0)).toBe(0)
  })
})

describe('mapSensorPointToBuffer', () => {
  it.each([0, 90, 180, 270])('finds the same pixel in a buffer mounted at %d°', async (degrees) => {
    const buffer = Uint8Array.from({ length: 16 }, (_, index) => index)
    const sensorImage = await sharp(buffer, { raw: { width: 4, height: 4, channels: 1 } })
      .rotate(degrees)
      .extractChannel(0)
      .raw()
      .toBuffer()
    const info = { ...ANDROID_CAMERA, sensorRotationDegrees: degrees }
    const { x, y } = mapSensorPointToBuffer(info, { x: 1.5 / 4, y: 0.5 / 4 })
    expect(buffer[Math.floor(y * 4) * 4 + Math.floor(x * 4)]).toBe(sensorImage[1])
  })
})

describe('still rotation', () => {
  const LANDSCAPE_SIZE = { width: 4032, height: 3024 }
  const PORTRAIT_SIZE = { width: 3024, height: 4032 }

  it.each([
    [LANDSCAPE_SIZE, 6, 0],
    [LANDSCAPE_SIZE, 1, 90],
    [LANDSCAPE_SIZE, 8, 180],
    [LANDSCAPE_SIZE, 3, 270],
    [PORTRAIT_SIZE, 1, 0],
    [PORTRAIT_SIZE, 6, 270],
  ])(
    'maps an iOS buffer of %o with EXIF orientation %d to %d°',
    (size, exifOrientation, degrees) => {
      expect(getIosStillRotation({ ...size, exifOrientation })).toBe(degrees)
    }
  )

  it.each([90, 270])('ignores an orientation of %d° from before the phone lay flat', (degrees) => {
    const info = { ...ANDROID_CAMERA, deviceOrientationDegrees: degrees }
    expect(getAndroidStillRotation(info, PORTRAIT_SIZE)).toBe(0)
  })

  it('rotates an untagged landscape buffer from a portrait Android phone', () => {
    expect(getAndroidStillRotation(ANDROID_CAMERA, LANDSCAPE_SIZE)).toBe(90)
  })

  it.each([
    ['back', 90, 350, 6, 0],
    ['back', 90, 45, 3, 270],
    ['back', 90, 180, 8, 180],
    ['back', 90, 314, 1, 90],
    ['front', 270, 44, 8, 0],
    ['front', 270, 90, 3, 90],
    ['front', 270, 270, 1, 270],
  ] as const)(
    'agrees for EXIF-tagged and pixel-rotated stills: %s lens, sensor at %d°, phone at %d°',
    (lens, sensorRotationDegrees, deviceOrientationDegrees, exifOrientation, expectedDegrees) => {
      const info = { ...ANDROID_CAMERA, lens, sensorRotationDegrees, deviceOrientationDegrees }
      const rotatedSize = expectedDegrees % 180 === 0 ? PORTRAIT_SIZE : LANDSCAPE_SIZE
      const buffers = [
        { ...LANDSCAPE_SIZE, exifOrientation },
        ...[1, 0, undefined].map((value) => ({ ...rotatedSize, exifOrientation: value })),
      ]
      for (const buffer of buffers) {
        expect(getAndroidStillRotation(info, buffer)).toBe(expectedDegrees)
      }
    }
  )
})
