import { createForegroundMonitor } from '@/adapters/app-state'
import type {
  HapticPattern,
  Haptics,
  LockStateMonitor,
  PermissionName,
  PermissionService,
  PermissionStatus,
  ScreenReader,
  SecretName,
  TokenStore,
} from '@/lib/services/device'
import { createDevStore } from '../state/dev-store'

/** Follows the tab's visibility, and the dev panel can also set it. */
export const foregroundStore = createDevStore('foreground', { isForeground: true })

createForegroundMonitor().subscribe((state) => foregroundStore.setState(state))

/** Runs `action` as if the user had left the app to do it, for example in the system settings. */
export function runInBackground(action: () => void): void {
  foregroundStore.setState({ isForeground: false })
  action()
  foregroundStore.setState({ isForeground: true })
}

export const networkStore = createDevStore('network', { isOnline: true }, { isPersisted: true })

export function fetchOverFakeNetwork(url: string, init: RequestInit): Promise<Response> {
  return networkStore.getState().isOnline
    ? fetch(url, init)
    : Promise.reject(new TypeError('Network request failed'))
}

const hapticsStore = createDevStore('haptics', { patterns: [] as HapticPattern[] })

export const fakeHaptics: Haptics = {
  playPattern: (pattern) =>
    hapticsStore.setState(({ patterns }) => ({ patterns: [...patterns, pattern] })),
}

/** A browser cannot detect a screen reader, so the dev panel sets `isEnabled`. */
export const screenReaderStore = createDevStore('screenReader', {
  isEnabled: false,
  announcedTexts: [] as string[],
})

export const fakeScreenReader: ScreenReader = {
  ...screenReaderStore,
  announceText: (text) =>
    screenReaderStore.setState(({ announcedTexts }) => ({
      announcedTexts: [...announcedTexts, text],
    })),
}

export const lockStateStore = createDevStore('lockState', {
  isLocked: false,
  isUnlockAccepted: true,
})

export const fakeLockStateMonitor: LockStateMonitor = {
  getState: lockStateStore.getState,
  subscribe: lockStateStore.subscribe,
  async requestUnlock() {
    if (lockStateStore.getState().isUnlockAccepted) lockStateStore.setState({ isLocked: false })
    return !lockStateStore.getState().isLocked
  },
}

export const secretStore = createDevStore<Record<SecretName, string | null>>(
  'secrets',
  { token: null, signedOutToken: null, installationId: null },
  { isPersisted: true }
)

export const fakeTokenStore: TokenStore = {
  readSecret: async (name) => secretStore.getState()[name],
  writeSecret: async (name, value) => secretStore.setState({ [name]: value }),
  deleteSecret: async (name) => secretStore.setState({ [name]: null }),
}

export const permissionStore = createDevStore<Record<PermissionName, PermissionStatus>>(
  'permissions',
  { camera: 'granted', microphone: 'granted', speech: 'granted', photoLibrary: 'granted' },
  { isPersisted: true }
)

export const permissionPromptStore = createDevStore('permissionPrompt', {
  answer: 'granted' as PermissionStatus,
  settingsOpenCount: 0,
})

export const fakePermissionService: PermissionService = {
  hasSpeechPrompt: true,
  getStatus: async (name) => permissionStore.getState()[name],
  async requestPermission(name) {
    // A phone prompts only for a permission that the user has not yet decided.
    if (permissionStore.getState()[name] === 'undetermined') {
      permissionStore.setState({ [name]: permissionPromptStore.getState().answer })
    }
    return permissionStore.getState()[name]
  },
  async openSystemSettings() {
    permissionPromptStore.setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 }))
  },
}
