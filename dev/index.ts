import { registerApp } from '@/lib/register-app'
import { createDevServices } from './create-dev-services'
import { prepareInstallation } from './installation'
import { mountDevPanel } from './panel/dev-panel'
import { runInSingleTab } from './single-tab'

runInSingleTab(async () => {
  await prepareInstallation()
  registerApp(createDevServices())
  mountDevPanel()
})
