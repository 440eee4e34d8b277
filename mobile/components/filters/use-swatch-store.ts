import { useEffect, useState } from 'react'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { TRANSITION_DURATION_MS } from '@/components/ui/tokens'
import type { FilterId } from '@/lib/filter-catalog/filter'
import { createSwatchStore, startSwatchLoop, type SwatchStore } from '@/lib/filters/swatch-loop'

/** Keeps an image of the current scene for Original and `filterIds` while the camera runs. */
export function useSwatchStore(filterIds: FilterId[]): SwatchStore {
  const { cameraRenderer, services } = useRuntime()
  const isCameraRunning = useCameraStore((state) => state.status === 'running')
  const [swatchStore] = useState(createSwatchStore)

  useEffect(
    () => swatchStore.setState({ requestedFilterIds: [null, ...filterIds] }),
    [swatchStore, filterIds]
  )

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
