import { expect, it } from '@jest/globals'
import { allowConsoleError } from './harness/app-process'
import { listPhotoUris, openNewestPhoto, takePhoto } from './harness/saved-photos'
import { findByRole, findByText, openCamera, pressButton } from './harness/user'
import { addPurchase } from './native/billing'
import { waitUntil } from './native/clock'
import { device, setAppState } from './native/device'
import { readFile } from './native/file-system'
import { livePhoto } from './native/live-photo'
import { library } from './native/media-library'
import { IS_IOS } from './native/native-module'
import { permissions } from './native/permissions'

it('copies a photo to the library, shares it, and deletes both only after confirmation', async () => {
  permissions.statusByName.photoLibrary = 'undetermined'
  await openPaidCamera({ syncMode: 'mirrorDeletes' })
  await takePhoto()
  await waitUntil(() => expect(library.assets.length).toBe(1))
  const [photoUri] = listPhotoUris()
  expect(library.assets[0].bytes.length).toBe(readFile(photoUri).length)

  await openNewestPhoto()
  await pressButton('Share')
  await waitUntil(() => expect(device.sharedUris).toEqual([photoUri]))

  library.isDeletionAccepted = false
  await deleteViewedPhoto()
  await findByText('Nothing was deleted from Smidge or Photos.')
  expect(listPhotoUris()).toEqual([photoUri])

  library.isDeletionAccepted = true
  await deleteViewedPhoto()
  await findByRole('heading', 'No photos yet')
  expect([library.assets.length, listPhotoUris().length]).toEqual([0, 0])
})

it('warns before deleting a last copy, and keeps a photo when library access is off', async () => {
  await openPaidCamera()
  await takePhoto()
  await waitUntil(() => expect(library.assets.length).toBe(1))
  library.assets = []
  await openNewestPhoto()
  await pressButton('Delete')
  await findByText(/no longer in Photos, so this is the last copy/)
  await pressButton('Delete')

  setAppState('background')
  permissions.statusByName.photoLibrary = 'denied'
  setAppState('active')
  await pressButton('Open Camera')
  await takePhoto()
  await findByText(/^Access to Photos is off/)
  expect(library.assets.length).toBe(0)
})

if (IS_IOS) {
  it('saves and plays a Live Photo, and keeps the still when exportMovie rejects', async () => {
    allowConsoleError(/Export failed/)
    await openPaidCamera()
    await pressButton('Live Photo, off')
    await waitUntil(() => expect(livePhoto.isCaptureEnabled).toBe(true))
    livePhoto.isExportFailing = true
    await takePhoto()
    await findByText('That photo was saved without motion.')

    livePhoto.isExportFailing = false
    await takePhoto()
    await waitUntil(() =>
      expect(library.assets.map((asset) => Boolean(asset.movieBytes))).toEqual([false, true])
    )
    await openNewestPhoto()
    await pressButton('Play Live Photo')
    await waitUntil(() => expect(livePhoto.playbackCount).toBe(1))
  })
}

async function openPaidCamera(settings = {}) {
  addPurchase('smidge.premium.monthly')
  await openCamera({ settings })
  await findByRole('img', '100 coaching sessions left')
}

async function deleteViewedPhoto() {
  await pressButton('Delete')
  await findByRole('heading', /^Delete/)
  await pressButton('Delete')
}
