// expo-speech, expo-speech-recognition and the app's RecognitionSupport module.
import { createTestState, emitModuleEvent, IS_IOS } from './native-module'
import { getPermission, requestPermission } from './permissions'

const UTTERANCE_DURATION_MS = 1_000
const SUPPORTED_LOCALES = ['de-DE', 'en-US']

export const speech = createTestState(() => ({
  spokenTexts: [] as string[],
  /** Android queues an utterance and sends no event while its engine is not initialized. */
  isSynthesizerReady: true,
  timeoutIdByUtteranceId: new Map(),
  onDeviceLocales: ['en-US'],
  /** Null while the microphone is closed. */
  recognitionOptions: null as object | null,
}))

/** Sends one interim result for each word, and then the final result. */
export function emitTranscript(phrase: string) {
  const emitResult = (transcript, isFinal) =>
    emitRecognitionEvent('result', { isFinal, results: [{ transcript, confidence: 0.9 }] })
  const words = phrase.split(' ')
  words.forEach((_word, index) => emitResult(words.slice(0, index + 1).join(' '), false))
  emitResult(phrase, true)
}

export function failRecognition(error: string) {
  speech.recognitionOptions = null
  emitRecognitionEvent('error', { error, message: error })
  emitRecognitionEvent('end')
}

export function createSpeechModules() {
  return {
    ExpoSpeech: { speak: speakText, stop: stopSpeaking },
    ExpoSpeechRecognition: createRecognitionModule(),
    ...(IS_IOS && {
      RecognitionSupport: {
        findOnDeviceLocale: async (locales) =>
          locales.find((locale) => speech.onDeviceLocales.includes(locale)) ?? null,
        allowHapticsDuringRecording() {},
      },
    }),
  }
}

async function speakText(id: string, text: string) {
  if (!speech.isSynthesizerReady) return
  speech.spokenTexts.push(text)
  emitModuleEvent('ExpoSpeech', 'Exponent.speakingStarted', { id })
  const timeoutId = setTimeout(endUtterance, UTTERANCE_DURATION_MS, id, 'Exponent.speakingDone')
  speech.timeoutIdByUtteranceId.set(id, timeoutId)
}

async function stopSpeaking() {
  for (const id of speech.timeoutIdByUtteranceId.keys()) {
    endUtterance(id, 'Exponent.speakingStopped')
  }
}

function endUtterance(id: string, eventName: string) {
  clearTimeout(speech.timeoutIdByUtteranceId.get(id))
  speech.timeoutIdByUtteranceId.delete(id)
  emitModuleEvent('ExpoSpeech', eventName, { id })
}

function createRecognitionModule() {
  return {
    getMicrophonePermissionsAsync: () => getPermission('microphone'),
    requestMicrophonePermissionsAsync: () => requestPermission('microphone'),
    getSpeechRecognizerPermissionsAsync: () => getPermission('speech'),
    requestSpeechRecognizerPermissionsAsync: () => requestPermission('speech'),
    getSupportedLocales: async () => ({
      locales: SUPPORTED_LOCALES,
      // iOS also lists the locales that need the network.
      installedLocales: IS_IOS ? SUPPORTED_LOCALES : speech.onDeviceLocales,
    }),
    async androidTriggerOfflineModelDownload({ locale }) {
      speech.onDeviceLocales.push(locale)
      return { status: 'download_success' }
    },
    start(options) {
      speech.recognitionOptions = options
      emitRecognitionEvent('start')
    },
    abort: () => failRecognition('aborted'),
  }
}

function emitRecognitionEvent(eventName: string, payload: object | null = null) {
  emitModuleEvent('ExpoSpeechRecognition', eventName, payload)
}
