// expo-gl's module and view.
import { Children } from 'react'
import { encodeJpeg, editBitmap } from './bitmap'
import { findCameraView, getPreviewFrame } from './camera'
import { writeCacheFile } from './file-system'
import { createGlContext, readFramebuffer } from './gl-context'
import { createNativeError, createPendingPromise, createTestState, IS_IOS } from './native-module'
import { registerViewManager } from './views'

const FIRST_FRAME_DELAY_MS = 40

export const graphics = createTestState(() => ({
  textureFault: null as 'pending' | 'rejected' | 'no_frames' | null,
  hasHeadlessContext: true,
}))

let contextById = new Map()
const glViews = new Set()

registerViewManager('ViewManagerAdapter_ExpoGL', {
  onMount(view) {
    glViews.add(view)
    createSurface(view)
  },
  onUnmount(view) {
    glViews.delete(view)
    view.glContext.isDestroyed = true
  },
})

// Android detaches a covered screen, which destroys its surface without an event.
registerViewManager('RNSScreenStack', {
  onUpdate({ props }) {
    if (IS_IOS) return
    const isCameraCovered = Children.count(props.children) > 1
    for (const view of glViews) {
      if (isCameraCovered) view.glContext.isDestroyed = true
      else if (view.glContext.isDestroyed) createSurface(view)
    }
  },
})

export function createGlModules() {
  contextById = new Map()
  globalThis.__EXGLContexts = {}
  return {
    ExpoGL: {
      createCameraTextureAsync,
      takeSnapshotAsync,
      destroyObjectAsync: async () => true,
      createContextAsync: async () =>
        graphics.hasHeadlessContext
          ? { exglCtxId: registerContext().gl.contextId }
          : createPendingPromise(),
    },
  }
}

function registerContext() {
  const contextId = contextById.size + 1
  const context = createGlContext(contextId)
  contextById.set(contextId, context)
  globalThis.__EXGLContexts[contextId] = context.gl
  return context
}

function createSurface(view) {
  view.glContext = registerContext()
  view.emitEvent('onSurfaceCreate', { exglCtxId: view.glContext.gl.contextId })
}

function getContext(contextId: number) {
  const context = contextById.get(contextId)
  if (context.isDestroyed) throw createNativeError('ERR_INVALID_GL_CONTEXT', 'GLContext not found')
  return context
}

async function createCameraTextureAsync(contextId: number, viewTag: number) {
  const cameraView = findCameraView(viewTag)
  if (!cameraView || graphics.textureFault === 'rejected') {
    throw createNativeError('ERR_INVALID_CAMERA_VIEW', 'The view tag is not a camera view')
  }
  if (graphics.textureFault === 'pending') return createPendingPromise()

  const firstFrameAtMs =
    graphics.textureFault === 'no_frames' ? Infinity : Date.now() + FIRST_FRAME_DELAY_MS
  const texture = {
    get content() {
      // expo-gl mirrors every camera texture, and Android has already mirrored the front lens.
      const isMirrored = IS_IOS || cameraView.lens === 'back'
      return Date.now() >= firstFrameAtMs ? getPreviewFrame(isMirrored) : null
    },
  }
  return { exglObjId: getContext(contextId).objects.push(texture) - 1 }
}

async function takeSnapshotAsync(contextId: number, { framebuffer, rect, flip, compress }) {
  const { width, height } = rect
  const bitmap = readFramebuffer(getContext(contextId).objects[framebuffer.id], width, height)
  // By default, row 0 of the framebuffer becomes the bottom of the image.
  const image = flip ? bitmap : await editBitmap(bitmap, (pipeline) => pipeline.flip())
  const uri = writeCacheFile(await encodeJpeg(image, compress))
  return { uri, localUri: uri, width, height }
}
