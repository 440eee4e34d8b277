// The app's LockScreen module: capture sessions on iOS, and the keyguard on Android.
import { randomUUID } from 'node:crypto'
import { deleteDirectory, writeFile } from './file-system'
import { createTestState, emitModuleEvent, IS_IOS } from './native-module'

export const lockScreen = createTestState(() => ({
  sessionUris: new Set<string>(),
  isLocked: false,
  isUnlockAccepted: true,
}))

/** Stores files as the locked camera extension does. */
export function addCaptureSession(contentByFileName: Record<string, Uint8Array>) {
  const sessionUri = `file:///mock/sessions/${randomUUID()}/`
  for (const [fileName, content] of Object.entries(contentByFileName)) {
    writeFile(sessionUri + fileName, content)
  }
  lockScreen.sessionUris.add(sessionUri)
  emitModuleEvent('LockScreen', 'onSessionsChange')
}

export function requestCamera() {
  emitModuleEvent('LockScreen', 'onCameraRequest')
}

export function createLockScreenModules() {
  return { LockScreen: IS_IOS ? createIosModule() : createAndroidModule() }
}

function createIosModule() {
  return {
    listSessionUris: async () => [...lockScreen.sessionUris],
    async invalidateSession(sessionUri: string) {
      lockScreen.sessionUris.delete(sessionUri)
      deleteDirectory(sessionUri)
    },
  }
}

function createAndroidModule() {
  const isSecureActivity = lockScreen.isLocked
  return {
    getKeyguardState: () => ({ isSecureActivity, isKeyguardLocked: lockScreen.isLocked }),
    async dismissKeyguard() {
      if (!lockScreen.isUnlockAccepted) return
      lockScreen.isLocked = false
      emitModuleEvent('LockScreen', 'onKeyguardChange')
    },
  }
}
