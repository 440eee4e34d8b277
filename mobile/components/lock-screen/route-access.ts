import type { PermissionStatus } from '@/lib/services/device'

export type UnlockReason = 'cameraPermission' | 'gallery' | 'plans' | 'settings' | 'other'

interface AccessState {
  isLocked: boolean
  cameraPermission: PermissionStatus
}

/** Returns null if the route may render. A route that is not named here needs an unlock. */
export function getUnlockReason(
  routeName: string,
  { isLocked, cameraPermission }: AccessState
): UnlockReason | null {
  if (!isLocked) return null
  switch (routeName) {
    case 'index':
      // The system shows neither a permission prompt nor its settings over the Lock Screen.
      return cameraPermission === 'granted' ? null : 'cameraPermission'
    // Viewer reads only the photo list, which hides earlier photos while the phone is locked.
    case 'viewer/[id]':
    case '+not-found':
      return null
    case 'gallery':
    case 'plans':
    case 'settings':
      return routeName
    default:
      return 'other'
  }
}
