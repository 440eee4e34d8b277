import { FRAME_LONG_EDGE_PX } from '@smidge/core/coaching/limits'
import type { PixelSize, RgbaImage } from '@smidge/core/geometry/types'
import { applyDefocusBlur, applyMotionBlur } from './blur'
import { exposeImage, measureSpotChangeEv } from './exposure'
import { getGroundTruth, getLockWeight, type GroundTruth } from './lens-response'
import type { OpticsState } from './optics-state'
import { createMipLevels, resampleView } from './resample'
import type { Scene } from './scenes'
import { applySubjectLayer, type SubjectLayer } from './subject-layer'
import {
  getImageExtent,
  getViewTransform,
  mapPhotoPointToImage,
  mapPhotoRectToImage,
  type ImageSpace,
  type ViewTransform,
} from './view-transform'

const SHUTTER_TIME_MS = 33
/** A finger on the lens passes a little diffuse light. */
const COVERED_LENS_EV = -8
const COVERED_LENS_SIGMA_PX = 60

interface OutputFormat {
  space: ImageSpace
  longEdgePx: number
}

export interface OpticsRenderer {
  scene: Scene
  /** Deterministic: `timeMs` also seeds the noise. The default format is that of coaching frames. */
  renderImage(state: OpticsState, timeMs: number, format?: OutputFormat): RgbaImage
}

/** Everything that determines the light on the sensor. */
interface Projection {
  size: PixelSize
  view: ViewTransform
  subjectLayer: SubjectLayer | null
  blurSigmaPx: number
  streakPx: { x: number; y: number }
}

/** Keeps the last projection, so a frame that differs only in exposure or noise takes one pass. */
export function createOpticsRenderer(scene: Scene, photo: RgbaImage): OpticsRenderer {
  const mipLevels = createMipLevels(photo)
  let cachedKey = ''
  let data = new Float32Array()
  let scratch = new Float32Array()

  function projectScene({ size, view, subjectLayer, blurSigmaPx, streakPx }: Projection): void {
    if (data.length !== 3 * size.width * size.height) {
      data = new Float32Array(3 * size.width * size.height)
      scratch = new Float32Array(data.length)
    }
    const image = { width: size.width, height: size.height, data }
    resampleView(mipLevels, view, scene.subjectBox, image)
    if (subjectLayer) applySubjectLayer(image, subjectLayer, scratch)
    applyDefocusBlur(image, blurSigmaPx, scratch)
    applyMotionBlur(image, streakPx, scratch)
  }

  function getMeteringEv(
    { subjectLock }: OpticsState,
    timeMs: number,
    view: ViewTransform
  ): number {
    if (!scene.hasSpotMetering || !subjectLock.photoPoint) return 0
    const changeEv = measureSpotChangeEv(mipLevels, view, subjectLock.photoPoint)
    return getLockWeight(subjectLock, timeMs) * changeEv
  }

  return {
    scene,
    renderImage(state, timeMs, format = { space: 'frame', longEdgePx: FRAME_LONG_EDGE_PX }) {
      const truth = getGroundTruth(scene, state, timeMs)
      const projection = getProjection(scene, state, timeMs, truth, format)
      const key = JSON.stringify(projection)
      if (key !== cachedKey) projectScene(projection)
      cachedKey = key
      const exposureEv = truth.surroundExposureEv + getMeteringEv(state, timeMs, projection.view)
      return exposeImage(
        { width: projection.size.width, height: projection.size.height, data },
        {
          gain: 2 ** (state.isLensCovered ? COVERED_LENS_EV : exposureEv),
          // Smaller pixels are noisier, so that the noise is the same after downscaling.
          noiseSigma: (truth.noiseSigma * format.longEdgePx) / FRAME_LONG_EDGE_PX,
          noiseSeed: timeMs,
        }
      )
    },
  }
}

function getProjection(
  scene: Scene,
  state: OpticsState,
  timeMs: number,
  truth: GroundTruth,
  { space, longEdgePx }: OutputFormat
): Projection {
  const extent = getImageExtent(state, space, longEdgePx)
  const size = { width: Math.round(extent.width), height: Math.round(extent.height) }
  const view = getViewTransform(scene, state, timeMs, space)
  const nextView = getViewTransform(scene, state, timeMs + 1, space)
  const centerAfterOneMs = mapPhotoPointToImage(view, nextView.center)
  const shadowGain = Math.fround(2 ** (truth.subjectExposureEv - truth.surroundExposureEv))
  const frameSigmaPx = state.isLensCovered ? COVERED_LENS_SIGMA_PX : truth.surroundBlurSigmaPx
  const subjectSigmaPx = Math.sqrt(truth.blurSigmaPx ** 2 - truth.surroundBlurSigmaPx ** 2)
  const pixelScale = longEdgePx / FRAME_LONG_EDGE_PX
  return {
    size,
    view,
    subjectLayer:
      scene.subjectBox && (shadowGain < 1 || subjectSigmaPx > 0)
        ? {
            box: mapPhotoRectToImage(view, scene.subjectBox),
            gain: shadowGain,
            blurSigmaPx: subjectSigmaPx * pixelScale,
          }
        : null,
    blurSigmaPx: frameSigmaPx * pixelScale,
    streakPx: {
      x: (centerAfterOneMs.x - 0.5) * size.width * SHUTTER_TIME_MS,
      y: (centerAfterOneMs.y - 0.5) * size.height * SHUTTER_TIME_MS,
    },
  }
}
