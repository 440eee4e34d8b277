import { createForegroundMonitor } from '@/adapters/foreground-monitor'
import { createDevStore } from '../state/dev-store'

/** Follows the tab's visibility, and the dev panel can also set it. */
export const foregroundStore = createDevStore('foreground', { isForeground: true })

createForegroundMonitor().subscribe((state) => foregroundStore.setState(state))

/** Runs `action` as if the user had left the app to do it, for example in the system settings. */
export function runInBackground(action: () => void): void {
  foregroundStore.setState({ isForeground: false })
  action()
  foregroundStore.setState({ isForeground: true })
}
