import type { AttachmentStore } from './attachment-store'
import type { Billing } from './billing'
import type { Camera } from './camera'
import type {
  ForegroundMonitor,
  Haptics,
  MotionSensor,
  NetworkMonitor,
  ScreenReader,
} from './device'
import type { JpegEncoder } from './jpeg-encoder'
import type { LivePhotoService } from './live-photo'
import type { LockScreenService } from './lock-screen'
import type { LockStateMonitor } from './lock-state-monitor'
import type { PermissionService } from './permission-service'
import type { PhotoFileStore } from './photo-file-store'
import type { PhotoLibrary } from './photo-library'
import type { ShareService } from './share-service'
import type { TokenStore } from './token-store'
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
