import { ASPECT_RATIOS } from '@smidge/core/camera/camera-state'
import { getFrameSize, getFrameToSensorTransform } from '@smidge/core/camera/coordinate-spaces'
import { transformPoint } from '@smidge/core/geometry/affine-transform'
import piexif from 'piexifjs'
import sharp from 'sharp'
import { afterEach, describe, expect, it, vi } from 'vitest'
import { encodeFrameAsJpeg } from '@/lib/rendering/frame-rendering'
import { readExif } from '@/lib/stills/exif'
import { getStillEdit, readImageSize } from '@/lib/stills/still-edit'
import { addGlTimeout } from '@/lib/stills/still-filter'
import { createStillRenderer } from '@/lib/stills/still-renderer'
import { createMetadata, STILL_JPEG } from './photo-fixtures'

vi.mock('@/lib/rendering/frame-rendering', () => ({ encodeFrameAsJpeg: vi.fn() }))
vi.mock('@/lib/rendering/texture-renderer', () => ({ createTextureRenderer: (gl) => ({ gl }) }))

const SENSOR_SIZE = { width: 96, height: 128 }
const QUARTER_TURNS = [0, 90, 180, 270]
const FRAMING = {
  lens: 'back',
  aspect: '3:4',
  rotationDegrees: 0,
  stillRotationDegrees: 0,
  captureMode: 'quality',
}

afterEach(() => void vi.useRealTimers().restoreAllMocks())

/** Red encodes the sensor-space x, and green the y. */
function createSensorImage() {
  const { width, height } = SENSOR_SIZE
  const pixels = Array.from({ length: width * height }, (_, index) => [
    (255 * (index % width)) / width,
    (255 * Math.floor(index / width)) / height,
    0,
  ])
  return sharp(Uint8Array.from(pixels.flat()), { raw: { width, height, channels: 3 } })
}

async function decodeWithSharp(jpegBytes, { cropRect, scaledSize, rotationDegrees, isMirrored }) {
  let pngBytes = jpegBytes
  for (const applyOperation of [
    (image) => image.autoOrient(),
    (image) => image.extract({ ...cropRect, left: cropRect.x, top: cropRect.y }).resize(scaledSize),
    (image) => image.rotate(rotationDegrees),
    (image) => image.flop(isMirrored),
  ]) {
    pngBytes = await applyOperation(sharp(pngBytes)).png().toBuffer()
  }
  return pngBytes
}

function createFixture(jpegBytes) {
  const methodNames = ['createTexture', 'bindTexture', 'texStorage2D', 'texSubImage2D']
  const gl = {
    ...Object.fromEntries(methodNames.map((name) => [name, vi.fn()])),
    OUT_OF_MEMORY: 0x505,
    deleteTexture: vi.fn(),
    endFrameEXP: vi.fn(),
    isContextLost: () => false,
    getParameter: () => 4096,
    getError: vi.fn(() => 0),
  }
  const readRows = vi.fn(async () => new Uint8Array())
  const fullSizeEncodes = []
  const imageProcessor = {
    createGlContext: vi.fn(async () => gl),
    isGlSuspended: () => false,
    waitForGlResumption: async () => {},
    decodeImage: vi.fn(async (_uri, edit) => ({
      size: edit.scaledSize,
      readRows,
      release() {},
      createScaledImage: async (size) => ({
        size,
        readRows: vi.fn(),
        encodeJpeg: async () => Uint8Array.of(1),
        release() {},
      }),
      async encodeJpeg(quality) {
        fullSizeEncodes.push(quality)
        return sharp(await decodeWithSharp(jpegBytes, edit))
          .jpeg({ quality: 100 })
          .toBuffer()
      },
    })),
  }
  const { renderStill } = createStillRenderer({ imageProcessor }, vi.fn())

  function renderPhoto({
    filterId = null,
    size = readImageSize(jpegBytes),
    renderLivePair,
    ...framing
  } = {}) {
    const metadata = { ...createMetadata('a', new Date('2026-06-20T18:45:07.089Z')), filterId }
    return renderStill({
      jpegBytes,
      size,
      metadata,
      renderLivePair,
      framing: { ...FRAMING, ...framing },
    })
  }
  return { gl, readRows, imageProcessor, fullSizeEncodes, renderPhoto }
}

