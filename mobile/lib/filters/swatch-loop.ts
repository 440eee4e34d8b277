import { fromByteArray } from 'base64-js'
import { createStore, type StoreApi } from 'zustand'
import type { FilterId } from '@/lib/filter-catalog/filter'
import { encodeFrameAsJpeg, type FrameInput } from '@/lib/rendering/frame-rendering'
import type { JpegEncoder } from '@/lib/services/camera'
import { captureSceneSnapshot, hasSceneChanged, type SceneSnapshot } from './scene-snapshot'

export const SCENE_CHECK_INTERVAL_MS = 2000
/** One display frame between swatches, so that they do not delay the preview or the coach. */
const SWATCH_DELAY_MS = 16
const SWATCH_JPEG_QUALITY = 0.8

interface SwatchState {
  /** In rendering order. */
  requestedFilterIds: FilterId[]
  imageUris: ReadonlyMap<FilterId, string>
  /** Left by a stopped loop for the next, which can tell whether its GL context still exists. */
  lastSnapshot: SceneSnapshot | null
}

export type SwatchStore = StoreApi<SwatchState>

interface SwatchLoopOptions {
  swatchStore: SwatchStore
  jpegEncoder: JpegEncoder
  getFrameInput(): FrameInput | null
}

export function createSwatchStore(): SwatchStore {
  return createStore<SwatchState>(() => ({
    requestedFilterIds: [],
    imageUris: new Map(),
    lastSnapshot: null,
  }))
}

/**
 * Renders the requested swatches one at a time, and again only after the scene has changed.
 * Returns a function that stops the loop; the images stay in `swatchStore`.
 */
export function startSwatchLoop({
  swatchStore,
  jpegEncoder,
  getFrameInput,
}: SwatchLoopOptions): () => void {
  const renderedFilterIds = new Set<FilterId>()
  let snapshot = swatchStore.getState().lastSnapshot
  let checkedInput: FrameInput | null = null
  let isRendering = false

  function checkScene(): void {
    const input = getFrameInput()
    if (input && input !== checkedInput) updateSnapshot(input)
    checkedInput = input
    void renderStaleSwatches()
  }

  function updateSnapshot(input: FrameInput): void {
    // GL objects end with their context, and can then no longer be released.
    if (snapshot?.frameInput.textureRenderer !== input.textureRenderer) snapshot = null
    const nextSnapshot = captureSceneSnapshot(input)
    if (snapshot && !hasSceneChanged(snapshot, nextSnapshot)) return nextSnapshot.release()

    snapshot?.release()
    snapshot = nextSnapshot
    renderedFilterIds.clear()
    // A visible image stays until it is replaced, so the strip does not flash.
    swatchStore.setState(({ imageUris, requestedFilterIds }) => ({
      imageUris: new Map([...imageUris].filter(([id]) => requestedFilterIds.includes(id))),
    }))
  }

  async function renderStaleSwatches(): Promise<void> {
    if (isRendering) return
    isRendering = true
    try {
      while (snapshot && snapshot.frameInput.textureRenderer === getFrameInput()?.textureRenderer) {
        const { requestedFilterIds } = swatchStore.getState()
        const filterId = requestedFilterIds.find((id) => !renderedFilterIds.has(id))
        if (filterId === undefined) break
        await renderSwatch(snapshot, filterId)
        await new Promise((resolve) => setTimeout(resolve, SWATCH_DELAY_MS))
      }
    } catch (error) {
      // Expected after a lost context or with a full disk. The next scene check retries.
      console.info('Rendering a filter swatch failed', error)
    }
    isRendering = false
  }

  async function renderSwatch(sourceSnapshot: SceneSnapshot, filterId: FilterId): Promise<void> {
    const options = { quality: SWATCH_JPEG_QUALITY, filterId }
    const jpegBytes = await encodeFrameAsJpeg(sourceSnapshot.frameInput, jpegEncoder, options)
    if (sourceSnapshot !== snapshot) return
    renderedFilterIds.add(filterId)
    const imageUri = `data:image/jpeg;base64,${fromByteArray(jpegBytes)}`
    swatchStore.setState(({ imageUris }) => ({
      imageUris: new Map(imageUris).set(filterId, imageUri),
    }))
  }

  const intervalId = setInterval(checkScene, SCENE_CHECK_INTERVAL_MS)
  checkScene()
  const unsubscribe = swatchStore.subscribe(() => void renderStaleSwatches())

  return () => {
    clearInterval(intervalId)
    unsubscribe()
    swatchStore.setState({ lastSnapshot: snapshot })
    snapshot = null
  }
}
