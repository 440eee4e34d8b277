// expo-live-photo's player and the app's LivePhotoCapture module. Android has neither.
import { captureSensorBuffer } from './camera'
import { device } from './device'
import { readFile, writeCacheFile, writeFile } from './file-system'
import { addLibraryAsset } from './media-library'
import { createNativeError, createTestState, IS_IOS } from './native-module'
import { registerViewManager } from './views'

export const livePhoto = createTestState(() => ({
  isCaptureEnabled: false,
  isExportFailing: false,
  playbackCount: 0,
}))

registerViewManager('ViewManagerAdapter_ExpoLivePhoto', {
  onUpdate(view, previousProps) {
    if (view.props.source && !previousProps.source) view.emitEvent('onLoadComplete')
  },
})

export function createLivePhotoModules() {
  if (!IS_IOS) return {}
  return {
    ExpoLivePhoto: {
      ViewPrototypes: {
        ExpoLivePhoto: { startPlayback: async () => void livePhoto.playbackCount++ },
      },
    },
    LivePhotoCapture: {
      getCaptureSupport: async () => true,
      async setCaptureEnabled(_viewTag, isEnabled) {
        livePhoto.isCaptureEnabled = isEnabled
      },
      async captureStill(_viewTag, jpegQuality, hasMovie) {
        const { uri, width, height, exif } = await captureSensorBuffer(jpegQuality)
        const isLive = hasMovie && livePhoto.isCaptureEnabled
        return {
          photoUri: uri,
          movieUri: isLive ? writeCacheFile('movie', 'mov') : `${uri}.mov`,
          width,
          height,
          exifOrientation: exif.Orientation,
          stillTimeSeconds: isLive ? 1.5 : undefined,
        }
      },
      async exportMovie({ sourceUri, outputUri }) {
        if (livePhoto.isExportFailing) throw createNativeError('ERR_UNEXPECTED', 'Export failed')
        writeFile(outputUri, readFile(sourceUri))
      },
      addStillIdentifier: async (jpegBytes) => jpegBytes,
      saveToLibrary: async (photoUri, movieUri) => addLibraryAsset(photoUri, movieUri),
      sharePair: async (...uris) => void device.sharedUris.push(...uris),
    },
  }
}
