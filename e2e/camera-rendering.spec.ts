import type { Page } from '@playwright/test'
import type { CameraGeometry } from '@smidge/core/camera/coordinate-spaces'
import { createImageSampler } from '@smidge/core/coaching/metrics/image-sampler'
import { FULL_FRAME_RECT } from '@smidge/core/geometry/rect'
import type { RgbaImage } from '@smidge/core/geometry/types'
import { build } from 'esbuild'
import { fileURLToPath } from 'node:url'
import sharp, { type Sharp } from 'sharp'
import filters from '../mobile/assets/filters/filters.json' with { type: 'json' }
import { expect, test } from './support/fixtures'
import type { FrameReadRequest } from './support/renderer-harness'

const GRAY_LEVEL = 128

test.beforeEach(async ({ page }) => {
  const entryPath = fileURLToPath(new URL('./support/renderer-harness.ts', import.meta.url))
  const { outputFiles } = await build({ entryPoints: [entryPath], bundle: true, write: false })
  await page.addScriptTag({ content: outputFiles[0].text })
})

test('copies the crop exactly for each lens and rotation', async ({ page }) => {
  // The odd height puts the crop's edge on half a texel.
  const sensorImage = createImage(48, 65, getHashedLevel)
  const crop = await runPipeline(
    createPipeline(sensorImage).extract({ left: 0, top: 9, width: 48, height: 48 })
  )
  for (const lens of ['back', 'front'] as const) {
    const preview = await runPipeline(createPipeline(crop).flop(lens === 'front'))
    for (const rotationDegrees of [0, 90, 180, 270] as const) {
      const expected = await runPipeline(createPipeline(preview).rotate(rotationDegrees))
      const geometry = { lens, rotationDegrees, aspect: '1:1' } as const
      const { maxError } = await compareFrame(page, sensorImage, expected, geometry)
      expect(maxError, `${lens} lens at ${rotationDegrees}°`).toBe(0)
    }
  }
})

test('undoes the flips of a camera texture', async ({ page }) => {
  const textureImage = createImage(48, 64, getHashedLevel)
  for (const isFlippedX of [true, false]) {
    const flips = { isFlippedX, isFlippedY: !isFlippedX }
    const expected = await runPipeline(
      createPipeline(textureImage).flop(isFlippedX).flip(!isFlippedX)
    )
    expect((await compareFrame(page, textureImage, expected, {}, flips)).maxError).toBe(0)
  }
})

test('reads the same regions as the in-memory sampler', async ({ page }) => {
  const sensorImage = createImage(384, 512, getHashedLevel)
  const patch = { x: 101 / 384, y: 333 / 512, width: 96 / 384, height: 128 / 512 }
  for (const region of [FULL_FRAME_RECT, patch]) {
    const expected = createImageSampler(sensorImage).readRegion(region, { width: 96, height: 128 })
    expect((await compareFrame(page, sensorImage, expected, {}, { region })).maxError).toBe(0)
  }
})

test('averages every texel when it reduces a frame to 512 px', async ({ page }) => {
  // At 2.5 texels per pixel, every even column of the frame holds one whole bright texel.
  const sensorImage = createImage(1280, 720, (x) => (x % 5 === 0 ? 250 : 0))
  const expected = createImage(512, 288, (x) => (x % 2 === 0 ? 100 : 0))
  const { maxError } = await compareFrame(page, sensorImage, expected, { aspect: '16:9' })
  expect(maxError).toBe(0)
})

test('samples a texture whose texel counts differ from sensorSize', async ({ page }) => {
  // Android stretches the portrait image over a landscape texture.
  const textureImage = createImage(768, 512, (x, y, channel) => getHashedLevel(x >> 1, y, channel))
  const expected = createImage(384, 512, getHashedLevel)
  const sensorSize = { width: 1080, height: 1440 }
  expect((await compareFrame(page, textureImage, expected, { sensorSize })).maxError).toBe(0)
})

test('encodes the upright frame as a JPEG', async ({ page }) => {
  const sensorImage = createImage(96, 128, (x, y, channel) => [2 * x, 2 * y, 64][channel])
  const expected = await runPipeline(createPipeline(sensorImage).rotate(90))
  const geometry = { aspect: '4:3', rotationDegrees: 90 } as const
  const { jpegImage } = await compareFrame(page, sensorImage, expected, geometry)
  expect(jpegImage).toMatchObject({ width: 128, height: 96 })
  expect(getMaxError(jpegImage.data, expected)).toBeLessThan(16)
})

test('applies a LUT to a photo and not to the coaching frame', async ({ page }) => {
  // An affine mapping, which trilinear interpolation reproduces between the nodes.
  const mapColor = ([red, green, blue]: number[]) => [255 - green, blue, red]
  const sensorImage = createImage(48, 64, getHashedLevel)
  const expected = createImage(48, 64, (x, y, channel) => {
    return mapColor([0, 1, 2].map((inputChannel) => getHashedLevel(x, y, inputChannel)))[channel]
  })
  const { maxError, photoData } = await compareFrame(
    page,
    sensorImage,
    sensorImage,
    {},
    // Ledger has no grain and no vignette.
    { filterId: 'ledger', lutAsset: createLutAsset(mapColor) }
  )
  expect(getMaxError(photoData, expected)).toBeLessThanOrEqual(1)
  expect(maxError).toBe(0)
})

