import { speak, stop } from 'expo-speech'
import { Platform } from 'react-native'
import type { Voice } from '@/lib/services/voice'
import { createSystemRecognizer } from './recognition/system-recognizer'

/** Above its default rate, the iOS synthesizer gains about three times the speed that is asked for. */
const IOS_RATE_GAIN = 3

export const systemVoice: Voice = {
  speakText: (text, speechRate) =>
    new Promise((resolve) => {
      const resolvePromise = (): void => resolve()
      speak(text, {
        // Android passes this to `Locale(language)`, which does not parse a region suffix.
        language: 'en',
        rate: getEngineRate(speechRate),
        // The app's default iOS audio session is muted by the silent switch.
        useApplicationAudioSession: false,
        onDone: resolvePromise,
        onStopped: resolvePromise,
        onError: resolvePromise,
      })
    }),
  stopSpeaking: () => void stop(),
  recognizer: createSystemRecognizer(),
}

function getEngineRate(speechRate: number): number {
  return Platform.OS === 'ios' && speechRate > 1 ? 1 + (speechRate - 1) / IOS_RATE_GAIN : speechRate
}
