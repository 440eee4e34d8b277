import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest'
import { createSystemRecognizer } from '@/adapters/recognition/system-recognizer'

const { library, emitters, platform, supportModule } = vi.hoisted(() => {
  const emitters = {}
  return {
    emitters,
    platform: { OS: 'ios' },
    supportModule: { findOnDeviceLocale: vi.fn(), allowHapticsDuringRecording: vi.fn() },
    library: {
      addListener: (eventName, listener) => (emitters[eventName] = listener),
      start: vi.fn(),
      abort: vi.fn(),
      getSupportedLocales: vi.fn(),
    },
  }
})

vi.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: library }))
vi.mock('react-native', () => ({ Platform: platform }))
vi.mock('@/modules/recognition-support', () => ({ recognitionSupportModule: supportModule }))

beforeEach(() => void vi.resetAllMocks())

function startSession(recognizer = createSystemRecognizer()) {
  const listener = { onStart: vi.fn(), onResult: vi.fn(), onEnd: vi.fn() }
  return { ...listener, recognizer, abortSession: recognizer.startRecognition('en-GB', listener) }
}

describe('getSupport', () => {
  it.each([
    [[], [], { status: 'unsupported' }],
    [['de-DE', 'en-US'], ['de-DE'], { status: 'download_required' }],
    [['en-GB', 'en-US'], ['de-DE', 'en-GB'], { status: 'available', locale: 'en-GB' }],
  ])('on Android with %j, %j installed, is %j', async (locales, installedLocales, expected) => {
    platform.OS = 'android'
    library.getSupportedLocales.mockResolvedValue({ locales, installedLocales })
    expect(await createSystemRecognizer().getSupport()).toEqual(expected)
  })

  it.each([
    ['de-DE', { status: 'unsupported' }],
    ['en-AU', { status: 'available', locale: 'en-AU' }],
  ])('on iOS with an on-device model for %s alone is %j', async (modelLocale, expected) => {
    platform.OS = 'ios'
    const locales = ['de-DE', 'en-AU', 'en-US']
    library.getSupportedLocales.mockResolvedValue({ locales, installedLocales: locales })
    supportModule.findOnDeviceLocale.mockImplementation(async (candidates) =>
      candidates.includes(modelLocale) ? modelLocale : null
    )
    expect(await createSystemRecognizer().getSupport()).toEqual(expected)
  })
})

describe('startRecognition', () => {
  it('requests on-device recognition and full-volume playback', () => {
    startSession()
    expect(library.start.mock.calls[0][0]).toMatchObject({
      lang: 'en-GB',
      requiresOnDeviceRecognition: true,
      iosCategory: {
        mode: 'default',
        categoryOptions: expect.arrayContaining(['defaultToSpeaker', 'mixWithOthers']),
      },
    })
  })

  it('forwards results, including a final one with no alternatives', () => {
    const { onResult } = startSession()
    emitters.result({ isFinal: false, results: [{ transcript: 'next' }] })
    emitters.result({ isFinal: true, results: [] })
    expect(onResult.mock.calls.flat()).toEqual([
      { transcript: 'next', isFinal: false },
      { transcript: '', isFinal: true },
    ])
  })

  it.each([
    ['no-speech', 'completed'],
    ['busy', 'interrupted'],
    ['service-not-allowed', 'service_disabled'],
    ['language-not-supported', 'download_required'],
  ])('ends once after the Android error %s, as %s', (error, expectedReason) => {
    platform.OS = 'android'
    const { onEnd } = startSession()
    emitters.error({ error })
    emitters.end()
    expect(onEnd.mock.calls).toEqual([[expectedReason]])
  })

  it('ends on `not-allowed` without an `end` event', () => {
    const { onEnd } = startSession()
    emitters.error({ error: 'not-allowed' })
    expect(onEnd).toHaveBeenCalledWith('not_allowed')
  })

  it('withholds the events of an aborted session from the next one', () => {
    const first = startSession()
    first.abortSession()
    const second = startSession(first.recognizer)
    emitters.result({ isFinal: true, results: [{ transcript: 'take photo' }] })
    emitters.error({ error: 'aborted' })
    expect(library.start).toHaveBeenCalledOnce()
    emitters.end()
    expect(library.start).toHaveBeenCalledTimes(2)
    for (const callback of [first.onResult, first.onEnd, second.onResult, second.onEnd]) {
      expect(callback).not.toHaveBeenCalled()
    }
  })

  it('starts the next session if an abort emits no `end` event', () => {
    vi.useFakeTimers()
    onTestFinished(() => void vi.useRealTimers())
    const { abortSession, recognizer } = startSession()
    abortSession()
    startSession(recognizer)
    vi.advanceTimersByTime(2_000)
    expect(library.start).toHaveBeenCalledTimes(2)
  })

  it('aborts again if the microphone opens after the abort', () => {
    startSession().abortSession()
    emitters.end()
    emitters.start()
    expect(library.abort).toHaveBeenCalledTimes(2)
  })
})