test('draws the grain of a reduced photo at a small size, and none for the coach', async ({
  page,
}) => {
  const photo = await renderGrayPhoto(page, 'newsprint', 1800)
  const [firstDiagonalCovariance, secondDiagonalCovariance] = [1, -1].map((columnStep) =>
    getGrainCovariance(photo.data.subarray(4 * (photo.width + columnStep)), photo.data)
  )
  expect(firstDiagonalCovariance / secondDiagonalCovariance, 'anisotropy').toBeCloseTo(1, 1)

  for (const width of [900, 300]) {
    const { data, height } = await renderGrayPhoto(page, 'newsprint', width)
    const expected = await runPipeline(createPipeline(photo).resize(width, height))
    const deviation = Math.sqrt(getGrainCovariance(data, data))
    const expectedDeviation = Math.sqrt(getGrainCovariance(expected.data, expected.data))
    const correlation = getGrainCovariance(data, expected.data) / (deviation * expectedDeviation)
    expect(deviation).toBeGreaterThan(5)
    expect(Math.abs(deviation / expectedDeviation - 1)).toBeLessThan(0.15)
    expect(correlation).toBeGreaterThan(0.5)
  }
})

test('darkens all four corners by the vignette, and not the center', async ({ page }) => {
  const photo = await renderGrayPhoto(page, 'cobalt', 600)
  const getLevel = (x: number, y: number) => photo.data[4 * (y * photo.width + x)]
  const { vignette } = filters.find((filter) => filter.id === 'cobalt')!
  for (const level of [getLevel(0, 0), getLevel(599, 0), getLevel(0, 799), getLevel(599, 799)]) {
    expect(level / GRAY_LEVEL).toBeCloseTo(1 - vignette, 1)
  }
  expect(getLevel(300, 400) / GRAY_LEVEL).toBeCloseTo(1, 1)
})

/** Uses an identity LUT, and asserts that both coaching frames stay uniformly gray. */
async function renderGrayPhoto(page: Page, filterId: string, width: number): Promise<RgbaImage> {
  const image = createImage(48, 64, () => GRAY_LEVEL)
  const photoSize = { width, height: (width * 4) / 3 }
  const overrides = { filterId, photoSize, lutAsset: createLutAsset((color) => color) }
  const { photoData, maxError, jpegImage } = await compareFrame(page, image, image, {}, overrides)
  expect([maxError, getMaxError(jpegImage.data, image)]).toEqual([0, 0])
  return { ...photoSize, data: photoData }
}

function getGrainCovariance(first: RgbaImage['data'], second: RgbaImage['data']): number {
  let sum = 0
  for (let offset = 0; offset < first.length; offset += 4) {
    sum += (first[offset] - GRAY_LEVEL) * (second[offset] - GRAY_LEVEL)
  }
  return sum / (first.length / 4)
}

function createLutAsset(mapColor: (color: number[]) => number[]) {
  const nodeColors = Array.from({ length: 16 ** 3 }, (_, nodeIndex) =>
    mapColor([0, 4, 8].map((bitOffset) => 17 * ((nodeIndex >> bitOffset) % 16)))
  )
  return { size: 16, rgbBase64: Buffer.from(nodeColors.flat()).toString('base64') }
}

async function compareFrame(
  page: Page,
  { data, ...sensorSize }: RgbaImage,
  expected: RgbaImage,
  geometry: Partial<CameraGeometry>,
  overrides: Partial<FrameReadRequest> = {}
) {
  const { pixels, photoPixels, jpeg } = await page.evaluate((request) => readFrame(request), {
    texturePixels: Buffer.from(data).toString('base64'),
    textureWidth: sensorSize.width,
    isFlippedX: false,
    isFlippedY: false,
    geometry: { lens: 'back', aspect: '3:4', rotationDegrees: 0, sensorSize, ...geometry },
    region: FULL_FRAME_RECT,
    outputSize: { width: expected.width, height: expected.height },
    ...overrides,
  } satisfies FrameReadRequest)
  return {
    maxError: getMaxError(Buffer.from(pixels, 'base64'), expected),
    photoData: Buffer.from(photoPixels, 'base64'),
    jpegImage: await runPipeline(sharp(Buffer.from(jpeg, 'base64'))),
  }
}

function getMaxError(data: RgbaImage['data'], expected: RgbaImage): number {
  const errors = Array.from(expected.data, (level, index) => Math.abs(level - data[index]))
  return errors.reduce((maxError, error) => Math.max(maxError, error))
}

function createImage(width: number, height: number, getLevel: typeof getHashedLevel): RgbaImage {
  const data = new Uint8Array(width * height * 4).map((_, offset) => {
    const pixelIndex = offset >> 2
    const channel = offset % 4
    return channel === 3
      ? 255
      : getLevel(pixelIndex % width, Math.floor(pixelIndex / width), channel)
  })
  return { width, height, data }
}

/** Neighboring pixels differ widely, so any shift or interpolation shows. */
function getHashedLevel(x: number, y: number, channel: number): number {
  return (x * 97 + y * 57 + x * y * 13 + channel * 83) % 256
}

function createPipeline({ width, height, data }: RgbaImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } })
}

async function runPipeline(pipeline: Sharp): Promise<RgbaImage> {
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  return { width: info.width, height: info.height, data }
}
