import type { Camera } from './camera'
import type {
  ForegroundMonitor,
  Haptics,
  MotionSensor,
  NetworkMonitor,
  ScreenReader,
} from './device'
import type { JpegEncoder } from './jpeg-encoder'
import type { PermissionService } from './permission-service'
import type { TokenStore } from './token-store'
import type { Voice } from './voice'

/** Everything that the app needs from its host. An entry point passes it to `registerApp`. */
export interface Services {
  apiUrl: string
  camera: Camera
  fetch(url: string, init: RequestInit): Promise<Response>
  foregroundMonitor: ForegroundMonitor
  haptics: Haptics
  jpegEncoder: JpegEncoder
  motionSensor: MotionSensor
  networkMonitor: NetworkMonitor
  permissionService: PermissionService
  screenReader: ScreenReader
  tokenStore: TokenStore
  voice: Voice
}
