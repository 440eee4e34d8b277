import type { Services } from '@/lib/services/services'
import { addWheelZoom, devCamera } from './camera/dev-camera'
import { simulatedMotionSensor } from './camera/simulated-motion-sensor'
import { fakeBilling } from './fakes/billing/fake-billing'
import { fakeAttachmentStore } from './fakes/fake-attachment-store'
import {
  fakeHaptics,
  fakeLockStateMonitor,
  fakePermissionService,
  fakeScreenReader,
  fakeTokenStore,
  fetchOverFakeNetwork,
  foregroundStore,
  networkStore,
} from './fakes/fake-device'
import { fakeLivePhoto } from './fakes/fake-live-photo'
import { fakeLockScreen } from './fakes/fake-lock-screen'
import { fakePhotoFileStore } from './fakes/fake-photo-file-store'
import { fakePhotoLibrary, fakeShareService } from './fakes/fake-photo-library'
import { fakeVoice } from './fakes/fake-voice'
import { createWorkerJpegEncoder, workerImageProcessor } from './fakes/worker-image-services'
import { launchOptions } from './state/dev-store'

export function createDevServices(): Services {
  return {
    apiUrl: launchOptions.apiUrl,
    attachmentStore: fakeAttachmentStore,
    billing: fakeBilling,
    camera: addWheelZoom(devCamera),
    fetch: fetchOverFakeNetwork,
    foregroundMonitor: foregroundStore,
    haptics: fakeHaptics,
    imageProcessor: workerImageProcessor,
    jpegEncoder: createWorkerJpegEncoder(),
    livePhoto: fakeLivePhoto,
    lockScreen: fakeLockScreen,
    lockStateMonitor: fakeLockStateMonitor,
    motionSensor: simulatedMotionSensor,
    networkMonitor: networkStore,
    permissionService: fakePermissionService,
    photoFileStore: fakePhotoFileStore,
    photoLibrary: fakePhotoLibrary,
    screenReader: fakeScreenReader,
    shareService: fakeShareService,
    tokenStore: fakeTokenStore,
    voice: fakeVoice,
  }
}
