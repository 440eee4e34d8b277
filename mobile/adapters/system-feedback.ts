import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics'
import { AccessibilityInfo } from 'react-native'
import { createStore } from 'zustand'
import type { HapticPattern, Haptics, ScreenReader } from '@/lib/services/device'

const PLAYER_BY_PATTERN: Record<HapticPattern, () => Promise<void>> = {
  selection: selectionAsync,
  impact: impactAsync,
  success: notificationAsync,
}

export const systemHaptics: Haptics = {
  playPattern: (pattern) => void PLAYER_BY_PATTERN[pattern](),
}

export function createScreenReader(): ScreenReader {
  const store = createStore(() => ({ isEnabled: false }))
  const applyState = (isEnabled: boolean): void => store.setState({ isEnabled })

  AccessibilityInfo.addEventListener('screenReaderChanged', applyState)
  void AccessibilityInfo.isScreenReaderEnabled().then(applyState)

  return {
    ...store,
    // Without `queue`, VoiceOver drops an announcement made while it reads a pressed control.
    announceText: (text) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  }
}
