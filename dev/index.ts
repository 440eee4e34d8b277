import { registerApp } from '@/lib/register-app'
import { createDevServices } from './create-dev-services'
import { mountDevPanel } from './panel/dev-panel'
import { runInSingleTab } from './single-tab'

runInSingleTab(() => {
  registerApp(createDevServices())
  mountDevPanel()
})
