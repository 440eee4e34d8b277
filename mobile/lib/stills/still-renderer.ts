import type { PixelSize } from '@smidge/core/geometry/types'
import type { PhotoMetadata } from '@/db/photo-record'
import type { FilterId } from '@/lib/filter-catalog/filter'
import { encodeFrameAsJpeg, type FrameInput } from '@/lib/rendering/frame-rendering'
import type { LutLoader } from '@/lib/rendering/lut-texture-cache'
import type { CameraStill } from '@/lib/services/camera'
import type { DecodedImage, ImageEdit } from '@/lib/services/image-processor'
import type { Services } from '@/lib/services/services'
import { addCaptureTime, getExifOrientation, readExif, replaceExif, selectCameraTags } from './exif'
import {
  getStillEdit,
  getStillGeometry,
  isIdentityEdit,
  JPEG_QUALITY_BY_MODE,
  limitSize,
  type StillFraming,
} from './still-edit'
import { addGlTimeout, createStillFilter } from './still-filter'

/** Fills a tile of the three-column grid on a 3× screen. */
export const THUMBNAIL_LONG_EDGE_PX = 540

const THUMBNAIL_JPEG_QUALITY = 0.8
const DRAFT_OPTIONS = { quality: 0.85, maxLongEdgePx: 1280 }
const DRAFT_TIMEOUT_SECONDS = 10

/** The camera's JPEG file, and how to make a photo of it. */
export interface StillRenderRequest extends Pick<CameraStill, 'uri' | 'renderLivePair'> {
  jpegBytes: Uint8Array
  size: PixelSize
  metadata: PhotoMetadata
  /** Null keeps the camera's own framing. */
  framing: StillFraming | null
}

export interface RenderedPhoto {
  jpegBytes: Uint8Array
  thumbnailJpegBytes?: Uint8Array
  movieBytes?: Uint8Array
  /** The filter that was applied, which is null if GL failed. */
  filterId: FilterId
}

export interface StillRenderer {
  /** Draws the preview frame before it returns. */
  renderDraft(previewInput: FrameInput, filterId: FilterId): Promise<Uint8Array>
  /** Encodes the photo at most once. Rejects if the still is undecodable. Calls must not overlap. */
  renderStill(request: StillRenderRequest): Promise<RenderedPhoto>
}

export function createStillRenderer(
  services: Pick<Services, 'imageProcessor' | 'jpegEncoder'>,
  loadLut: LutLoader
): StillRenderer {
  const { imageProcessor, jpegEncoder } = services
  const stillFilter = createStillFilter(services, loadLut)

  /** `encodeImage` is not called for the photo itself if `isUnedited`. */
  async function renderJpegs(
    request: StillRenderRequest,
    edit: ImageEdit,
    encodeImage: (image: DecodedImage, quality: number) => Promise<Uint8Array>,
    isUnedited = false
  ): Promise<Omit<RenderedPhoto, 'filterId'>> {
    const image = await imageProcessor.decodeImage(request.uri, edit)
    const [thumbnailJpegBytes, jpegBytes] = await Promise.all([
      image
        .createScaledImage(limitSize(image.size, THUMBNAIL_LONG_EDGE_PX))
        .then((thumbnail) =>
          encodeImage(thumbnail, THUMBNAIL_JPEG_QUALITY).finally(thumbnail.release)
        ),
      isUnedited
        ? createUneditedPhoto(request).jpegBytes
        : encodeImage(image, getJpegQuality(request)).then((bytes) => addExif(bytes, request)),
    ]).finally(image.release)
    return { jpegBytes, thumbnailJpegBytes }
  }

  async function renderUnfiltered(request: StillRenderRequest): Promise<RenderedPhoto> {
    const edit = getStillEdit(request.size, request.framing)
    const jpegs = await renderJpegs(
      request,
      edit,
      (image, quality) => image.encodeJpeg(quality),
      isIdentityEdit(edit, request.size)
    )
    return { ...jpegs, filterId: null }
  }

  async function renderFiltered(request: StillRenderRequest): Promise<RenderedPhoto> {
    const { id, filterId, aspect } = request.metadata
    const edit = getStillEdit(request.size, request.framing)
    try {
      const scaledSize = limitSize(edit.scaledSize, await stillFilter.getMaxTextureSize())
      const jpegs = await renderJpegs(request, { ...edit, scaledSize }, (image, quality) =>
        stillFilter.encodeFiltered(image, aspect, { quality, filterId })
      )
      return { ...jpegs, filterId }
    } catch (error) {
      console.error(`Applying filterId "${filterId}" to photo ${id} failed`, error)
      return renderUnfiltered(request)
    }
  }

  return {
    renderDraft: (previewInput, filterId) =>
      addGlTimeout(
        imageProcessor,
        encodeFrameAsJpeg(previewInput, jpegEncoder, { ...DRAFT_OPTIONS, filterId }),
        DRAFT_TIMEOUT_SECONDS
      ),
    async renderStill(request) {
      const renderPhoto = request.metadata.filterId ? renderFiltered : renderUnfiltered
      return addMovie(await renderPhoto(request), request)
    },
  }
}

/** Keeps the camera's compressed pixels and its orientation tag, so it needs no decoder. */
export function createUneditedPhoto(request: StillRenderRequest): RenderedPhoto {
  const orientation = getExifOrientation(readExif(request.jpegBytes))
  return { jpegBytes: addExif(request.jpegBytes, request, orientation), filterId: null }
}

function addExif(jpegBytes: Uint8Array, request: StillRenderRequest, orientation = 1): Uint8Array {
  const cameraExif = selectCameraTags(readExif(request.jpegBytes), orientation)
  return replaceExif(jpegBytes, addCaptureTime(cameraExif, request.metadata))
}

async function addMovie(
  photo: RenderedPhoto,
  { renderLivePair, size, framing, metadata }: StillRenderRequest
): Promise<RenderedPhoto> {
  if (!renderLivePair || !framing) return photo
  const { jpegBytes, filterId } = photo
  try {
    const geometry = getStillGeometry(size, framing)
    return { ...photo, ...(await renderLivePair({ jpegBytes, filterId, geometry })) }
  } catch (error) {
    console.error(`Rendering the movie of photo ${metadata.id} failed`, error)
    return photo
  }
}

function getJpegQuality({ framing }: StillRenderRequest): number {
  return JPEG_QUALITY_BY_MODE[framing?.captureMode ?? 'quality']
}
