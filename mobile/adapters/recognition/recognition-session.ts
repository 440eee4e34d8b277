import { COMMAND_PHRASES } from '@smidge/core/voice/command-phrases'
import {
  ExpoSpeechRecognitionModule as SpeechRecognition,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition'
import { Platform } from 'react-native'
import type {
  FatalEndReason,
  RecognitionEndReason,
  RecognitionListener,
  SpeechRecognizer,
} from '@/lib/services/voice'
import { recognitionSupportModule } from '@/modules/recognition-support'

const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  requiresOnDeviceRecognition: true,
  continuous: true,
  interimResults: true,
  maxAlternatives: 1,
  contextualStrings: Object.values(COMMAND_PHRASES),
  iosCategory: {
    category: 'playAndRecord',
    // The library's default, `measurement`, makes playback quiet.
    mode: 'default',
    // Tips play in the synthesizer's own audio session, so this one must mix with others.
    categoryOptions: ['defaultToSpeaker', 'mixWithOthers', 'allowBluetooth', 'allowBluetoothA2DP'],
  },
}

/** Without it, an `abort` whose `end` event is lost would block every later session. */
const ABORT_TIMEOUT_MS = 2_000
const SILENCE_ERRORS: ExpoSpeechRecognitionErrorCode[] = ['no-speech', 'speech-timeout']

interface Session {
  locale: string
  listener: RecognitionListener
  endReason: RecognitionEndReason
}

/** The library's events name no session, so this assigns each to the session that caused it. */
export function createSessionStarter(): SpeechRecognizer['startRecognition'] {
  let currentSession: Session | null = null
  // `abort` emits an asynchronous `end`, for which the next start waits.
  let isAborting = false
  let abortTimeoutId: ReturnType<typeof setTimeout> | undefined

  function getActiveSession(): Session | null {
    return isAborting ? null : currentSession
  }

  function startNativeSession(): void {
    const session = getActiveSession()
    if (session) SpeechRecognition.start({ ...RECOGNITION_OPTIONS, lang: session.locale })
  }

  function abortNativeSession(): void {
    isAborting = true
    clearTimeout(abortTimeoutId)
    abortTimeoutId = setTimeout(finishAbort, ABORT_TIMEOUT_MS)
    SpeechRecognition.abort()
  }

  function finishAbort(): void {
    clearTimeout(abortTimeoutId)
    isAborting = false
    startNativeSession()
  }

  function endSession({ listener }: Session, reason: RecognitionEndReason): void {
    currentSession = null
    listener.onEnd(reason)
  }

  SpeechRecognition.addListener('start', () => {
    const session = getActiveSession()
    // On iOS an abort can run before the start that it follows, which leaves the microphone open.
    if (!session) return abortNativeSession()
    recognitionSupportModule?.allowHapticsDuringRecording()
    session.listener.onStart()
  })
  SpeechRecognition.addListener('result', ({ results, isFinal }) =>
    getActiveSession()?.listener.onResult({ transcript: results[0]?.transcript ?? '', isFinal })
  )
  // Both platforms send this in place of a final result that has no text.
  SpeechRecognition.addListener('nomatch', () =>
    getActiveSession()?.listener.onResult({ transcript: '', isFinal: true })
  )
  SpeechRecognition.addListener('error', ({ error }) => {
    const session = getActiveSession()
    if (!session || SILENCE_ERRORS.includes(error)) return
    const fatalReason = getFatalEndReason(error)
    // iOS sends no `end` after it fails to create the recognizer.
    if (fatalReason) endSession(session, fatalReason)
    else session.endReason = 'interrupted'
  })
  SpeechRecognition.addListener('end', () => {
    const session = getActiveSession()
    if (session) endSession(session, session.endReason)
    else finishAbort()
  })

  return (locale, listener) => {
    const session: Session = { locale, listener, endReason: 'completed' }
    currentSession = session
    startNativeSession()
    return () => {
      if (currentSession !== session) return
      currentSession = null
      if (!isAborting) abortNativeSession()
    }
  }
}

function getFatalEndReason(error: ExpoSpeechRecognitionErrorCode): FatalEndReason | null {
  switch (error) {
    case 'not-allowed':
      return 'not_allowed'
    case 'service-not-allowed':
      return 'service_disabled'
    case 'language-not-supported':
      return Platform.OS === 'android' ? 'download_required' : 'unsupported'
    default:
      return null
  }
}
