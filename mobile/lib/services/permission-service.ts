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
