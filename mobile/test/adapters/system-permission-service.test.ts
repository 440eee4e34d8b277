import { expect, it, vi } from 'vitest'
import { systemPermissionService } from '@/adapters/system-permission-service'

const readResponse = vi.hoisted(() => vi.fn())
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }))
vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('../support/memory-storage')).createMemoryStorage(),
}))
vi.mock('expo-camera', () => ({ Camera: {} }))
vi.mock('expo-media-library', () => ({}))
vi.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    getMicrophonePermissionsAsync: readResponse,
    requestMicrophonePermissionsAsync: readResponse,
  },
}))

it.each([
  ['an expired one-time grant', 'granted', true, 'undetermined'],
  ['a first refusal', 'denied', true, 'denied'],
  ['a grant that was revoked for good', 'granted', false, 'denied'],
])('reads the status after %s', async (_title, answer, canAskAgain, expectedStatus) => {
  readResponse.mockResolvedValueOnce({ status: answer })
  expect(await systemPermissionService.requestPermission('microphone')).toBe(answer)

  readResponse.mockResolvedValue({ status: 'denied', canAskAgain })
  expect(await systemPermissionService.getStatus('microphone')).toBe(expectedStatus)
  expect(await systemPermissionService.getStatus('speech')).toBe(expectedStatus)
})
