import {
  getFrameSize,
  getFrameToSensorTransform,
  type CameraGeometry,
} from '@smidge/core/camera/coordinate-spaces'
import {
  composeTransforms,
  createCenteredScale,
  createRectTransform,
  getCounterclockwiseRotation,
  invertTransform,
} from '@smidge/core/geometry/affine-transform'
import type { PixelSize } from '@smidge/core/geometry/types'
import type { Lut } from '@/lib/filter-catalog/filter'
import type { MovieExportRequest } from '@/modules/live-photo'
import { getBufferRotationDegrees } from './sensor-orientation'

/** Every ratio's crop of this size has even dimensions, which H.264 requires. */
const MOVIE_SENSOR_SIZE = { width: 1080, height: 1440 }
const VERTICAL_FLIP = createCenteredScale(1, -1)

/** Gives the movie the still's crop, mirroring and rotation, in Core Image's upward y axis. */
export function getMovieFraming(
  bufferSize: PixelSize,
  stillGeometry: CameraGeometry
): Pick<MovieExportRequest, 'width' | 'height' | 'transform'> {
  const geometry = { ...stillGeometry, sensorSize: MOVIE_SENSOR_SIZE }
  const size = getFrameSize(geometry)
  const frameToBuffer = composeTransforms(
    getFrameToSensorTransform(geometry),
    getCounterclockwiseRotation(getBufferRotationDegrees(bufferSize))
  )
  const { a, b, c, d, e, f } = composeTransforms(
    VERTICAL_FLIP,
    invertTransform(frameToBuffer),
    VERTICAL_FLIP,
    createRectTransform({ x: 0, y: 0, ...size })
  )
  return { ...size, transform: [a, b, c, d, e, f] }
}

/** Converts RGB bytes to the opaque RGBA floats of `CIColorCube`, which has the same node order. */
export function encodeColorCube({ size, rgbBytes }: Lut): Uint8Array {
  const rgbaFloats = Float32Array.from({ length: size ** 3 * 4 }, (_, index) => {
    const channelIndex = index % 4
    return channelIndex === 3 ? 1 : rgbBytes[Math.floor(index / 4) * 3 + channelIndex] / 255
  })
  return new Uint8Array(rgbaFloats.buffer)
}
