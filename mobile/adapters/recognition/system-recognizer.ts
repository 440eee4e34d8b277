import { ExpoSpeechRecognitionModule as SpeechRecognition } from 'expo-speech-recognition'
import { Platform } from 'react-native'
import type { RecognitionSupport, SpeechRecognizer } from '@/lib/services/voice'
import { recognitionSupportModule } from '@/modules/recognition-support'
import { createSessionStarter } from './recognition-session'

const DEFAULT_LOCALE = 'en-US'

export function createSystemRecognizer(): SpeechRecognizer {
  return {
    getSupport,
    startRecognition: createSessionStarter(),
    async downloadLanguage() {
      const { status } = await SpeechRecognition.androidTriggerOfflineModelDownload({
        locale: DEFAULT_LOCALE,
      })
      return status === 'download_success' ? 'installed' : 'pending'
    },
  }
}

/**
 * The library's `supportsOnDeviceRecognition` does not rule out an upload. It is true on Android 12,
 * where the library uses the network recognizer, and on iOS it checks only the system language.
 */
async function getSupport(): Promise<RecognitionSupport> {
  // Both lists are empty before Android 13. On iOS both include locales that need the network.
  const { locales, installedLocales } = await SpeechRecognition.getSupportedLocales({})
  const englishLocales = rankEnglishLocales(installedLocales)
  const isAndroid = Platform.OS === 'android'
  const locale = isAndroid
    ? englishLocales.at(0)
    : await recognitionSupportModule?.findOnDeviceLocale(englishLocales)
  if (locale) return { status: 'available', locale }
  const isDownloadable = isAndroid && locales.includes(DEFAULT_LOCALE)
  return { status: isDownloadable ? 'download_required' : 'unsupported' }
}

/** The user's own variety of English comes first, because its model fits their accent. */
function rankEnglishLocales(locales: string[]): string[] {
  const userLocale = Intl.DateTimeFormat().resolvedOptions().locale
  return [...new Set([userLocale, DEFAULT_LOCALE, ...locales])].filter(
    (locale) => locale.startsWith('en-') && locales.includes(locale)
  )
}
