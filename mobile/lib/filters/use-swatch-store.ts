import { useEffect, useState } from 'react'
import { useCameraStore } from '@/lib/camera/use-camera-store'
import { useRuntime } from '@/lib/runtime/runtime-context'
import { TRANSITION_DURATION_MS } from '@/lib/theme/tokens'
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
    let stopLoop: (() => void) | undefined
    // The loop begins with shader builds and a readback, which would hold up the preview's fade-in.
    const timeoutId = setTimeout(() => {
      stopLoop = startSwatchLoop({ swatchStore, jpegEncoder: services.jpegEncoder, getFrameInput })
    }, TRANSITION_DURATION_MS)
    return () => {
      clearTimeout(timeoutId)
      stopLoop?.()
    }
  }, [swatchStore, cameraRenderer, services, isCameraRunning])

  return swatchStore
}
