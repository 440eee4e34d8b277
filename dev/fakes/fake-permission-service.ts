import type { PermissionName, PermissionService, PermissionStatus } from '@/lib/services/device'
import { createDevStore } from '../state/dev-store'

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
