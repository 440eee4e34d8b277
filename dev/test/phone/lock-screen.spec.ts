import { randomUUID } from 'node:crypto'
import { expect, it } from '@jest/globals'
import { allowConsoleError, launchApp } from './harness/app-process'
import { takePhoto, waitForSavedPhotos } from './harness/saved-photos'
import {
  findByRole,
  findByText,
  openCamera,
  pressButton,
  waitForPhotoCount,
  waitForPreview,
} from './harness/user'
import { encodeJpeg } from './native/bitmap'
import { sceneBitmap } from './native/camera'
import { advanceClock } from './native/clock'
import { setAppState } from './native/device'
import { disk } from './native/file-system'
import { addCaptureSession, lockScreen, requestCamera } from './native/lock-screen'
import { IS_IOS } from './native/native-module'

if (IS_IOS) {
  it('imports a locked capture session, and invalidates it only after the save', async () => {
    allowConsoleError(/No space left/)
    await openCamera()
    await pressButton('Gallery')
    const fileName = `${Date.now()}_back_600x800_1_${randomUUID().toUpperCase()}.jpg`
    addCaptureSession({ [fileName]: await encodeJpeg(sceneBitmap) })
    disk.isFull = true
    await findByText(/^1 photo from your Lock Screen wasn’t saved. Your phone’s storage is full/)
    expect(lockScreen.sessionUris.size).toBe(1)

    setAppState('background')
    disk.isFull = false
    setAppState('active')
    await findByText('Added 1 photo from your Lock Screen.')
    await waitForSavedPhotos(1)
    await waitForPhotoCount(1)
    expect(lockScreen.sessionUris.size).toBe(0)

    requestCamera()
    await waitForPreview()
  })
} else {
  it('shows only the new photo over the keyguard until the unlock is accepted', async () => {
    await openCamera()
    await takePhoto()
    lockScreen.isLocked = true
    await launchApp()
    await waitForPreview()
    await takePhoto()
    await waitForPhotoCount(1)

    lockScreen.isUnlockAccepted = false
    await pressButton('Gallery, unlock to open')
    await pressButton('Unlock')
    await advanceClock(100)
    await findByRole('heading', 'Unlock to see your photos')

    lockScreen.isUnlockAccepted = true
    await pressButton('Unlock')
    await waitForPhotoCount(2)

    requestCamera()
    await waitForPreview()
  })
}
