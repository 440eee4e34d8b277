import { speak, stop } from 'expo-speech'
import type { Voice } from '@/lib/services/voice'
import { createSystemRecognizer } from './recognition/system-recognizer'

export const systemVoice: Voice = {
  speakText: (text, speechRate) =>
    new Promise((resolve) => {
      const settlePromise = (): void => resolve()
      speak(text, {
        // Android passes this to `Locale(language)`, which does not parse a region suffix.
        language: 'en',
        rate: speechRate,
        // The app's default iOS audio session is muted by the silent switch.
        useApplicationAudioSession: false,
        onDone: settlePromise,
        onStopped: settlePromise,
        onError: settlePromise,
      })
    }),
  stopSpeaking: () => void stop(),
  recognizer: createSystemRecognizer(),
}
