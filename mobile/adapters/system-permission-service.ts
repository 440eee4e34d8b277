import AsyncStorage from '@react-native-async-storage/async-storage'
import { noop } from '@tanstack/react-query'
import { Camera } from 'expo-camera'
import * as MediaLibrary from 'expo-media-library'
import { ExpoSpeechRecognitionModule as SpeechRecognition } from 'expo-speech-recognition'
import { Linking, Platform } from 'react-native'
import type { PermissionName, PermissionService, PermissionStatus } from '@/lib/services/device'

interface PermissionResponse {
  status: PermissionStatus
  canAskAgain: boolean
}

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
  async getStatus(name) {
    const { status, canAskAgain } = await API_BY_PERMISSION[name].get()
    if (status !== 'denied' || !canAskAgain) return status
    // Android reports an expired "Only this time" grant exactly like a refusal.
    const lastAnswer = await AsyncStorage.getItem(getAnswerKey(name))
    return lastAnswer === 'granted' ? 'undetermined' : status
  },
  async requestPermission(name) {
    const { status } = await API_BY_PERMISSION[name].request()
    // A full disk must not fail the request.
    await AsyncStorage.setItem(getAnswerKey(name), status).catch(noop)
    return status
  },
  openSystemSettings: () => Linking.openSettings(),
}

function getAnswerKey(name: PermissionName): string {
  const promptName = API_BY_PERMISSION[name] === MICROPHONE_API ? 'microphone' : name
  return `smidge.permission-answer.${promptName}`
}
