import type { RgbaImage } from '@smidge/core/geometry/types'
import { decodeSrgb } from '@smidge/core/math'
import { createOpticsRenderer } from '../../camera/optics/optics-renderer'
import { NEUTRAL_OPTICS_STATE, type OpticsState } from '../../camera/optics/optics-state'
import type { Scene } from '../../camera/optics/scenes'

const PHOTO_EDGE_PX = 1024
const MARKER_BOX = { x: 400 / 1024, y: 400 / 1024, width: 16 / 1024, height: 16 / 1024 }

/** One photo pixel covers one frame pixel. The subject is above and to the left of the center. */
export const TEST_SCENE: Scene = {
  photoSize: { width: PHOTO_EDGE_PX, height: PHOTO_EDGE_PX },
  viewCenter: { x: 0.5, y: 0.5 },
  viewLongEdge: 0.5,
  elevationDegrees: 0,
  subjectBox: MARKER_BOX,
  focusBox: MARKER_BOX,
}

/** The subject is a white square on black. */
export const markerRenderer = createTestRenderer((x, y) =>
  x >= 400 && x < 416 && y >= 400 && y < 416 ? 255 : 0
)

export function createState(overrides: Partial<OpticsState> = {}): OpticsState {
  return { ...NEUTRAL_OPTICS_STATE, ...overrides }
}

export function createTestRenderer(getLevel: (x: number, y: number) => number, scene = TEST_SCENE) {
  const data = new Uint8Array(4 * PHOTO_EDGE_PX ** 2)
  for (let index = 0; index < PHOTO_EDGE_PX ** 2; index++) {
    const level = getLevel(index % PHOTO_EDGE_PX, Math.floor(index / PHOTO_EDGE_PX))
    data.fill(level, 4 * index, 4 * index + 3)
  }
  return createOpticsRenderer(scene, { ...scene.photoSize, data })
}

/** Centroid (image fractions) and variance (px²) of the linear light above the noise floor. */
export function measureMarker({ data, width, height }: RgbaImage) {
  const sums = { weight: 0, x: 0, y: 0, xx: 0, yy: 0 }
  for (let index = 0; index < width * height; index++) {
    if (data[4 * index + 1] < 6) continue
    const weight = decodeSrgb(data[4 * index + 1] / 255)
    const x = (index % width) + 0.5
    const y = Math.floor(index / width) + 0.5
    sums.weight += weight
    sums.x += weight * x
    sums.y += weight * y
    sums.xx += weight * x * x
    sums.yy += weight * y * y
  }
  return {
    x: sums.x / sums.weight / width,
    y: sums.y / sums.weight / height,
    varianceX: sums.xx / sums.weight - (sums.x / sums.weight) ** 2,
    varianceY: sums.yy / sums.weight - (sums.y / sums.weight) ** 2,
  }
}
