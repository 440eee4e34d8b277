import { Directory, File } from 'expo-file-system'
import { ImageManipulator, type ImageRef } from 'expo-image-manipulator'
import { Platform } from 'react-native'
import { THUMBNAIL_LONG_EDGE_PX } from '@/lib/photos/photo'
import type { Unsubscribe } from '@/lib/services/device'
import type { LockScreenService } from '@/lib/services/lock-screen'
import { lockScreenModule } from '@/modules/lock-screen'

const PHOTO_JPEG_QUALITY = 0.95
const THUMBNAIL_JPEG_QUALITY = 0.8

export const systemLockScreen: LockScreenService = {
  listSessionUris: async () => (Platform.OS === 'ios' ? lockScreenModule.listSessionUris() : []),
  listFileNames: async (sessionUri) => new Directory(sessionUri).list().map(({ name }) => name),
  async loadPhotoFiles(sessionUri, fileName) {
    // The context applies the EXIF orientation to the pixels.
    const context = ImageManipulator.manipulate(new File(sessionUri, fileName).uri)
    try {
      const image = await context.renderAsync()
      const longEdgeName = image.width > image.height ? 'width' : 'height'
      const jpegBytes = await encodeImage(image, PHOTO_JPEG_QUALITY)
      context.resize({ [longEdgeName]: THUMBNAIL_LONG_EDGE_PX })
      const thumbnail = await context.renderAsync()
      return { jpegBytes, thumbnailJpegBytes: await encodeImage(thumbnail, THUMBNAIL_JPEG_QUALITY) }
    } finally {
      context.release()
    }
  },
  invalidateSession: (sessionUri) => lockScreenModule.invalidateSession(sessionUri),
  subscribeToSessions: (listener) => subscribeToEvent('onSessionsChange', listener),
  subscribeToCameraRequests: (listener) => subscribeToEvent('onCameraRequest', listener),
}

/** Releases `image`. */
async function encodeImage(image: ImageRef, quality: number): Promise<Uint8Array> {
  const { uri } = await image.saveAsync({ compress: quality }).finally(() => image.release())
  const file = new File(uri)
  return file.bytes().finally(() => file.delete())
}

function subscribeToEvent(...args: Parameters<typeof lockScreenModule.addListener>): Unsubscribe {
  const subscription = lockScreenModule.addListener(...args)
  return () => subscription.remove()
}
