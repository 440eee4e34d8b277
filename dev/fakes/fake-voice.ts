import { estimateSpeechDurationMs } from '@smidge/core/voice/speech-duration'
import { systemVoice } from '@/adapters/system-voice'
import type { Voice } from '@/lib/services/voice'
import { createDevStore } from '../state/dev-store'
import { fakeRecognizer, recognitionStore } from './fake-recognizer'

export const speechStore = createDevStore('speech', {
  spokenTexts: [] as string[],
  /** False imitates a speech engine that omits its completion callback. */
  isEndReported: true,
})

// Chromium loads its voice list asynchronously after the first call.
speechSynthesis.getVoices()

let finishSilentSpeech = (): void => {}

/** Logs each text, and speaks it aloud where the browser has a voice. */
export const fakeVoice: Voice = {
  async speakText(text, speechRate) {
    speechStore.setState(({ spokenTexts }) => ({ spokenTexts: [...spokenTexts, text] }))
    const hasVoices = speechSynthesis.getVoices().length > 0
    await (hasVoices ? systemVoice.speakText(text, speechRate) : simulateSpeech(text, speechRate))
    if (!speechStore.getState().isEndReported) await new Promise(() => {})
  },
  stopSpeaking() {
    systemVoice.stopSpeaking()
    finishSilentSpeech()
  },
  recognizer: {
    ...fakeRecognizer,
    startRecognition(locale, listener) {
      // In a browser, the real adapter's library wraps the Web Speech API.
      const { isBrowserRecognitionEnabled } = recognitionStore.getState()
      const recognizer = isBrowserRecognitionEnabled ? systemVoice.recognizer : fakeRecognizer
      return recognizer.startRecognition(locale, listener)
    },
  },
}

function simulateSpeech(text: string, speechRate: number): Promise<void> {
  return new Promise((resolve) => {
    finishSilentSpeech = resolve
    setTimeout(resolve, estimateSpeechDurationMs(text, speechRate))
  })
}
