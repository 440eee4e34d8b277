import Sun from 'lucide-react-native/icons/sun'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import { useState, type ReactNode } from 'react'
import { useBannerOverhang } from '@/components/coaching/use-banner-dock'
import { useDrawerInsets } from '@/components/drawer/drawer-sheet'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { OverlayView } from '@/components/ui/overlay-view'
import { getBarInset, VIEWFINDER_BAR_HEIGHT_PX } from '@/components/ui/viewfinder-layout'
import { selectExposureReadout, selectZoomReadout } from '@/lib/camera/readouts'
import { AdjustableReadout } from './adjustable-readout'

type ControlName = 'zoom' | 'exposure'

/** One readout is expanded at a time, which is what fits a narrow screen with large text. */
export function ReadoutBar(): ReactNode {
  const { stepZoomFactor, stepExposureBias } = useRuntime().cameraController
  const zoomReadout = useCameraStore(selectZoomReadout)
  const exposureReadout = useCameraStore(selectExposureReadout)
  const [expandedControl, setExpandedControl] = useState<ControlName | null>(null)
  const bannerOverhang = useBannerOverhang(expandedControl !== null) ?? 0
  const drawerInsets = useDrawerInsets()
  const bottom = Math.max(useCameraStore(getBarInset), bannerOverhang, drawerInsets.bottom)

  function toggleControl(name: ControlName): void {
    setExpandedControl(expandedControl === name ? null : name)
  }

  return (
    <OverlayView
      className="absolute flex-row items-center justify-center gap-2"
      style={{ ...drawerInsets, bottom, minHeight: VIEWFINDER_BAR_HEIGHT_PX }}>
      <AdjustableReadout
        label="Zoom"
        decrementLabel="Zoom out"
        incrementLabel="Zoom in"
        icon={ZoomIn}
        readout={zoomReadout}
        isExpanded={expandedControl === 'zoom'}
        onToggle={() => toggleControl('zoom')}
        onStep={stepZoomFactor}
      />
      <AdjustableReadout
        label="Brightness"
        decrementLabel="Brightness down"
        incrementLabel="Brightness up"
        icon={Sun}
        readout={exposureReadout}
        isExpanded={expandedControl === 'exposure'}
        onToggle={() => toggleControl('exposure')}
        onStep={stepExposureBias}
      />
    </OverlayView>
  )
}
