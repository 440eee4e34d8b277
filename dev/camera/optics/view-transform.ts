import type { Lens } from '@smidge/core/camera/camera-state'
import { getBoundingRect } from '@smidge/core/geometry/rect'
import type { NormalizedPoint, NormalizedRect } from '@smidge/core/geometry/types'
import { RADIANS_PER_DEGREE } from '@smidge/core/math'
import { getTotalRollRad, getTremor } from './motion'
import type { OpticsState } from './optics-state'
import { SENSOR_ASPECT_RATIO, type Scene } from './scenes'

/** `sensor` is fixed to the phone. `frame` is upright, and mirrored for the front lens. */
export type ImageSpace = 'sensor' | 'frame'

/** An image's parallelogram in the photo: its center and the vectors along its two edges. */
export interface ViewTransform {
  center: NormalizedPoint
  xAxis: NormalizedPoint
  yAxis: NormalizedPoint
}

/** Focal length of the back lens in long edges of its sensor: a 26 mm equivalent. */
const FOCAL_LENGTH = 0.75
const RELATIVE_FIELD_OF_VIEW: Record<Lens, number> = { back: 1, front: 1.25 }

export function getViewTransform(
  scene: Scene,
  state: OpticsState,
  timeMs: number,
  space: ImageSpace
): ViewTransform {
  // The front lens faces the other way, which reverses its right-hand side, its tilt and its roll.
  const lensSign = state.lens === 'back' ? 1 : -1
  const sensorAngleRad = lensSign * getTotalRollRad(state)
  const distance = FOCAL_LENGTH * state.distanceFactor
  const { angleRad } = getTremor(state, timeMs)
  const tremorShift = createPhotoVector(
    scene,
    -distance * angleRad.y,
    -distance * angleRad.x * lensSign,
    sensorAngleRad
  )
  const tiltShift = lensSign * distance * Math.tan(state.tiltDegrees * RADIANS_PER_DEGREE)
  const poseShift = createPhotoVector(
    scene,
    lensSign * state.offsetRight,
    -state.offsetUp - tiltShift,
    0
  )

  const longEdge = (RELATIVE_FIELD_OF_VIEW[state.lens] * state.distanceFactor) / state.zoomFactor
  const { width, height } = getImageExtent(state, space, longEdge)
  const imageAngleRad =
    space === 'sensor' ? sensorAngleRad : lensSign * state.rollDegrees * RADIANS_PER_DEGREE
  return {
    center: {
      x: scene.viewCenter.x + poseShift.x + tremorShift.x,
      y: scene.viewCenter.y + poseShift.y + tremorShift.y,
    },
    xAxis: createPhotoVector(scene, space === 'frame' ? lensSign * width : width, 0, imageAngleRad),
    yAxis: createPhotoVector(scene, 0, height, imageAngleRad),
  }
}

/** Width and height of the uncropped image, in the unit of `longEdge`. */
export function getImageExtent(
  state: OpticsState,
  space: ImageSpace,
  longEdge: number
): { width: number; height: number } {
  const shortEdge = longEdge * SENSOR_ASPECT_RATIO
  return space === 'frame' && state.rotationDegrees % 180 !== 0
    ? { width: longEdge, height: shortEdge }
    : { width: shortEdge, height: longEdge }
}

export function mapImagePointToPhoto(view: ViewTransform, point: NormalizedPoint): NormalizedPoint {
  return {
    x: view.center.x + (point.x - 0.5) * view.xAxis.x + (point.y - 0.5) * view.yAxis.x,
    y: view.center.y + (point.x - 0.5) * view.xAxis.y + (point.y - 0.5) * view.yAxis.y,
  }
}

export function mapPhotoPointToImage(view: ViewTransform, point: NormalizedPoint): NormalizedPoint {
  const { center, xAxis, yAxis } = view
  const determinant = xAxis.x * yAxis.y - xAxis.y * yAxis.x
  const deltaX = point.x - center.x
  const deltaY = point.y - center.y
  return {
    x: 0.5 + (deltaX * yAxis.y - deltaY * yAxis.x) / determinant,
    y: 0.5 + (deltaY * xAxis.x - deltaX * xAxis.y) / determinant,
  }
}

/** The result is not clipped: it extends beyond [0, 1] where the image cuts `rect` off. */
export function mapPhotoRectToImage(view: ViewTransform, rect: NormalizedRect): NormalizedRect {
  const corners = [rect.x, rect.x + rect.width].flatMap((x) =>
    [rect.y, rect.y + rect.height].map((y) => mapPhotoPointToImage(view, { x, y }))
  )
  return getBoundingRect(corners.map((corner) => ({ ...corner, width: 0, height: 0 })))
}

/** Rotates (x, y), given in long edges of the default framing, and scales it to photo fractions. */
function createPhotoVector(scene: Scene, x: number, y: number, angleRad: number): NormalizedPoint {
  const { photoSize, viewLongEdge } = scene
  const cosine = Math.cos(angleRad)
  const sine = Math.sin(angleRad)
  return {
    x: ((x * cosine - y * sine) * viewLongEdge * photoSize.height) / photoSize.width,
    y: (x * sine + y * cosine) * viewLongEdge,
  }
}
