import type { ExpoWebGLRenderingContext } from 'expo-gl'

/** Tracks object lifetimes, and fills each readback with `state.pixelLevel`. Other calls succeed. */
export function createFakeGl() {
  const liveObjects = new Set<object>()
  const state = { pixelLevel: 0 }

  function createObject() {
    const object = {}
    liveObjects.add(object)
    return object
  }

  function assertIsLive(object: object | null) {
    if (object && !liveObjects.has(object)) throw new Error('The GL object is deleted or foreign')
  }

  function deleteObject(object: object) {
    assertIsLive(object)
    liveObjects.delete(object)
  }

  const methods = {
    createTexture: createObject,
    createFramebuffer: createObject,
    deleteTexture: deleteObject,
    deleteFramebuffer: deleteObject,
    bindTexture: (_target: unknown, texture: object | null) => assertIsLive(texture),
    readPixels: (...parameters: unknown[]) =>
      (parameters.at(-1) as Uint8Array).fill(state.pixelLevel),
  }
  const gl = new Proxy({} as ExpoWebGLRenderingContext, {
    get: (_target, name) => Reflect.get(methods, name) ?? (() => true),
  })
  return { gl, liveObjects, state }
}
