// Named imports load on first use, and a test may set these stores before the camera starts.
import './camera/camera-simulator-store'
import './camera/clip-recorder'
import { registerApp } from '@/register-app'
import { createDevServices } from './create-dev-services'
import { prepareInstallation, runInSingleTab } from './installation'
import { mountDevPanel } from './panel/dev-panel'

runInSingleTab(async () => {
  await prepareInstallation()
  registerApp(createDevServices())
  mountDevPanel()
})
