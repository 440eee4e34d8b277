import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import {
  createSwatchStore,
  SCENE_CHECK_INTERVAL_MS,
  startSwatchLoop,
} from '@/lib/filters/swatch-loop'
import { createTextureRenderer } from '@/lib/rendering/texture-renderer'
import { createFakeGl } from './fake-gl'

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers().restoreAllMocks())

describe('startSwatchLoop', () => {
  it('renders only the requested swatches, one per display frame', async () => {
    const { listRenderedIds } = createFixture()
    await vi.advanceTimersByTimeAsync(0)
    expect(listRenderedIds()).toEqual([null])
    await advanceSceneChecks(1)
    expect(listRenderedIds()).toEqual([null, 'linen'])
  })

  it('renders again only after the scene has changed', async () => {
    const { camera, encodeFramebuffer } = createFixture()
    camera.context.state.pixelLevel = 3
    await advanceSceneChecks(5)
    expect(encodeFramebuffer).toHaveBeenCalledTimes(2)

    camera.context.state.pixelLevel = 6
    await advanceSceneChecks(5)
    expect(encodeFramebuffer).toHaveBeenCalledTimes(4)
  })

  it('keeps images outside the viewport until the scene changes', async () => {
    const { camera, swatchStore, listRenderedIds } = createFixture()
    await advanceSceneChecks(1)
    swatchStore.setState({ requestedFilterIds: ['linen', 'sepia'] })
    await vi.advanceTimersByTimeAsync(0)
    expect(listRenderedIds()).toEqual([null, 'linen', 'sepia'])

    camera.context.state.pixelLevel = 100
    await advanceSceneChecks(1)
    expect(listRenderedIds()).toEqual(['linen', 'sepia'])
  })

  it('retries at the next scene check after the encoder rejects', async () => {
    vi.spyOn(console, 'info').mockReturnValue()
    const { encodeFramebuffer, listRenderedIds } = createFixture()
    encodeFramebuffer.mockRejectedValueOnce(new Error('ENOSPC'))
    await vi.advanceTimersByTimeAsync(SCENE_CHECK_INTERVAL_MS - 1)
    expect(listRenderedIds()).toEqual([null])
    await advanceSceneChecks(1)
    expect(listRenderedIds()).toEqual([null, 'linen'])
  })

  it('moves to a new GL context', async () => {
    const { camera, encodeFramebuffer } = createFixture()
    await advanceSceneChecks(1)
    camera.context = createContext()
    await advanceSceneChecks(1)
    expect(encodeFramebuffer).toHaveBeenCalledTimes(4)
  })

  it('deletes no object of a lost GL context when it stops and restarts', async () => {
    const { camera, startLoop, stopLoop } = createFixture()
    await advanceSceneChecks(1)
    camera.context.liveObjects.clear()
    camera.context = createContext()
    expect(stopLoop).not.toThrow()
    expect(startLoop).not.toThrow()
  })

  it('holds the camera texture, one snapshot and one LUT across restarts', async () => {
    const { camera, startLoop, stopLoop } = createFixture()
    for (const pixelLevel of [50, 50, 100, 150]) {
      camera.context.state.pixelLevel = pixelLevel
      await vi.advanceTimersByTimeAsync(SCENE_CHECK_INTERVAL_MS)
    }
    stopLoop()
    camera.context.state.pixelLevel = 200
    const stopSecondLoop = startLoop()
    stopSecondLoop()
    await advanceSceneChecks(1)
    // The snapshot is a texture and a framebuffer.
    expect(camera.context.liveObjects.size).toBe(4)
    expect(vi.getTimerCount()).toBe(0)
  })
})

function advanceSceneChecks(checkCount: number) {
  return vi.advanceTimersByTimeAsync(checkCount * SCENE_CHECK_INTERVAL_MS + 100)
}

function createFixture() {
  const camera = { context: createContext() }
  const swatchStore = createSwatchStore()
  swatchStore.setState({ requestedFilterIds: [null, 'linen'] })
  const encodeFramebuffer = vi.fn(async () => new Uint8Array(3))
  const startLoop = () =>
    startSwatchLoop({
      swatchStore,
      jpegEncoder: { encodeFramebuffer },
      getFrameInput: () => ({ ...camera.context.frameInput }),
    })
  const listRenderedIds = () => [...swatchStore.getState().imageUris.keys()]
  return {
    camera,
    swatchStore,
    encodeFramebuffer,
    startLoop,
    stopLoop: startLoop(),
    listRenderedIds,
  }
}

function createContext() {
  const { gl, liveObjects, state } = createFakeGl()
  const size = { width: 384, height: 512 }
  const frameInput = {
    textureRenderer: createTextureRenderer(gl, () => ({ size: 1, rgbBytes: new Uint8Array(3) })),
    source: { texture: gl.createTexture(), size, isFlippedX: false, isFlippedY: false },
    geometry: { lens: 'back', aspect: '3:4', rotationDegrees: 0, sensorSize: size },
  } as const
  return { frameInput, liveObjects, state }
}
