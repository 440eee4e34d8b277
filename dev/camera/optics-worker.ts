import type { RgbaImage } from '@smidge/core/geometry/types'
import { expose, transfer } from 'comlink'
import { decodeImage } from '../canvas-images'
import { createOpticsRenderer, type OpticsRenderer } from './optics/optics-renderer'
import type { OpticsState } from './optics/optics-state'
import { ENLARGED_PHOTO_EDGE_PX } from './optics/resample'
import type { Scene } from './optics/scenes'

const MAX_PHOTO_EDGE_PX = 3072

interface RenderRequest {
  photoUri: string
  scene: Scene
  state: OpticsState
  timeMs: number
  longEdgePx: number
}

export type RenderSensorImage = typeof renderSensorImage

let cache: { key: string; renderer: OpticsRenderer } | undefined

expose(renderSensorImage)

async function renderSensorImage(request: RenderRequest): Promise<ImageData> {
  const { photoUri, scene, state, timeMs, longEdgePx } = request
  const key = JSON.stringify([photoUri, scene])
  if (cache?.key !== key) {
    cache = { key, renderer: createOpticsRenderer(scene, await decodePhoto(photoUri)) }
  }
  const { data, width } = cache.renderer.renderImage(state, timeMs, { space: 'sensor', longEdgePx })
  const buffer = data.buffer as ArrayBuffer
  return transfer(new ImageData(new Uint8ClampedArray(buffer), width), [buffer])
}

async function decodePhoto(photoUri: string): Promise<RgbaImage> {
  const response = await fetch(photoUri)
  if (!response.ok) throw new Error(`GET ${photoUri} returned status ${response.status}`)
  const context = await decodeImage(
    await response.blob(),
    MAX_PHOTO_EDGE_PX,
    ENLARGED_PHOTO_EDGE_PX
  )
  return context.getImageData(0, 0, context.canvas.width, context.canvas.height)
}
