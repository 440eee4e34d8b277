import type { StateSource } from './subscription'

export interface LockStateMonitor extends StateSource<{ isLocked: boolean }> {
  /** Shows the system's unlock prompt, and resolves to whether the phone is then unlocked. */
  requestUnlock(): Promise<boolean>
}
