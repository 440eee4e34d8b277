// expo-camera and the app's CameraControls module. Both lenses see one sample photo.
import path from 'node:path'
import { beforeAll } from '@jest/globals'
import { createCenteredScale } from '@smidge/core/geometry/affine-transform'
import { decodeBitmap, editBitmap, encodeJpeg, type Bitmap } from './bitmap'
import { waitForDuration } from './clock'
import { writeCacheFile } from './file-system'
import type { TextureContent } from './gl-context'
import {
  createNativeError,
  createPendingPromise,
  createTestState,
  emitModuleEvent,
  IS_IOS,
} from './native-module'
import { getPermission, requestPermission } from './permissions'
import { registerViewManager } from './views'

const SCENE_PATH = path.join(__dirname, '../../../sample-photos/pet-dog.jpg')
const SCENE_REGION = { left: 200, top: 300, width: 900, height: 1200 }
const BIND_DURATION_MS = 100
const CAPTURE_DURATION_MS = 100
const EXPOSURE_STEP_EV = 1 / 6
/** The buffer is landscape, and this orientation turns it 90° clockwise. */
const PORTRAIT_EXIF_ORIENTATION = 6

export const camera = createTestState(() => ({
  /** A call or another app holds the camera, for which expo-camera sends no event. */
  isInterrupted: false,
  bindFault: null as 'no_event' | 'mount_error' | null,
  captureFault: null as 'pending' | 'rejected' | null,
  lightErrorEv: 0,
  exposureBiasEv: 0,
  zoomFactor: 1,
  focusPoint: null as { x: number; y: number } | null,
  mountedViews: new Set(),
}))

/** What the lens sees, upright and unmirrored. */
export let sceneBitmap: Bitmap

beforeAll(async () => {
  const photo = await decodeBitmap(SCENE_PATH)
  sceneBitmap = await editBitmap(photo, (image) => image.extract(SCENE_REGION).resize(600, 800))
})

export function getPreviewFrame(isMirrored: boolean): TextureContent {
  const { zoomFactor, lightErrorEv, exposureBiasEv } = camera
  const gain = 2 ** ((lightErrorEv + exposureBiasEv) / 2.2)
  const scaleChannel = (pixel, shift) => Math.min(255, ((pixel >> shift) & 255) * gain) << shift
  const applyGain = (pixel) =>
    scaleChannel(pixel, 0) | scaleChannel(pixel, 8) | scaleChannel(pixel, 16) | (255 << 24)
  return {
    bitmap: sceneBitmap,
    transform: createCenteredScale((isMirrored ? -1 : 1) / zoomFactor, 1 / zoomFactor),
    colorSteps: gain === 1 ? [] : [applyGain],
  }
}

export function findCameraView(viewTag: number) {
  return [...camera.mountedViews].find((view) => view.viewTag === viewTag)
}

/** Camera Control or a volume button. */
export function pressCaptureButton() {
  const hasInteraction = [...camera.mountedViews].some((view) => view.hasCaptureInteraction)
  if (hasInteraction) emitModuleEvent('CameraControls', 'onCaptureEvent')
}

/** Writes the unrotated sensor buffer to the cache. */
export async function captureSensorBuffer(quality: number) {
  if (camera.captureFault === 'pending') return createPendingPromise()
  await waitForDuration(CAPTURE_DURATION_MS)
  if (camera.captureFault === 'rejected') {
    throw createNativeError('ERR_IMAGE_CAPTURE_FAILED', 'Failed to capture image')
  }
  const buffer = await editBitmap(sceneBitmap, (image) => image.rotate(-90))
  const uri = writeCacheFile(await encodeJpeg(buffer, quality, PORTRAIT_EXIF_ORIENTATION))
  const { width, height } = buffer
  return { uri, width, height, exif: { Orientation: PORTRAIT_EXIF_ORIENTATION } }
}

registerViewManager('ViewManagerAdapter_ExpoCamera', {
  onMount(view) {
    camera.mountedViews.add(view)
    void bindLens(view, 'onCameraReady')
  },
  onUpdate(view, previousProps) {
    if (view.props.facing === previousProps.facing) return
    void bindLens(view, IS_IOS ? 'onAvailableLensesChanged' : 'onCameraReady')
  },
  onUnmount: (view) => camera.mountedViews.delete(view),
})

async function bindLens(view, eventName: string) {
  await waitForDuration(BIND_DURATION_MS)
  if (camera.bindFault === 'mount_error') {
    return view.emitEvent('onMountError', { message: 'Camera could not be started' })
  }
  view.lens = view.props.facing
  if (!IS_IOS) Object.assign(camera, { zoomFactor: 1, exposureBiasEv: 0, focusPoint: null })
  if (!camera.isInterrupted && camera.bindFault !== 'no_event') view.emitEvent(eventName)
}

export function createCameraModules() {
  return {
    ExpoCamera: {
      getCameraPermissionsAsync: () => getPermission('camera'),
      requestCameraPermissionsAsync: () => requestPermission('camera'),
      ViewPrototypes: {
        ExpoCamera: { takePicture: ({ quality }) => captureSensorBuffer(quality) },
      },
    },
    CameraControls: {
      getCameraInfo: async (viewTag) => getCameraInfo(findCameraView(viewTag)?.lens),
      setZoomFactor: async (_viewTag, zoomFactor) => void (camera.zoomFactor = zoomFactor),
      setFocusPoint: async (_viewTag, x, y) => void (camera.focusPoint = { x, y }),
      resetFocusPoint: async () => void (camera.focusPoint = null),
      ...(IS_IOS ? IOS_CONTROLS : ANDROID_CONTROLS),
    },
  }
}

const IOS_CONTROLS = {
  setExposureBias: async (_viewTag, biasEv) => void (camera.exposureBiasEv = biasEv),
  async disableWideColor() {},
  async installCaptureInteraction(viewTag) {
    findCameraView(viewTag).hasCaptureInteraction = true
  },
}

const ANDROID_CONTROLS = {
  async detachTextureOnUnmount() {},
  async setExposureIndex(_viewTag, exposureIndex) {
    camera.exposureBiasEv = exposureIndex * EXPOSURE_STEP_EV
  },
}

function getCameraInfo(lens?: string) {
  if (!lens) return null
  const commonInfo = {
    lens,
    isStreaming: !camera.isInterrupted,
    minZoomFactor: 1,
    maxZoomFactor: 8,
    supportsFocusPoint: lens === 'back',
    supportsMeteringPoint: true,
  }
  if (IS_IOS) return { ...commonInfo, platform: 'ios', minExposureBiasEv: -8, maxExposureBiasEv: 8 }
  return {
    ...commonInfo,
    platform: 'android',
    minExposureIndex: -12,
    maxExposureIndex: 12,
    exposureStepEv: EXPOSURE_STEP_EV,
    sensorRotationDegrees: 90,
    deviceOrientationDegrees: 0,
  }
}