describe('an unfiltered photo', () => {
  it.each(QUARTER_TURNS)('matches the preview with stillRotationDegrees %i', async (degrees) => {
    const stillBytes = await createSensorImage().rotate(-degrees).jpeg({ quality: 100 }).toBuffer()
    const { renderPhoto } = createFixture(stillBytes)
    for (const lens of ['back', 'front']) {
      for (const [index, rotationDegrees] of QUARTER_TURNS.entries()) {
        const aspect = ASPECT_RATIOS[(index + degrees / 90) % ASPECT_RATIOS.length]
        const geometry = { lens, aspect, rotationDegrees, sensorSize: SENSOR_SIZE }
        const { jpegBytes } = await renderPhoto({ ...geometry, stillRotationDegrees: degrees })

        const { data, info } = await sharp(jpegBytes).raw().toBuffer({ resolveWithObject: true })
        const offset =
          3 * (Math.floor(info.height * 0.1) * info.width + Math.floor(info.width * 0.3))
        const expected = transformPoint(getFrameToSensorTransform(geometry), { x: 0.3, y: 0.1 })
        expect(info).toMatchObject(getFrameSize(geometry))
        expect(data[offset] / 255).toBeCloseTo(expected.x, 1)
        expect(data[offset + 1] / 255).toBeCloseTo(expected.y, 1)
      }
    }
  })

  it.each([
    ['3:4', 0, 6],
    ['1:1', 1, 1],
  ])('at %s is encoded %i times and uses no GL', async (aspect, encodeCount, orientation) => {
    const still = createSensorImage().rotate(-90).withMetadata({ orientation: 6 })
    const fixture = createFixture(await still.jpeg().toBuffer())
    const { jpegBytes } = await fixture.renderPhoto({ aspect })

    expect(fixture.fullSizeEncodes).toHaveLength(encodeCount)
    expect(fixture.imageProcessor.createGlContext).not.toHaveBeenCalled()
    expect(await sharp(jpegBytes).metadata()).toMatchObject({
      orientation,
      autoOrient: getFrameSize({ ...FRAMING, aspect, sensorSize: SENSOR_SIZE }),
    })
  })

  it.each([
    ['quality', 4032, 4032],
    ['quality', 8064, 5120],
    ['balanced', 4032, 2048],
  ])('in %s mode reduces a long edge of %i px to %i px', (captureMode, height, expectedHeight) => {
    const edit = getStillEdit({ width: 0.75 * height, height }, { ...FRAMING, captureMode })
    expect(edit.scaledSize).toEqual({ width: 0.75 * expectedHeight, height: expectedHeight })
  })
})

