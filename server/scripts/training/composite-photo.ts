import type { SceneType } from '@smidge/core/coaching/scene-analysis'
import type { RgbaImage } from '@smidge/core/geometry/types'
import { readRgbaImage } from '../../src/analysis/image/decode-frame'
import { applyGain } from '../../src/analysis/image/normalize-brightness'
import { openImage } from '../../src/analysis/image/photo-frame'
import { augmentPhoto, type Range } from './augment-photo'
import { getRandomNumber } from './random-bytes'

/** `self` is the labeled photo. A scene type is a random training photo of that type. */
type LayerSource = 'self' | SceneType

interface Layer {
  source: LayerSource
  /** The square root of the layer's share of the frame's area. */
  scale: Range
  centerY?: Range
  rotationRadians?: Range
  /** The vertical compression of a flat surface that is seen at an angle. */
  foreshortening?: Range
  gainEv?: Range
  /** Draws only the darkest pixels, which gives the thin, irregular outline of a pen or a cable. */
  isCutout?: boolean
}

interface Composite {
  background: LayerSource
  /** An extreme value leaves a plain white or black background. */
  backgroundGainEv?: number
  layers: Layer[]
}

const DISTANT_SUBJECT: Layer = { source: 'self', scale: [0.3, 0.6] }
const PAGE: Layer = { source: 'self', scale: [0.75, 1], rotationRadians: [-0.2, 0.2] }
const OBLIQUE_PAGE: Layer = {
  source: 'self',
  scale: [1, 1.4],
  rotationRadians: [-1.6, 1.6],
  foreshortening: [0.4, 0.7],
}
const OBJECT_ON_PAGE: Layer = { source: 'other', scale: [0.25, 0.4] }
const BRIGHT_PAGE: Layer = {
  ...OBLIQUE_PAGE,
  scale: [1.2, 1.6],
  foreshortening: [0.3, 0.6],
  gainEv: [0.5, 1.5],
}
const CUTOUT: Layer = {
  source: 'other',
  scale: [0.5, 0.8],
  rotationRadians: [-0.8, 0.8],
  isCutout: true,
}
const SMALL_LIGHT: Layer = {
  source: 'document',
  scale: [0.06, 0.2],
  rotationRadians: [-0.8, 0.8],
  gainEv: [0, 3],
}
const PRODUCT: Layer = {
  source: 'self',
  scale: [0.5, 0.8],
  rotationRadians: [-0.8, 0.8],
  foreshortening: [0.5, 1],
}
const UNLIT_OBJECT: Layer = {
  source: 'other',
  scale: [0.5, 0.75],
  centerY: [0.6, 0.8],
  gainEv: [-3, -1.5],
}

/**
 * Published photos show one subject on a clean background, so a head trained on them alone takes
 * any clutter for `other`. These composites put each subject among unrelated objects.
 */
export const COMPOSITES: Record<SceneType, Composite[]> = {
  person: [{ background: 'other', layers: [{ source: 'self', scale: [0.45, 0.7] }] }],
  pet: [
    { background: 'other', layers: [DISTANT_SUBJECT] },
    { background: 'landscape', layers: [DISTANT_SUBJECT] },
  ],
  food: [{ background: 'other', layers: [{ source: 'self', scale: [0.5, 0.7] }] }],
  document: [
    { background: 'other', layers: [PAGE] },
    { background: 'other', layers: [OBLIQUE_PAGE] },
    { background: 'other', layers: [OBLIQUE_PAGE, OBJECT_ON_PAGE] },
    { background: 'other', layers: [BRIGHT_PAGE, CUTOUT] },
  ],
  night: [
    { background: 'self', layers: [UNLIT_OBJECT] },
    { background: 'self', layers: [{ ...UNLIT_OBJECT, scale: [0.75, 0.95] }] },
    { background: 'self', backgroundGainEv: -8, layers: [SMALL_LIGHT] },
  ],
  // These two have seams as well, so that a seam is not evidence of the scene types above.
  landscape: [{ background: 'landscape', layers: [DISTANT_SUBJECT] }],
  other: [
    { background: 'other', layers: [DISTANT_SUBJECT] },
    {
      background: 'landscape',
      layers: [{ source: 'self', scale: [0.65, 0.9], centerY: [0.55, 0.7] }],
    },
    { background: 'landscape', backgroundGainEv: 8, layers: [PRODUCT] },
  ],
}

