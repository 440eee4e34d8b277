import type { Services } from '@/lib/services/services'
import { devCamera } from './camera/dev-camera'
import { simulatedMotionSensor } from './camera/simulated-motion-sensor'
import { foregroundStore } from './fakes/fake-foreground-monitor'
import { fakeHaptics } from './fakes/fake-haptics'
import { fetchOverFakeNetwork, networkStore } from './fakes/fake-network'
import { fakePermissionService } from './fakes/fake-permission-service'
import { fakeScreenReader } from './fakes/fake-screen-reader'
import { fakeTokenStore } from './fakes/fake-token-store'
import { fakeVoice } from './fakes/fake-voice'
import { launchOptions } from './state/launch-options'

export function createDevServices(): Services {
  return {
    apiUrl: launchOptions.apiUrl,
    camera: devCamera,
    fetch: fetchOverFakeNetwork,
    foregroundMonitor: foregroundStore,
    haptics: fakeHaptics,
    motionSensor: simulatedMotionSensor,
    networkMonitor: networkStore,
    permissionService: fakePermissionService,
    screenReader: fakeScreenReader,
    tokenStore: fakeTokenStore,
    voice: fakeVoice,
  }
}
