import type { Unsubscribe } from './device'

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
