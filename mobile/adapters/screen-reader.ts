import { AccessibilityInfo } from 'react-native'
import { createStore } from 'zustand'
import type { ScreenReader } from '@/lib/services/device'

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
