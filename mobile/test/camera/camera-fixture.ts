import { DEFAULT_CAMERA_STATE, type CameraCapabilities } from '@smidge/core/camera/camera-state'
import type { MotionSample, Vector3 } from '@smidge/core/camera/motion'
import { expect, vi } from 'vitest'
import { createStore } from 'zustand'
import { createCameraController } from '@/lib/camera/camera-controller'
import { createToastStore } from '@/lib/notices/toast-store'
import type { LivePhotoRecorder } from '@/lib/services/camera'
import { settingsSchema } from '@/lib/settings/settings'

/** An enabled controller with a 300×400 viewfinder and no session yet. */
export function createCameraFixture() {
  const settingsStore = createStore(() => settingsSchema.parse({}))
  const foregroundMonitor = createStore(() => ({ isForeground: true }))
  const motionSensor = createStore<MotionSample>(() => ({
    gravity: { x: 0, y: -1, z: 0 },
    rotationRateRadPerS: { x: 0, y: 0, z: 0 },
  }))
  const toastStore = createToastStore()
  const controller = createCameraController({
    services: { foregroundMonitor, motionSensor },
    settingsStore,
    toastStore,
  })
  controller.setViewfinderSize({ width: 300, height: 400 })
  controller.setEnabled(true)

  function openSession(
    capabilities: Partial<CameraCapabilities> = {},
    livePhotoRecorder: LivePhotoRecorder | null = null
  ) {
    const session = {
      lens: controller.store.getState().lens,
      capabilities: { ...DEFAULT_CAMERA_STATE.capabilities, ...capabilities },
      livePhotoRecorder,
      openTexture: vi.fn(),
      captureStill: vi.fn(),
      setZoomFactor: vi.fn().mockResolvedValue(undefined),
      setExposureBias: vi.fn().mockResolvedValue(undefined),
      setFocusPoint: vi.fn().mockResolvedValue(undefined),
    }
    controller.setSession(session)
    return session
  }

  return {
    controller,
    settingsStore,
    foregroundMonitor,
    toastStore,
    openSession,
    getState: controller.store.getState,
    setGravity: (gravity: Vector3) => motionSensor.setState({ gravity }),
  }
}

export function matchPoint(x: number, y: number) {
  return { x: expect.closeTo(x, 9), y: expect.closeTo(y, 9) }
}
