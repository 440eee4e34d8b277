import { expect, it } from '@jest/globals'
import { waitForSavedPhotos } from './harness/saved-photos'
import { findByRole, findByText, openCamera, pressButton } from './harness/user'
import { camera } from './native/camera'
import { advanceClock, waitUntil } from './native/clock'
import { IS_IOS } from './native/native-module'
import { permissions } from './native/permissions'
import { emitTranscript, failRecognition, speech } from './native/speech'

it('runs on-device commands through a silent synthesizer and a restart, until not-allowed', async () => {
  Object.assign(permissions.statusByName, { microphone: 'undetermined', speech: 'undetermined' })
  await openCamera()
  await startListening()
  expect(speech.recognitionOptions).toMatchObject({
    lang: 'en-US',
    requiresOnDeviceRecognition: true,
  })

  await sayPhrase('Next filter')
  await findByRole('radio', /^Linen/, { checked: true })

  speech.isSynthesizerReady = false
  await sayPhrase('Raise brightness')
  expect(camera.exposureBiasEv).toBeGreaterThan(0)

  failRecognition('no-speech')
  await sayPhrase('Take photo')
  await waitForSavedPhotos(1)

  failRecognition('not-allowed')
  await findByRole('heading', 'Smidge can’t listen')
  expect(speech.recognitionOptions).toBeNull()
})

it('never opens the microphone without an on-device English model', async () => {
  speech.onDeviceLocales = ['de-DE']
  await openCamera()
  await pressButton(/^Microphone/)
  await findByRole('heading', IS_IOS ? 'Voice isn’t available' : 'Get English for voice')
  expect(speech.recognitionOptions).toBeNull()
  if (IS_IOS) return

  await pressButton('Download')
  await findByText(/^English is ready/)
  await startListening()
})

async function startListening() {
  await pressButton(/^Microphone/)
  await findByRole('button', 'Microphone, listening')
}

/** Includes the pause in which the app confirms the command aloud. */
async function sayPhrase(phrase) {
  await waitUntil(() => expect(speech.recognitionOptions).not.toBeNull())
  emitTranscript(phrase)
  await advanceClock(2_500)
}
