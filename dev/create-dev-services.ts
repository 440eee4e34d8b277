import type { Services } from '@/lib/services/services'
import { devCamera } from './camera/dev-camera'
import { simulatedMotionSensor } from './camera/simulated-motion-sensor'
import { foregroundStore } from './fakes/fake-foreground-monitor'
import { fetchOverFakeNetwork, networkStore } from './fakes/fake-network'
import { fakePermissionService } from './fakes/fake-permission-service'
import { fakeTokenStore } from './fakes/fake-token-store'
import { launchOptions } from './state/launch-options'

export function createDevServices(): Services {
  return {
    apiUrl: launchOptions.apiUrl,
    camera: devCamera,
    fetch: fetchOverFakeNetwork,
    foregroundMonitor: foregroundStore,
    motionSensor: simulatedMotionSensor,
    networkMonitor: networkStore,
    permissionService: fakePermissionService,
    tokenStore: fakeTokenStore,
  }
}
