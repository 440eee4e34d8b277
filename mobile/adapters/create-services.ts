import { fetch } from 'expo/fetch'
import type { Services } from '@/lib/services/services'
import { deviceCamera } from './camera/device-camera'
import { createForegroundMonitor } from './foreground-monitor'
import { createNetworkMonitor } from './network-monitor'
import { secureTokenStore } from './secure-token-store'
import { systemPermissionService } from './system-permission-service'

export function createServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled')

  return {
    apiUrl,
    camera: deviceCamera,
    fetch,
    foregroundMonitor: createForegroundMonitor(),
    networkMonitor: createNetworkMonitor(),
    permissionService: systemPermissionService,
    tokenStore: secureTokenStore,
  }
}
