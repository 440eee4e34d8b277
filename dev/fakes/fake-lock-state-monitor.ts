import type { LockStateMonitor } from '@/lib/services/lock-state-monitor'
import { createDevStore } from '../state/dev-store'

export const lockStateStore = createDevStore('lockState', {
  isLocked: false,
  isUnlockAccepted: true,
})

export const fakeLockStateMonitor: LockStateMonitor = {
  getState: lockStateStore.getState,
  subscribe: lockStateStore.subscribe,
  async requestUnlock() {
    if (lockStateStore.getState().isUnlockAccepted) lockStateStore.setState({ isLocked: false })
    return !lockStateStore.getState().isLocked
  },
}
