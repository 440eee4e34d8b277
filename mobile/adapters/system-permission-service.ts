import { Camera, type PermissionResponse } from 'expo-camera'
import * as MediaLibrary from 'expo-media-library'
import { ExpoSpeechRecognitionModule as SpeechRecognition } from 'expo-speech-recognition'
import { Linking, Platform } from 'react-native'
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '@/lib/services/permission-service'

type PermissionApi = Record<'get' | 'request', () => Promise<PermissionResponse>>

const MICROPHONE_API: PermissionApi = {
  get: () => SpeechRecognition.getMicrophonePermissionsAsync(),
  request: () => SpeechRecognition.requestMicrophonePermissionsAsync(),
}

const IOS_SPEECH_API: PermissionApi = {
  get: () => SpeechRecognition.getSpeechRecognizerPermissionsAsync(),
  request: () => SpeechRecognition.requestSpeechRecognizerPermissionsAsync(),
}

const API_BY_PERMISSION: Record<PermissionName, PermissionApi> = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: MICROPHONE_API,
  // On Android the microphone permission also covers recognition.
  speech: Platform.OS === 'ios' ? IOS_SPEECH_API : MICROPHONE_API,
  // Not write-only, because deleting a library copy needs read access.
  photoLibrary: {
    get: () => MediaLibrary.getPermissionsAsync(false, ['photo']),
    request: () => MediaLibrary.requestPermissionsAsync(false, ['photo']),
  },
}

export const systemPermissionService: PermissionService = {
  hasSpeechPrompt: API_BY_PERMISSION.speech !== MICROPHONE_API,
  getStatus: (name) => API_BY_PERMISSION[name].get().then(readStatus),
  requestPermission: (name) => API_BY_PERMISSION[name].request().then(readStatus),
  openSystemSettings: () => Linking.openSettings(),
}

function readStatus(response: PermissionResponse): PermissionStatus {
  return response.status
}