describe('a filtered photo', () => {
  it('is uploaded in bounded parts, within MAX_TEXTURE_SIZE, and encoded only by GL', async () => {
    encodeFrameAsJpeg.mockResolvedValue(STILL_JPEG)
    const { gl, readRows, fullSizeEncodes, renderPhoto } = createFixture(STILL_JPEG)
    const photo = await renderPhoto({ filterId: 'biscuit', size: { width: 3600, height: 4800 } })

    const rowCounts = readRows.mock.calls.map(([, rowCount]) => rowCount)
    expect(rowCounts.reduce((sum, rowCount) => sum + rowCount)).toBe(4096)
    expect(Math.max(...rowCounts) * 3072 * 4).toBeLessThanOrEqual(4_000_000)
    expect(encodeFrameAsJpeg.mock.calls.map(([, , options]) => options)).toEqual([
      { filterId: 'biscuit', quality: 0.8 },
      { filterId: 'biscuit', quality: 0.95 },
    ])
    expect([photo.filterId, fullSizeEncodes]).toEqual(['biscuit', []])
    expect(gl.deleteTexture).toHaveBeenCalledTimes(2)
  })

  it.each([
    ['no context', (fixture) => fixture.imageProcessor.createGlContext.mockRejectedValue('EGL')],
    ['readRows rejects', (fixture) => fixture.readRows.mockRejectedValue('ReadRowsFailed')],
    ['OUT_OF_MEMORY', (fixture) => fixture.gl.getError.mockReturnValue(0x505)],
  ])('keeps its crop and has filterId null on %s', async (_name, injectFault) => {
    vi.spyOn(console, 'error').mockReturnValue()
    const fixture = createFixture(STILL_JPEG)
    injectFault(fixture)
    const photo = await fixture.renderPhoto({ filterId: 'biscuit', aspect: '1:1' })

    expect(photo.filterId).toBeNull()
    expect(readImageSize(photo.jpegBytes)).toEqual({ width: 300, height: 300 })
  })

  it('times out a GL operation only over the seconds in which GL runs', async () => {
    vi.useFakeTimers()
    const isGlSuspended = vi.fn(() => true)
    const onError = vi.fn()
    addGlTimeout({ isGlSuspended }, new Promise(() => {}), 10).catch(onError)
    await vi.advanceTimersByTimeAsync(60_000)
    isGlSuspended.mockReturnValue(false)
    await vi.advanceTimersByTimeAsync(9_000)
    expect(onError).not.toHaveBeenCalled()
    await vi.advanceTimersByTimeAsync(1_000)
    expect(onError).toHaveBeenCalledOnce()
  })
})

describe('a Live Photo', () => {
  it('gives its movie the geometry and filter of the still', async () => {
    encodeFrameAsJpeg.mockResolvedValue(STILL_JPEG)
    const pair = { jpegBytes: Uint8Array.of(3), movieBytes: Uint8Array.of(4) }
    const renderLivePair = vi.fn(async () => pair)
    const options = { filterId: 'graphite', aspect: '1:1', renderLivePair }

    expect(await createFixture(STILL_JPEG).renderPhoto(options)).toMatchObject(pair)
    expect(renderLivePair.mock.calls).toMatchObject([
      [{ filterId: 'graphite', geometry: { aspect: '1:1' } }],
    ])
  })

  it('is a still when its movie fails', async () => {
    vi.spyOn(console, 'error').mockReturnValue()
    const renderLivePair = () => Promise.reject(new Error('The movie was not recorded'))
    const photo = await createFixture(STILL_JPEG).renderPhoto({ renderLivePair })
    expect([readImageSize(photo.jpegBytes).width, photo.movieBytes]).toEqual([300, undefined])
  })
})

describe('EXIF', () => {
  it.each(['3:4', '1:1'])(
    'at %s has the time, camera and exposure, and no location',
    async (aspect) => {
      const still = createSensorImage().withExif({
        IFD0: { Make: 'Acme', Model: 'Phone 9' },
        IFD2: {
          ExposureTime: '1/120',
          FNumber: '9/5',
          ISOSpeedRatings: '200',
          BodySerialNumber: 'S7',
        },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
      })
      const { jpegBytes } = await createFixture(await still.jpeg().toBuffer()).renderPhoto({
        aspect,
      })

      const exif = piexif.load((await sharp(jpegBytes).metadata()).exif.toString('latin1'))
      const entries = ['0th', 'Exif', 'GPS'].flatMap((name) =>
        Object.entries(exif[name]).map(([tag, value]) => [piexif.TAGS[name][tag].name, value])
      )
      expect(Object.fromEntries(entries)).toEqual({
        Make: 'Acme',
        Model: 'Phone 9',
        Orientation: 1,
        ExifTag: expect.any(Number),
        ExifVersion: '0231',
        ExposureTime: [1, 120],
        FNumber: [9, 5],
        ISOSpeedRatings: 200,
        DateTimeOriginal: '2026:06:21 00:15:07',
        SubSecTimeOriginal: '089',
        OffsetTimeOriginal: '+05:30',
      })
    }
  )

  it('reads a malformed segment as empty', () => {
    const segment = Buffer.from('\xff\xd8\xff\xe1\x00\x0cExif\0\0MM\0*', 'latin1')
    expect(readExif(Buffer.concat([segment, STILL_JPEG.subarray(2)]))).toEqual({})
  })
})
