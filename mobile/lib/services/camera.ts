import type { CameraCapabilities, CaptureMode, Lens } from '@smidge/core/camera/camera-state'
import type { CameraGeometry } from '@smidge/core/camera/coordinate-spaces'
import type { NormalizedPoint, PixelSize } from '@smidge/core/geometry/types'
import type { ExpoWebGLRenderingContext, GLView } from 'expo-gl'
import type { ComponentType } from 'react'

/**
 * Supplies frames as a GL texture. Its coordinates are in sensor space: the whole camera image
 * after zoom, upright for a phone held in portrait, and never mirrored.
 */
export interface Camera {
  /** Runs the device session while mounted. Its parent has the size of the whole sensor image. */
  SessionView: ComponentType<CameraSessionViewProps>
}

export interface CameraSessionViewProps {
  lens: Lens
  /** Shows the camera's own preview, mirrored for the front lens. Constant while mounted. */
  isPreviewVisible: boolean
  /** Receives a session when frames start or resume, and null when they stop. */
  onSessionChange(session: CameraSession | null): void
  /** A hardware button asks for a photo. */
  onShutterPress(): void
  onError(error: Error): void
}

/**
 * Starts at 1× zoom, with no exposure bias and automatic focus. Each setter rejects a value outside
 * `capabilities`, and every method rejects once the session has stopped being valid.
 */
export interface CameraSession {
  lens: Lens
  capabilities: CameraCapabilities
  /** Null if the lens cannot record Live Photos. */
  livePhotoRecorder: LivePhotoRecorder | null
  /** Resolves once the texture holds a frame. */
  openTexture(glView: GLView, gl: ExpoWebGLRenderingContext): Promise<CameraTexture>
  setZoomFactor(zoomFactor: number): Promise<void>
  setExposureBias(exposureBiasEv: number): Promise<void>
  /** Focuses and meters at `sensorPoint`, as far as the lens supports each; null restores automatic. */
  setFocusPoint(sensorPoint: NormalizedPoint | null): Promise<void>
  /** Resolves once the still's file is written. Overlapping calls are queued and resolve in order. */
  captureStill(captureMode: CaptureMode): Promise<CameraStill>
}

export interface LivePhotoRecorder {
  captureModes: readonly CaptureMode[]
  /** A movie starts before its still, so the camera buffers frames while this is true. */
  setEnabled(isEnabled: boolean): Promise<void>
  /** Resolves when the movie has ended, to a still that has `renderLivePair`. Calls may overlap. */
  captureStill(captureMode: CaptureMode): Promise<CameraStill>
}

export interface LivePairRequest {
  /** The still, rendered with `geometry` and `filterId`. */
  jpegBytes: Uint8Array
  geometry: CameraGeometry
  filterId: string | null
}

export interface LivePair {
  jpegBytes: Uint8Array
  movieBytes: Uint8Array
}

/** One exposure. It stays valid after its session ends, until it is released. */
export interface CameraStill {
  /** A JPEG file of the whole sensor image, never mirrored. The receiver may move the file. */
  uri: string
  /** The clockwise rotation that takes the image, after its EXIF orientation, to sensor space. */
  rotationDegrees: number
  /** Crops and filters the movie like the still, and marks the two as one Live Photo. */
  renderLivePair?(request: LivePairRequest): Promise<LivePair>
  /** Deletes the files that were not moved. */
  release(): void
}

/** Opening or updating a texture may bind it. The consumer sets its filter and wrap parameters. */
export interface SensorTexture {
  texture: WebGLTexture
  /**
   * Size of the sensor-space image. A phone's preview texture has other texel dimensions, so it
   * must be sampled with normalized coordinates.
   */
  size: PixelSize
  /** Whether texture coordinate u = 0 is the right edge of sensor space. */
  isFlippedX: boolean
  /** Whether texture coordinate v = 0 is the bottom edge of sensor space. */
  isFlippedY: boolean
  release(): void
}

export interface CameraTexture extends SensorTexture {
  /** Makes the newest frame current. Returns false when the texture's content is unchanged. */
  updateFrame(): boolean
  /** Whether the platform has paused GL, so that a readback would block the JavaScript thread. */
  isSuspended?(): boolean
}

interface FramebufferEncodeRequest {
  gl: ExpoWebGLRenderingContext
  /** Row 0, the first row that `readPixels` returns, holds the top of the image. */
  framebuffer: WebGLFramebuffer
  size: PixelSize
  /** In (0, 1]. */
  quality: number
}

export interface JpegEncoder {
  /**
   * The caller leaves the framebuffer's content unchanged until the promise settles. On iOS the
   * image loses up to 2 px at its right and bottom edges, to a multiple of the screen's scale.
   */
  encodeFramebuffer(request: FramebufferEncodeRequest): Promise<Uint8Array<ArrayBuffer>>
}
