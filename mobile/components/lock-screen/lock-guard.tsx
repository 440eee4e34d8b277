import type { ReactNode } from 'react'
import { getUnlockReason } from '@/lib/lock-screen/route-access'
import { useIsLocked } from '@/lib/lock-screen/use-is-locked'
import { usePermissionStatus } from '@/lib/permissions/use-permission-status'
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
