import { useEffect, type ReactNode } from 'react'
import { useRuntime } from '@/components/runtime/runtime-context'
import type { Camera, CameraSessionViewProps } from '@/lib/services/camera'

const WHEEL_PX_PER_ZOOM_DOUBLING = 500
const PREVIEW_SELECTOR = '[aria-label="Camera preview"]'

/** Makes the mouse wheel over the preview stand in for a pinch while `camera` runs. */
export function addWheelZoom(camera: Camera): Camera {
  function WheelZoomSessionView(props: CameraSessionViewProps): ReactNode {
    const { store, setZoomFactor } = useRuntime().cameraController

    useEffect(() => {
      function handleWheel(event: WheelEvent): void {
        if (!(event.target instanceof Element && event.target.closest(PREVIEW_SELECTOR))) return
        // A trackpad pinch arrives as a wheel event, which would otherwise zoom the page.
        event.preventDefault()
        const scale = 2 ** (-event.deltaY / WHEEL_PX_PER_ZOOM_DOUBLING)
        setZoomFactor(store.getState().zoomFactor * scale)
      }
      window.addEventListener('wheel', handleWheel, { passive: false })
      return () => window.removeEventListener('wheel', handleWheel)
    }, [store, setZoomFactor])

    return <camera.SessionView {...props} />
  }

  return { ...camera, SessionView: WheelZoomSessionView }
}
