import { expect, it } from '@jest/globals'
import { allowConsoleError, launchApp } from './harness/app-process'
import {
  findByRole,
  findByText,
  listByRole,
  openApp,
  pressButton,
  waitForPreview,
} from './harness/user'
import { camera } from './native/camera'
import { advanceClock, waitUntil } from './native/clock'
import { device, setAppState } from './native/device'
import { storage } from './native/key-value-storage'
import { createNativeError, IS_IOS } from './native/native-module'
import { createStatuses, permissions } from './native/permissions'

const STEPS = [
  { permissionName: 'camera', label: 'Camera' },
  { permissionName: 'microphone', label: 'Microphone' },
  ...(IS_IOS ? [{ permissionName: 'speech', label: 'Speech recognition' }] : []),
  { permissionName: 'photoLibrary', label: 'Photo library' },
]

it('prompts once for each permission, creates an account, and skips onboarding on relaunch', async () => {
  await completeOnboarding()
  await waitForPreview()
  await findByRole('img', '3 coaching sessions left')
  expect(device.isSplashVisible).toBe(false)

  await launchApp()
  await waitForPreview()
  expect(permissions.promptedNames).toEqual(STEPS.map((step) => step.permissionName))
})

it('starts the camera after a denied permission is granted in the system settings', async () => {
  permissions.promptAnswer = 'denied'
  await completeOnboarding()
  await findByRole('heading', 'Smidge can’t see yet')
  expect(camera.mountedViews.size).toBe(0)

  await pressButton('Open Settings')
  await waitUntil(() => expect(device.appState).toBe('background'))
  permissions.statusByName.camera = 'granted'
  setAppState('active')
  await waitForPreview()
  expect(listByRole('button', /^Microphone/)).toHaveLength(0)
})

it('offers a retry when the secure store cannot be read at launch', async () => {
  allowConsoleError(/^Launch failed/)
  storage.secretReadError = createNativeError('ERR_KEY_CHAIN', 'User interaction is not allowed.')
  await openApp()
  await findByRole('heading', 'Something went wrong')
  expect(device.isSplashVisible).toBe(false)

  storage.secretReadError = null
  await pressButton('Try again')
  await waitForPreview()
})

async function completeOnboarding() {
  permissions.statusByName = createStatuses('undetermined')
  await launchApp()
  for (const { label } of STEPS) {
    await findByText(label)
    await pressButton('Continue')
    // A step ignores presses for 500 ms, so that a double tap does not answer two.
    await advanceClock(500)
  }
}
