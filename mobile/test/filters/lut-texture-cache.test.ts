import { describe, expect, it, vi } from 'vitest'
import { FILTERS } from '@/lib/filter-catalog/catalog'
import { createLutTextureCache, MAX_LUT_TEXTURE_COUNT } from '@/lib/rendering/lut-texture-cache'
import { createFakeGl } from './fake-gl'

describe('LutTextureCache', () => {
  it('holds MAX_LUT_TEXTURE_COUNT textures after three cycles through every filter', () => {
    const { cache, liveObjects } = createFixture()
    for (const filter of [...FILTERS, ...FILTERS, ...FILTERS]) cache.bindLutTexture(filter.id)
    expect(liveObjects.size).toBe(MAX_LUT_TEXTURE_COUNT)
  })

  it("uploads the preview's LUT once while swatches bind every other", () => {
    const { cache, loadLut } = createFixture()
    for (const filter of FILTERS) {
      cache.bindLutTexture('graphite')
      cache.bindLutTexture(filter.id)
    }
    expect(loadLut).toHaveBeenCalledTimes(FILTERS.length)
  })
})

function createFixture() {
  const { gl, liveObjects } = createFakeGl()
  const loadLut = vi.fn(() => ({ size: 1, rgbBytes: new Uint8Array(3) }))
  return { cache: createLutTextureCache(gl, loadLut), liveObjects, loadLut }
}
