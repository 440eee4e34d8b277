import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import type { ReactNode } from 'react'
import { useIsLocked, usePermissionStatus } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { returnToCamera } from '@/components/ui/navigation'
import { Screen } from '@/components/ui/screen'
import { getUnlockReason, type UnlockReason } from './route-access'

const TEXT_BY_REASON: Record<UnlockReason, { title: string; description: string }> = {
  cameraPermission: {
    title: 'Unlock to set up the camera',
    description: 'Allow the camera once, and Smidge will open straight from your Lock Screen.',
  },
  gallery: {
    title: 'Unlock to see your photos',
    description: 'Earlier photos stay private while your phone is locked. New ones are saved.',
  },
  plans: {
    title: 'Unlock to see plans',
    description: 'Plans add coaching sessions and filters. Unlock your phone to choose one.',
  },
  settings: {
    title: 'Unlock to open Settings',
    description: 'Your account and settings stay private while your phone is locked.',
  },
  other: {
    title: 'Unlock to continue',
    description: 'This part of Smidge stays private while your phone is locked.',
  },
}

function UnlockScreen({ reason }: { reason: UnlockReason }): ReactNode {
  const { lockStateMonitor } = useRuntime().services
  return (
    <Screen>
      <EmptyState
        icon={Lock}
        headingLevel={1}
        {...TEXT_BY_REASON[reason]}
        footer={
          <>
            <Button
              label="Unlock"
              icon={LockOpen}
              onPress={() => void lockStateMonitor.requestUnlock()}
            />
            {reason !== 'cameraPermission' && (
              <Button label="Back to Camera" variant="ghost" onPress={returnToCamera} />
            )}
          </>
        }
      />
    </Screen>
  )
}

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
