import { useEffect, useState } from 'react'
import { useCameraStore } from '@/lib/camera/use-camera-store'
import { useRuntime } from '@/lib/runtime/runtime-context'
import type { FilterId } from './filter'
import { createSwatchStore, startSwatchLoop, type SwatchStore } from './swatch-loop'

/** Keeps an image of the current scene for each of `requestedFilterIds` while the camera runs. */
export function useSwatchStore(requestedFilterIds: FilterId[]): SwatchStore {
  const { cameraRenderer, services } = useRuntime()
  const isCameraRunning = useCameraStore((state) => state.status === 'running')
  const [swatchStore] = useState(createSwatchStore)

  useEffect(() => swatchStore.setState({ requestedFilterIds }), [swatchStore, requestedFilterIds])

  useEffect(() => {
    if (!isCameraRunning) return
    const { getFrameInput } = cameraRenderer
    return startSwatchLoop({ swatchStore, jpegEncoder: services.jpegEncoder, getFrameInput })
  }, [swatchStore, cameraRenderer, services, isCameraRunning])

  return swatchStore
}
