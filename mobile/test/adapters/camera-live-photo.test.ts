import { ASPECT_RATIOS } from '@smidge/core/camera/camera-state'
import {
  getFrameToSensorTransform,
  type CameraGeometry,
} from '@smidge/core/camera/coordinate-spaces'
import { transformPoint } from '@smidge/core/geometry/affine-transform'
import { beforeEach, expect, it, vi } from 'vitest'
import { openDeviceLiveRecorder } from '@/adapters/camera/device-live-recorder'
import { getMovieFraming } from '@/adapters/camera/live-movie-format'
import type { MovieExportRequest, NativeStill } from '@/modules/live-photo'

const fileUris = vi.hoisted(() => new Set<string>())
vi.mock('react-native', () => import('./fake-react-native'))
vi.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: class {
    uri: string
    constructor(...segments: string[]) {
      this.uri = segments.join('/')
    }
    get exists() {
      return fileUris.has(this.uri)
    }
    bytes = async () => Uint8Array.of(4)
    delete() {
      if (!fileUris.delete(this.uri)) throw new Error(`${this.uri} does not exist`)
    }
  },
}))
vi.mock('@/lib/filter-catalog/catalog', () => ({
  loadLut: () => ({ size: 2, rgbBytes: new Uint8Array(24).fill(255, 3, 4) }),
}))

const BUFFER_SIZE = { width: 4032, height: 3024 }
const GEOMETRY: CameraGeometry = {
  lens: 'back',
  aspect: '3:4',
  rotationDegrees: 0,
  sensorSize: { width: 3024, height: 4032 },
}
const PAIR_REQUEST = { jpegBytes: Uint8Array.of(1), geometry: GEOMETRY, filterId: 'graphite' }

beforeEach(() => fileUris.clear())

function createNativeModule(overrides: Partial<NativeStill> = {}) {
  return {
    getCaptureSupport: vi.fn(async () => true),
    setCaptureEnabled: vi.fn(),
    async captureStill(_viewTag: number, _jpegQuality: number, hasMovie: boolean) {
      const uris = { photoUri: 'still.jpg', movieUri: 'movie.mov' }
      const livePhoto = {
        ...uris,
        ...BUFFER_SIZE,
        exifOrientation: 6,
        stillTimeSeconds: hasMovie ? 1.4 : undefined,
        ...overrides,
      }
      fileUris.add(uris.photoUri)
      if (livePhoto.stillTimeSeconds) fileUris.add(uris.movieUri)
      return livePhoto
    },
    exportMovie: vi.fn(async (request: MovieExportRequest, _cubeBytes: Uint8Array) => {
      fileUris.add(request.outputUri)
    }),
    addStillIdentifier: vi.fn(async () => Uint8Array.of(3)),
    saveToLibrary: vi.fn(),
    sharePair: vi.fn(),
  }
}

async function captureLiveStill(nativeModule: ReturnType<typeof createNativeModule>) {
  return (await openDeviceLiveRecorder(nativeModule, 7))!.captureStill('quality')
}

it('has no recorder without the native module or without lens support', async () => {
  const nativeModule = createNativeModule()
  nativeModule.getCaptureSupport.mockResolvedValue(false)
  expect(await openDeviceLiveRecorder(nativeModule, 7)).toBeNull()
  expect(await openDeviceLiveRecorder(null, 7)).toBeNull()
})

it('writes one identifier to both files, filters the movie and leaves no file behind', async () => {
  const nativeModule = createNativeModule()
  const still = await captureLiveStill(nativeModule)
  const pair = await still.renderLivePair!(PAIR_REQUEST)
  still.release()

  const [request, cubeBytes] = nativeModule.exportMovie.mock.calls[0]
  expect(request).toMatchObject({ sourceUri: 'movie.mov', stillTimeSeconds: 1.4, cubeDimension: 2 })
  expect([...new Float32Array(cubeBytes.buffer, 0, 8)]).toEqual([0, 0, 0, 1, 1, 0, 0, 1])
  expect(cubeBytes).toHaveLength(2 ** 3 * 16)
  expect(nativeModule.addStillIdentifier).toHaveBeenCalledWith(
    PAIR_REQUEST.jpegBytes,
    request.contentIdentifier
  )
  expect(pair).toEqual({ jpegBytes: Uint8Array.of(3), movieBytes: Uint8Array.of(4) })
  expect([...fileUris]).toEqual([])
})

it('rejects the pair but releases the still when the movie was not recorded', async () => {
  const still = await captureLiveStill(createNativeModule({ stillTimeSeconds: undefined }))
  await expect(still.renderLivePair!(PAIR_REQUEST)).rejects.toThrow('was not recorded')
  still.release()
  expect([...fileUris]).toEqual([])
})

it('leaves the buffer unrotated when the home edge is on the right', () => {
  const { transform } = getMovieFraming(BUFFER_SIZE, {
    ...GEOMETRY,
    aspect: '4:3',
    rotationDegrees: 270,
  })
  expect(transform).toEqual([1440, 0, 0, 1080, 0, 0].map((value) => expect.closeTo(value)))
})

it('leaves the buffer of a portrait sensor unrotated in portrait', () => {
  const { transform } = getMovieFraming(GEOMETRY.sensorSize, GEOMETRY)
  expect(transform).toEqual([1080, 0, 0, 1440, 0, 0].map((value) => expect.closeTo(value)))
})

it.each(ASPECT_RATIOS)('frames a %s movie like its still, with even dimensions', (aspect) => {
  const framePoint = { x: 0.2, y: 0.1 }
  for (const lens of ['back', 'front'] as const) {
    for (const rotationDegrees of [0, 90, 180, 270] as const) {
      const geometry = { ...GEOMETRY, aspect, lens, rotationDegrees }
      const { width, height, transform } = getMovieFraming(BUFFER_SIZE, geometry)
      const [a, b, c, d, e, f] = transform
      const sensorPoint = transformPoint(getFrameToSensorTransform(geometry), framePoint)
      // With y upward, the landscape buffer is the transpose of sensor space.
      const bufferPoint = { x: sensorPoint.y, y: sensorPoint.x }

      expect(transformPoint({ a, b, c, d, e, f }, bufferPoint)).toEqual({
        x: expect.closeTo(framePoint.x * width),
        y: expect.closeTo((1 - framePoint.y) * height),
      })
      expect([width % 2, height % 2]).toEqual([0, 0])
    }
  }
})
