import { useFocusEffect } from 'expo-router'
import { useCallback, type ReactNode } from 'react'
import { View } from 'react-native'
import { ShutterFlash } from '@/components/capture/shutter-flash'
import { CueOverlay } from '@/components/coaching/cue-overlay'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { createLayoutHandler } from '@/components/ui/layout-handler'
import { UprightLayer } from '@/components/ui/upright-view'
import { CameraFailureView } from './camera-failure'
import { ChipBar } from './chip-bar'
import { FocusRing } from './focus-ring'
import { GestureSurface } from './gesture-surface'
import { Preview } from './preview'
import { ReadoutBar } from './readout-bar'

/** The preview and everything over it. Its size, and so each bar's position, ignores the ratio. */
export function Viewfinder(): ReactNode {
  const { setEnabled, setViewfinderSize } = useRuntime().cameraController
  const isMeasured = useCameraStore((state) => state.viewfinderSize.width > 0)
  const hasFailed = useCameraStore((state) => state.status === 'failed')

  useFocusEffect(
    useCallback(() => {
      setEnabled(true)
      return () => setEnabled(false)
    }, [setEnabled])
  )

  const handleLayout = createLayoutHandler(({ width, height }) =>
    setViewfinderSize({ width, height })
  )

  return (
    <View className="flex-1 items-center justify-center" onLayout={handleLayout}>
      {isMeasured && (
        <Preview>
          <CueOverlay />
          <FocusRing />
          <ShutterFlash />
        </Preview>
      )}
      {!hasFailed && <GestureSurface />}
      <UprightLayer>
        {hasFailed ? (
          <CameraFailureView />
        ) : (
          <>
            <ChipBar />
            <ReadoutBar />
          </>
        )}
      </UprightLayer>
    </View>
  )
}
