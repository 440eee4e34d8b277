import type { Billing } from './billing'
import type { Camera, JpegEncoder } from './camera'
import type {
  ForegroundMonitor,
  Haptics,
  LockScreenService,
  LockStateMonitor,
  MotionSensor,
  NetworkMonitor,
  PermissionService,
  ScreenReader,
  TokenStore,
} from './device'
import type { ImageProcessor } from './image-processor'
import type {
  AttachmentStore,
  LivePhotoService,
  PhotoFileStore,
  PhotoLibrary,
  ShareService,
} from './photos'
import type { Voice } from './voice'

/** Everything that the app needs from its host. An entry point passes it to `registerApp`. */
export interface Services {
  apiUrl: string
  attachmentStore: AttachmentStore
  billing: Billing
  camera: Camera
  fetch(url: string, init: RequestInit): Promise<Response>
  foregroundMonitor: ForegroundMonitor
  haptics: Haptics
  imageProcessor: ImageProcessor
  jpegEncoder: JpegEncoder
  livePhoto: LivePhotoService
  lockScreen: LockScreenService
  lockStateMonitor: LockStateMonitor
  motionSensor: MotionSensor
  networkMonitor: NetworkMonitor
  permissionService: PermissionService
  photoFileStore: PhotoFileStore
  photoLibrary: PhotoLibrary
  screenReader: ScreenReader
  shareService: ShareService
  tokenStore: TokenStore
  voice: Voice
}
