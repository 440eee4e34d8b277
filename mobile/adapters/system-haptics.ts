import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics'
import type { HapticPattern, Haptics } from '@/lib/services/device'

const PLAYER_BY_PATTERN: Record<HapticPattern, () => Promise<void>> = {
  selection: selectionAsync,
  impact: impactAsync,
  success: notificationAsync,
}

export const systemHaptics: Haptics = {
  playPattern: (pattern) => void PLAYER_BY_PATTERN[pattern](),
}