const FRAME_SIZES = [
  { width: 384, height: 512 },
  { width: 512, height: 384 },
]
const FEATHER_PX = 10
const CUTOUT_PIXEL_FRACTION = 0.35

export async function compositePhoto(
  { background, backgroundGainEv = 0, layers }: Composite,
  loadSource: (source: LayerSource, seed: string) => Promise<RgbaImage>,
  seed: string
): Promise<RgbaImage> {
  const frameSize = FRAME_SIZES[Math.floor(getRandomNumber(`${seed}:size`, 0, FRAME_SIZES.length))]
  const photo = await readRgbaImage(openImage(await loadSource(background, seed)).resize(frameSize))
  const frame = applyGain(photo, backgroundGainEv)
  for (const [layerIndex, layer] of layers.entries()) {
    const layerSeed = `${seed}:${layerIndex}`
    await drawLayer(frame, await loadSource(layer.source, layerSeed), layer, layerSeed)
  }
  return augmentPhoto(frame, { blurSigmaPx: [0.3, 1.3], gainEv: [-1.5, 0.5] }, seed)
}

async function drawLayer(
  frame: RgbaImage,
  photo: RgbaImage,
  layer: Layer,
  seed: string
): Promise<void> {
  const sampleRange = (name: string, range: Range): number =>
    getRandomNumber(`${seed}:${name}`, ...range)
  const fullWidth = Math.sqrt((frame.width * frame.height * photo.width) / photo.height)
  const { data, width, height } = applyGain(
    await readRgbaImage(
      openImage(photo).resize(Math.round(fullWidth * sampleRange('scale', layer.scale)))
    ),
    sampleRange('gain', layer.gainEv ?? [0, 0])
  )
  const centerX = frame.width * sampleRange('x', [0.35, 0.65])
  const centerY = frame.height * sampleRange('y', layer.centerY ?? [0.4, 0.6])
  const foreshortening = sampleRange('foreshortening', layer.foreshortening ?? [1, 1])
  const rotationRadians = sampleRange('rotation', layer.rotationRadians ?? [0, 0])
  const [cosine, sine] = [Math.cos(rotationRadians), Math.sin(rotationRadians)]
  const maxGreenLevel = layer.isCutout ? findCutoutLevel(data) : 255

  for (let pixelIndex = 0; pixelIndex < frame.width * frame.height; pixelIndex++) {
    const offsetX = (pixelIndex % frame.width) - centerX
    const offsetY = (Math.floor(pixelIndex / frame.width) - centerY) / foreshortening
    const x = Math.round(width / 2 + offsetX * cosine - offsetY * sine)
    const y = Math.round(height / 2 + offsetX * sine + offsetY * cosine)
    const opacity = Math.min(FEATHER_PX, x, y, width - x, height - y) / FEATHER_PX
    if (opacity <= 0 || data[4 * (y * width + x) + 1] > maxGreenLevel) continue
    for (let channel = 0; channel < 3; channel++) {
      const offset = 4 * pixelIndex + channel
      frame.data[offset] += opacity * (data[4 * (y * width + x) + channel] - frame.data[offset])
    }
  }
}

function findCutoutLevel(data: RgbaImage['data']): number {
  const greenLevels = data.filter((_, offset) => offset % 4 === 1).sort()
  return greenLevels[Math.floor(CUTOUT_PIXEL_FRACTION * greenLevels.length)]
}
