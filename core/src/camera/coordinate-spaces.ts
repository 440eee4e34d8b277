/**
 * Each space is a unit square with its origin at the top left.
 *
 * - sensor: the whole camera image after zoom, in the portrait screen's axes, never mirrored.
 * - preview: the centered crop on screen, mirrored for the front lens.
 * - frame: the preview turned upright. Coaching frames and saved photos are in this space.
 * - viewfinder: the fixed area of the screen in which the preview is centered.
 */
import {
  composeTransforms,
  createCenteredScale,
  getCounterclockwiseRotation,
  invertTransform,
  type AffineTransform,
} from '../geometry/affine-transform'
import type { PixelSize } from '../geometry/types'
import type { AspectRatio, Lens } from './camera-state'
import type { FrameCrop } from './frame-projection'
import type { DeviceRotationDegrees } from './motion'

interface FrameShape {
  /** Width:height of the upright frame. */
  aspect: AspectRatio
  rotationDegrees: DeviceRotationDegrees
}

export interface CameraGeometry extends FrameShape {
  lens: Lens
  sensorSize: PixelSize
}

export interface PreviewLayout extends FrameShape {
  /** In layout points. */
  viewfinderSize: PixelSize
}

const SIDEWAYS_ASPECTS: Partial<Record<AspectRatio, AspectRatio>> = { '3:4': '4:3', '4:3': '3:4' }

/** The frame's ratio for the `aspect` setting, which describes a phone held in portrait. */
export function rotateAspect(
  aspect: AspectRatio,
  rotationDegrees: DeviceRotationDegrees
): AspectRatio {
  return rotationDegrees % 180 === 0 ? aspect : (SIDEWAYS_ASPECTS[aspect] ?? aspect)
}

export function getFrameToPreviewTransform({ rotationDegrees }: FrameShape): AffineTransform {
  return getCounterclockwiseRotation(rotationDegrees)
}

export function getPreviewToSensorTransform(geometry: CameraGeometry): AffineTransform {
  const { sensorSize, lens } = geometry
  const cropSize = fitPreviewSize(geometry, sensorSize)
  return createCenteredScale(
    ((lens === 'front' ? -1 : 1) * cropSize.width) / sensorSize.width,
    cropSize.height / sensorSize.height
  )
}

export function getFrameToSensorTransform(geometry: CameraGeometry): AffineTransform {
  return composeTransforms(
    getFrameToPreviewTransform(geometry),
    getPreviewToSensorTransform(geometry)
  )
}

export function getViewfinderToPreviewTransform(layout: PreviewLayout): AffineTransform {
  const { width, height } = layout.viewfinderSize
  const previewSize = getPreviewSize(layout)
  return createCenteredScale(width / previewSize.width, height / previewSize.height)
}

export function getViewfinderToFrameTransform(layout: PreviewLayout): AffineTransform {
  return composeTransforms(
    getViewfinderToPreviewTransform(layout),
    invertTransform(getFrameToPreviewTransform(layout))
  )
}

/** In layout points. */
export function getPreviewSize(layout: PreviewLayout): PixelSize {
  return fitPreviewSize(layout, layout.viewfinderSize)
}

/** The whole sensor image at the preview's scale, in layout points. */
export function getSensorImageSize(state: CameraGeometry & PreviewLayout): PixelSize {
  const { width, height } = getPreviewSize(state)
  const { a, d } = getPreviewToSensorTransform(state)
  return { width: width / Math.abs(a), height: height / d }
}

/** The upright crop in whole sensor pixels, reduced to `maxLongEdgePx` but never enlarged. */
export function getFrameSize(geometry: CameraGeometry, maxLongEdgePx = Infinity): PixelSize {
  const { width, height } = rotateSize(fitPreviewSize(geometry, geometry.sensorSize), geometry)
  const scale = Math.min(1, maxLongEdgePx / Math.max(width, height))
  return { width: Math.round(width * scale), height: Math.round(height * scale) }
}

export function getFrameCrop(geometry: CameraGeometry): FrameCrop {
  const { a, d } = getPreviewToSensorTransform(geometry)
  const { width, height } = rotateSize({ width: Math.abs(a), height: d }, geometry)
  return { widthFraction: width, heightFraction: height, rotationDegrees: geometry.rotationDegrees }
}

/** The largest size of the preview's shape inside `bounds`, both in the portrait screen's axes. */
function fitPreviewSize(shape: FrameShape, bounds: PixelSize): PixelSize {
  const [frameWidth, frameHeight] = shape.aspect.split(':').map(Number)
  const { width, height } = rotateSize({ width: frameWidth, height: frameHeight }, shape)
  return {
    width: Math.min(bounds.width, (bounds.height * width) / height),
    height: Math.min(bounds.height, (bounds.width * height) / width),
  }
}

export function rotateSize(
  { width, height }: PixelSize,
  { rotationDegrees }: { rotationDegrees: number }
): PixelSize {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width }
}
