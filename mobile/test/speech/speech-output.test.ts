import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { createStore } from 'zustand'
import { createToastStore } from '@/lib/notices/toast-store'
import { settingsSchema } from '@/lib/settings/settings'
import { createSpeechOutput, watchToasts } from '@/lib/speech/speech-output'

const UTTERANCE_DURATION_MS = 1_000

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

function createSpeechFixture(settings = {}) {
  const calls = []
  const voice = {
    speakText: vi.fn((text) => {
      calls.push(text)
      return new Promise((resolve) => setTimeout(resolve, UTTERANCE_DURATION_MS))
    }),
    stopSpeaking: () => calls.push('[stop]'),
  }
  const screenReader = { ...createStore(() => ({ isEnabled: false })), announceText: vi.fn() }
  const settingsStore = createStore(() => settingsSchema.parse(settings))
  const speechOutput = createSpeechOutput({ services: { voice, screenReader }, settingsStore })
  return { ...speechOutput, calls, voice, screenReader, settingsStore }
}

describe('SpeechOutput', () => {
  it('speaks at speechRate and records when the text was audible', async () => {
    const { speakText, store, voice } = createSpeechFixture({ speechRate: 1.3 })
    const startedAtMs = performance.now()
    void speakText('first')
    expect(voice.speakText).toHaveBeenCalledWith('first', 1.3)
    expect(store.getState().utterances).toEqual([{ text: 'first', startedAtMs, endedAtMs: null }])

    await vi.runAllTimersAsync()
    expect(store.getState().utterances[0].endedAtMs).toBe(startedAtMs + UTTERANCE_DURATION_MS)
  })

  it('queues only the newest text behind the current utterance', async () => {
    const { speakText, calls } = createSpeechFixture()
    const results = ['first', 'second', 'third'].map((text) => speakText(text))
    expect(calls).toEqual(['first'])

    await vi.runAllTimersAsync()
    await Promise.all(results)
    expect(calls).toEqual(['first', 'third'])
  })

  it('stops the current utterance for an urgent text, which its abort does not affect', () => {
    const { speakText, calls } = createSpeechFixture()
    const abortController = new AbortController()
    void speakText('tip', { signal: abortController.signal })
    void speakText('queued')
    void speakText('3', { isUrgent: true })
    abortController.abort()

    expect(calls).toEqual(['tip', '[stop]', '3'])
  })

  it('drops a queued text whose signal aborts', async () => {
    const { speakText, calls } = createSpeechFixture()
    const abortController = new AbortController()
    void speakText('first')
    void speakText('second', { signal: abortController.signal })
    abortController.abort()
    await vi.runAllTimersAsync()

    expect(calls).toEqual(['first'])
  })

  it('times out an utterance whose engine never reports its end', async () => {
    const { speakText, calls, voice } = createSpeechFixture()
    voice.speakText.mockReturnValueOnce(new Promise(() => {}))
    void speakText('first')
    void speakText('second')
    await vi.runAllTimersAsync()

    expect(calls).toEqual(['[stop]', 'second'])
  })

  it('stops and stays silent when voiceEnabled is turned off', async () => {
    const { speakText, calls, settingsStore } = createSpeechFixture()
    void speakText('first')
    settingsStore.setState({ voiceEnabled: false })
    await Promise.all([speakText('second'), vi.runAllTimersAsync()])

    expect(calls).toEqual(['first', '[stop]'])
  })

  it.each([true, false])(
    'announces with a screen reader when voiceEnabled is %s',
    (voiceEnabled) => {
      const { speakText, voice, screenReader, store } = createSpeechFixture({ voiceEnabled })
      screenReader.setState({ isEnabled: true })
      void speakText('tip')

      expect(screenReader.announceText).toHaveBeenCalledExactlyOnceWith('tip')
      expect(voice.speakText).not.toHaveBeenCalled()
      expect(store.getState().utterances).toMatchObject([{ text: 'tip' }])
    }
  )

  it('is silent until every suspension has ended', async () => {
    const { speakText, suspendSpeech, calls } = createSpeechFixture()
    void speakText('first')
    const [resumeFirst, resumeSecond] = [suspendSpeech(), suspendSpeech()]
    void speakText('second')
    resumeFirst()
    resumeFirst()
    await vi.runAllTimersAsync()
    expect(calls).toEqual(['first', '[stop]'])

    resumeSecond()
    expect(calls).toEqual(['first', '[stop]', 'second'])
  })
})

describe('setTips', () => {
  it('skips a tip that is replaced during the previous utterance', async () => {
    const { setTips, calls } = createSpeechFixture()
    for (const text of ['first', 'obsolete', 'third']) setTips([text])
    await vi.runAllTimersAsync()

    expect(calls).toEqual(['first', 'third'])
  })

  it('speaks each listed tip once, in order, after other text', async () => {
    const { setTips, speakText, calls } = createSpeechFixture()
    setTips(['confirmation', 'verdict'])
    void speakText('notice')
    await vi.runAllTimersAsync()
    setTips(['confirmation', 'verdict'])

    expect(calls).toEqual(['confirmation', 'notice', 'verdict'])
  })

  it('repeats a tip only after a different one', async () => {
    const { setTips, calls } = createSpeechFixture()
    for (const texts of [['first'], [], ['first'], ['second'], ['first']]) {
      setTips(texts)
      await vi.runAllTimersAsync()
    }

    expect(calls).toEqual(['first', 'second', 'first'])
  })

  it('speaks the listed tip once voiceEnabled is turned on', () => {
    const { setTips, calls, settingsStore } = createSpeechFixture({ voiceEnabled: false })
    setTips(['tip'])
    expect(calls).toEqual([])
    settingsStore.setState({ voiceEnabled: true })
    setTips(['tip'])
    expect(calls).toEqual(['tip'])
  })

  it('stops a tip, but no other text, on resetTips', () => {
    const { setTips, resetTips, speakText, calls } = createSpeechFixture()
    setTips(['tip', 'next tip'])
    resetTips()
    void speakText('3')
    resetTips()

    expect(calls).toEqual(['tip', '[stop]', '3'])
  })
})

describe('speakOutcome', () => {
  it('speaks a toast only until every caller has left hands-free mode', async () => {
    const { calls, ...speechOutput } = createSpeechFixture()
    const toastStore = createToastStore()
    watchToasts(toastStore, speechOutput)
    toastStore.showToast({ text: 'before' })
    const exitFunctions = [speechOutput.enterHandsFreeMode(), speechOutput.enterHandsFreeMode()]
    for (const text of ['during', 'after']) {
      exitFunctions.pop()()
      toastStore.showToast({ text })
    }
    await vi.runAllTimersAsync()

    expect(calls).toEqual(['during'])
  })

  it('replaces a waiting outcome only with one of the same topic', async () => {
    const { speakOutcome, speakText, enterHandsFreeMode, calls } = createSpeechFixture()
    enterHandsFreeMode()
    void speakText('1')
    speakOutcome('not saved')
    speakOutcome('Amber', 'filter')
    speakOutcome('Birch', 'filter')
    await vi.runAllTimersAsync()

    expect(calls).toEqual(['1', 'not saved', 'Birch'])
  })

  it('announces to a screen reader outside hands-free mode', () => {
    const { speakOutcome, screenReader } = createSpeechFixture()
    screenReader.setState({ isEnabled: true })
    speakOutcome('not saved')

    expect(screenReader.announceText).toHaveBeenCalledExactlyOnceWith('not saved')
  })
})
