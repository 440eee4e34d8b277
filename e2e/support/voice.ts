import { expect, type Locator } from '@playwright/test'
import type { RecognitionState } from '../../dev/fakes/fake-recognizer'
import type { AppDriver } from './app-driver'

/** Its name ends with its state: off, starting, listening or unavailable. */
export function getMicrophoneButton(app: AppDriver): Locator {
  return app.getButton('Microphone')
}

/** Its text is the live transcript, the command that ran, or a prompt. */
export function getVoiceCaption(app: AppDriver): Locator {
  return app.page.getByTestId('voice-caption')
}

export async function startListening(app: AppDriver): Promise<void> {
  await getMicrophoneButton(app).tap()
  await expect(getMicrophoneButton(app)).toHaveAccessibleName('Microphone, listening')
}

/** Plays `phrase` word by word, and resolves after its final result. */
export async function sayPhrase({ page }: AppDriver, phrase: string): Promise<void> {
  // One evaluation, so that the phrase cannot fall between two recognition sessions.
  await page.waitForFunction((text) => {
    const store = globalThis.smidgeDevStores!.recognition
    const { isListening } = store.getState() as RecognitionState
    if (isListening) store.setState({ queuedPhrases: [text] })
    return isListening
  }, phrase)
  await page.waitForFunction(() => {
    const state = globalThis.smidgeDevStores!.recognition.getState() as RecognitionState
    return state.queuedPhrases.length === 0
  })
}
