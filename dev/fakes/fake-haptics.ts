import type { HapticPattern, Haptics } from '@/lib/services/device'
import { createDevStore } from '../state/dev-store'

const hapticsStore = createDevStore('haptics', { patterns: [] as HapticPattern[] })

export const fakeHaptics: Haptics = {
  playPattern: (pattern) =>
    hapticsStore.setState(({ patterns }) => ({ patterns: [...patterns, pattern] })),
}
