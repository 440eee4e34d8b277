import { createCameraController, type CameraController } from '@/lib/camera/camera-controller'
import { createCameraRenderer, type CameraRenderer } from '@/lib/rendering/camera-renderer'
import type { Services } from '@/lib/services/services'
import { loadBaseRuntime, type BaseRuntime } from './base-runtime'

/** The app's long-lived objects. They hold all state and logic; components only render them. */
export interface Runtime extends BaseRuntime {
  cameraController: CameraController
  cameraRenderer: CameraRenderer
}

export async function loadRuntime(services: Services): Promise<Runtime> {
  const baseRuntime = await loadBaseRuntime(services)
  const cameraController = createCameraController(baseRuntime)
  const cameraRenderer = createCameraRenderer(cameraController, services.jpegEncoder)
  return { ...baseRuntime, cameraController, cameraRenderer }
}
