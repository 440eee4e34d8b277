import { File } from 'expo-file-system'
import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl'
import { PixelRatio, Platform } from 'react-native'
import type { JpegEncoder } from '@/lib/services/camera'
import { waitForGlResumption } from './app-state'

const headlessContexts = new WeakSet<ExpoWebGLRenderingContext>()

/** `snapshotJpegEncoder` submits the commands of such a context without blocking. */
export async function createHeadlessContext(): Promise<ExpoWebGLRenderingContext> {
  const gl = await GLView.createContextAsync()
  headlessContexts.add(gl)
  return gl
}

export const snapshotJpegEncoder: JpegEncoder = {
  async encodeFramebuffer({ gl, framebuffer, size, quality }) {
    await waitForGlResumption()
    // The snapshot sees only the commands that have been handed to the GL thread. `flushEXP` blocks
    // until they have run, but `endFrameEXP` would present a view's buffer without a drawn frame.
    if (headlessContexts.has(gl)) gl.endFrameEXP()
    else gl.flushEXP()
    const { localUri } = await GLView.takeSnapshotAsync(gl, {
      framebuffer,
      rect: { x: 0, y: 0, width: trimLength(size.width), height: trimLength(size.height) },
      // Without it, expo-gl takes row 0 as the bottom of the image.
      flip: true,
      format: 'jpeg',
      compress: quality,
    })
    const file = new File(localUri)
    try {
      return await file.bytes()
    } finally {
      file.delete()
      // The caller may go on to compile a shader, which is a blocking call.
      await waitForGlResumption()
    }
  },
}

/** iOS resamples a snapshot to whole layout points, which would soften every pixel. */
function trimLength(lengthPx: number): number {
  return Platform.OS === 'ios' ? lengthPx - (lengthPx % PixelRatio.get()) : lengthPx
}
