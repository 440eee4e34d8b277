import { fetch } from 'expo/fetch'
import type { Services } from '@/lib/services/services'
import { createForegroundMonitor } from './app-state'
import { storeBilling } from './billing/store-billing'
import { deviceCamera } from './camera/device-camera'
import { deviceMotionSensor } from './device-motion-sensor'
import { documentAttachmentStore } from './document-attachment-store'
import { documentFileStore } from './document-file-store'
import { nativeImageProcessor } from './native-image-processor'
import { createNetworkMonitor } from './network-monitor'
import { secureTokenStore } from './secure-token-store'
import { snapshotJpegEncoder } from './snapshot-jpeg-encoder'
import { createScreenReader, systemHaptics } from './system-feedback'
import { systemLivePhoto } from './system-live-photo'
import { createLockStateMonitor, systemLockScreen } from './system-lock-screen'
import { systemPermissionService } from './system-permission-service'
import { systemPhotoLibrary } from './system-photo-library'
import { systemShareService } from './system-share-service'
import { systemVoice } from './system-voice'

export function createServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled')

  const foregroundMonitor = createForegroundMonitor()
  // Android binds its speech engine on first use, which would delay the first tip or countdown.
  systemVoice.stopSpeaking()

  return {
    apiUrl,
    attachmentStore: documentAttachmentStore,
    billing: storeBilling,
    camera: deviceCamera,
    fetch,
    foregroundMonitor,
    haptics: systemHaptics,
    imageProcessor: nativeImageProcessor,
    jpegEncoder: snapshotJpegEncoder,
    livePhoto: systemLivePhoto,
    lockScreen: systemLockScreen,
    lockStateMonitor: createLockStateMonitor(),
    motionSensor: deviceMotionSensor,
    networkMonitor: createNetworkMonitor(foregroundMonitor),
    permissionService: systemPermissionService,
    photoFileStore: documentFileStore,
    photoLibrary: systemPhotoLibrary,
    screenReader: createScreenReader(),
    shareService: systemShareService,
    tokenStore: secureTokenStore,
    voice: systemVoice,
  }
}
