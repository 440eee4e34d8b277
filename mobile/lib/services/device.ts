import type { MotionSample } from '@smidge/core/camera/motion'
import type { StateSource, Unsubscribe } from './subscription'

export type ForegroundMonitor = StateSource<{ isForeground: boolean }>
export type NetworkMonitor = StateSource<{ isOnline: boolean }>

export interface MotionSensor {
  /** Samples at about 30 Hz while subscribed. A phone without the sensors never calls `listener`. */
  subscribe(listener: (sample: MotionSample) => void): Unsubscribe
}

export type HapticPattern = 'selection' | 'impact' | 'success'

export interface Haptics {
  playPattern(pattern: HapticPattern): void
}

export interface ScreenReader extends StateSource<{ isEnabled: boolean }> {
  announceText(text: string): void
}
