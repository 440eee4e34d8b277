import type { MotionSample } from '@smidge/core/camera/motion'

export type Unsubscribe = () => void

/** A device state that can be read synchronously and observed. A zustand store satisfies it. */
export interface StateSource<State> {
  getState(): State
  subscribe(listener: (state: State) => void): Unsubscribe
}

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

export interface LockStateMonitor extends StateSource<{ isLocked: boolean }> {
  /** Shows the system's unlock prompt, and resolves to whether the phone is then unlocked. */
  requestUnlock(): Promise<boolean>
}

export const PERMISSION_NAMES = ['camera', 'microphone', 'speech', 'photoLibrary'] as const

export type PermissionName = (typeof PERMISSION_NAMES)[number]
export type PermissionStatus = 'undetermined' | 'granted' | 'denied'

export interface PermissionService {
  /** False where the microphone permission also covers speech recognition. */
  hasSpeechPrompt: boolean
  getStatus(name: PermissionName): Promise<PermissionStatus>
  /** Shows the system prompt if the system still allows one. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>
  openSystemSettings(): Promise<void>
}

export type SecretName = 'token' | 'signedOutToken' | 'installationId'

/** Storage for credentials, encrypted by the operating system. */
export interface TokenStore {
  readSecret(name: SecretName): Promise<string | null>
  writeSecret(name: SecretName, value: string): Promise<void>
  deleteSecret(name: SecretName): Promise<void>
}

/**
 * The system's camera shortcuts, and the photos of the iOS locked camera extension. Each launch of
 * the extension leaves one session directory. Android has no sessions: it runs the app itself.
 */
export interface LockScreenService {
  listSessionUris(): Promise<string[]>
  listFileNames(sessionUri: string): Promise<string[]>
  readFile(sessionUri: string, fileName: string): Promise<Uint8Array>
  /** Deletes the session's directory. */
  invalidateSession(sessionUri: string): Promise<void>
  /** The system can deliver a session after the app has opened. */
  subscribeToSessions(listener: () => void): Unsubscribe
  /** Calls `listener` when a camera shortcut opens the app while it is already running. */
  subscribeToCameraRequests(listener: () => void): Unsubscribe
}
