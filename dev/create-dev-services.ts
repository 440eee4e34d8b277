import type { Services } from '@/lib/services/services'
import { devCamera } from './camera/dev-camera'
import { simulatedMotionSensor } from './camera/simulated-motion-sensor'
import { canvasJpegEncoder } from './fakes/canvas-jpeg-encoder'
import { foregroundStore } from './fakes/fake-foreground-monitor'
import { fakeHaptics } from './fakes/fake-haptics'
import { fetchOverFakeNetwork, networkStore } from './fakes/fake-network'
import { fakePermissionService } from './fakes/fake-permission-service'
import { fakeScreenReader } from './fakes/fake-screen-reader'
import { fakeTokenStore } from './fakes/fake-token-store'
import { fakeVoice } from './fakes/fake-voice'
import { addWheelZoom } from './fakes/wheel-zoom'
import { launchOptions } from './state/launch-options'

export function createDevServices(): Services {
  return {
    apiUrl: launchOptions.apiUrl,
    camera: addWheelZoom(devCamera),
    fetch: fetchOverFakeNetwork,
    foregroundMonitor: foregroundStore,
    haptics: fakeHaptics,
    jpegEncoder: canvasJpegEncoder,
    motionSensor: simulatedMotionSensor,
    networkMonitor: networkStore,
    permissionService: fakePermissionService,
    screenReader: fakeScreenReader,
    tokenStore: fakeTokenStore,
    voice: fakeVoice,
  }
}
