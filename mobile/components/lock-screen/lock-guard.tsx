import type { ReactNode } from 'react'
import { useIsLocked, usePermissionStatus } from '@/components/runtime/device-hooks'
import { getUnlockReason } from './route-access'
import { UnlockScreen } from './unlock-screen'

interface LockGuardProps {
  routeName: string
  children: ReactNode
}

/** A guarded screen is not mounted at all, so it can neither load data nor open a dialog. */
export function LockGuard({ routeName, children }: LockGuardProps): ReactNode {
  const isLocked = useIsLocked()
  const cameraPermission = usePermissionStatus('camera')
  const unlockReason = getUnlockReason(routeName, { isLocked, cameraPermission })
  return unlockReason ? <UnlockScreen reason={unlockReason} /> : children
}
