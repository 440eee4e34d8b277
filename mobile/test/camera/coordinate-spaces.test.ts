import { ASPECT_RATIOS } from '@smidge/core/camera/camera-state'
import {
  getFrameCrop,
  getFrameSize,
  getFrameToPreviewTransform,
  getFrameToSensorTransform,
  getPreviewSize,
  getPreviewToSensorTransform,
  type CameraGeometry,
} from '@smidge/core/camera/coordinate-spaces'
import {
  invertTransform,
  transformPoint,
  transformRect,
} from '@smidge/core/geometry/affine-transform'
import { FULL_FRAME_RECT } from '@smidge/core/geometry/rect'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { matchPoint } from './camera-fixture'

const PORTRAIT_GEOMETRY: CameraGeometry = {
  lens: 'back',
  aspect: '3:4',
  rotationDegrees: 0,
  sensorSize: { width: 3000, height: 4000 },
}

const lengthArbitrary = fc.integer({ min: 240, max: 4032 })
const fractionArbitrary = fc.double({ min: 0, max: 1, noNaN: true })
const geometryArbitrary = fc.record<CameraGeometry>({
  lens: fc.constantFrom('back', 'front'),
  aspect: fc.constantFrom(...ASPECT_RATIOS),
  rotationDegrees: fc.constantFrom(0, 90, 180, 270),
  sensorSize: fc.record({ width: lengthArbitrary, height: lengthArbitrary }),
})

describe('getFrameToSensorTransform', () => {
  it('round-trips a point through sensor and preview space', () => {
    const property = fc.property(
      geometryArbitrary,
      fractionArbitrary,
      fractionArbitrary,
      (geometry, x, y) => {
        const sensorToPreview = invertTransform(getPreviewToSensorTransform(geometry))
        const previewToFrame = invertTransform(getFrameToPreviewTransform(geometry))
        const sensorPoint = transformPoint(getFrameToSensorTransform(geometry), { x, y })
        const previewPoint = transformPoint(sensorToPreview, sensorPoint)
        expect(transformPoint(previewToFrame, previewPoint)).toEqual(matchPoint(x, y))
      }
    )
    fc.assert(property, { seed: 1, numRuns: 500 })
  })

  it('selects the largest centered crop without distortion', () => {
    const property = fc.property(geometryArbitrary, (geometry) => {
      const { width, height } = geometry.sensorSize
      const transform = getFrameToSensorTransform(geometry)
      const crop = transformRect(transform, FULL_FRAME_RECT)
      const frameWidthPx = Math.hypot(transform.a * width, transform.b * height)
      const frameHeightPx = Math.hypot(transform.c * width, transform.d * height)
      const [ratioWidth, ratioHeight] = geometry.aspect.split(':').map(Number)

      expect(frameWidthPx / frameHeightPx).toBeCloseTo(ratioWidth / ratioHeight, 9)
      expect(Math.max(crop.width, crop.height)).toBeCloseTo(1, 9)
      expect(transformPoint(transform, { x: 0.5, y: 0.5 })).toEqual(matchPoint(0.5, 0.5))
    })
    fc.assert(property, { seed: 2, numRuns: 500 })
  })

  // Turning the phone clockwise brings the screen's bottom-left corner to the user's top left.
  it.each([
    ['back', 0, '3:4', 0, 0],
    ['back', 90, '4:3', 0, 1],
    ['back', 180, '3:4', 1, 1],
    ['back', 270, '4:3', 1, 0],
    ['front', 0, '3:4', 1, 0],
    ['front', 90, '4:3', 1, 1],
    ['front', 180, '3:4', 0, 1],
    ['front', 270, '4:3', 0, 0],
    ['back', 0, '1:1', 0, 0.125],
    ['front', 90, '16:9', 0.875, 1],
  ] as const)(
    'maps the origin of the %s lens at %i° and %s to (%d, %d)',
    (lens, rotationDegrees, aspect, x, y) => {
      const geometry = { ...PORTRAIT_GEOMETRY, lens, rotationDegrees, aspect }
      const sensorPoint = transformPoint(getFrameToSensorTransform(geometry), { x: 0, y: 0 })
      expect(sensorPoint).toEqual(matchPoint(x, y))
    }
  )
})

describe('frame and preview sizes', () => {
  const landscapeGeometry: CameraGeometry = {
    ...PORTRAIT_GEOMETRY,
    aspect: '16:9',
    rotationDegrees: 90,
  }

  it('uses the long edge of the sensor for a landscape frame', () => {
    expect(getFrameSize(landscapeGeometry)).toEqual({ width: 4000, height: 2250 })
    expect(getFrameCrop(landscapeGeometry)).toEqual({
      widthFraction: 1,
      heightFraction: 0.75,
      rotationDegrees: 90,
    })
  })

  it('reduces the frame to maxLongEdgePx and never enlarges it', () => {
    expect(getFrameSize(PORTRAIT_GEOMETRY, 512)).toEqual({ width: 384, height: 512 })
    expect(getFrameSize(PORTRAIT_GEOMETRY, 8000)).toEqual(PORTRAIT_GEOMETRY.sensorSize)
  })

  it.each([
    ['3:4', 0, 270, 360],
    ['1:1', 0, 320, 320],
    ['16:9', 0, 320, 180],
    ['16:9', 270, 202.5, 360],
  ] as const)('fits %s at %i° into 320×360 as %d×%d', (aspect, rotationDegrees, width, height) => {
    const viewfinderSize = { width: 320, height: 360 }
    expect(getPreviewSize({ aspect, rotationDegrees, viewfinderSize })).toEqual({ width, height })
  })
})
