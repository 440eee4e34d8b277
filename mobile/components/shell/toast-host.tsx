import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { create, useStore } from 'zustand'
import { getDockInset } from '@/components/coaching/markers/marker-layout'
import { useBannerMetrics } from '@/components/coaching/use-banner-dock'
import { CopyProgress } from '@/components/gallery/library-notice'
import { useIsScreenReaderEnabled } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useCameraStore, useCaptureState } from '@/components/runtime/store-hooks'
import { Notice } from '@/components/ui/notice'
import { MaxTextScaleContext, ThemeScope } from '@/components/ui/theme'
import { UprightLayer, useUprightDegrees } from '@/components/ui/upright-view'

const TOAST_DURATION_MS = 6_000
const HEADER_HEIGHT_PX = 68

/** In layout points, for the views that must stay clear of the toast; 0 without one. */
export const useToastHeight = create<number>(() => 0)

export function ToastHost(): ReactNode {
  const { toastStore } = useRuntime()
  const toast = useStore(toastStore, (state) => state.toast)
  const isScreenReaderEnabled = useIsScreenReaderEnabled()
  const isCountingDown = useCaptureState((state) => state.remainingSeconds !== null)

  useEffect(() => {
    // Errors have no timeout. Nor has an action under a screen reader, which needs many swipes.
    if (!toast || toast.isPersistent || toast.tone === 'error') return
    if (toast.action && isScreenReaderEnabled) return
    const timeoutId = setTimeout(toastStore.dismissToast, TOAST_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [toast, toastStore, isScreenReaderEnabled])

  // During a countdown the toast would cover the preview.
  if (isCountingDown) return null

  function runAction(): void {
    toastStore.dismissToast()
    toast?.action?.onPress()
  }

  return (
    <ToastSlot>
      <ThemeScope scheme="dark" className="gap-2">
        <MaxTextScaleContext value={1.5}>
          {toast && (
            <View role="alert">
              <Notice
                text={toast.text}
                tone={toast.tone}
                className="bg-secondary"
                action={toast.action && { label: toast.action.label, onPress: runAction }}
                onDismiss={toastStore.dismissToast}
              />
            </View>
          )}
          <CopyProgress />
        </MaxTextScaleContext>
      </ThemeScope>
    </ToastSlot>
  )
}

/** Below the chip bar on Camera, and below the header elsewhere. */
function ToastSlot({ children }: { children: ReactNode }): ReactNode {
  const topBarHeight = useBannerMetrics((metrics) => metrics.viewfinderInsets.top)
  const isOnCamera = useCameraStore((state) => state.status !== 'stopped')
  const height = useCameraStore((state) => state.viewfinderSize.height)
  const dockInset = useCameraStore(getDockInset)
  const { top } = useSafeAreaInsets()
  const isRotated = useUprightDegrees() !== 0
  const portraitTop = top + (isOnCamera ? topBarHeight + dockInset : HEADER_HEIGHT_PX)
  useEffect(() => () => useToastHeight.setState(0), [])
  const content = (
    <View
      className="absolute inset-x-2"
      onLayout={({ nativeEvent }) => useToastHeight.setState(nativeEvent.layout.height)}
      style={{ top: isRotated ? dockInset : portraitTop }}>
      {children}
    </View>
  )
  if (!isRotated) return content
  return <UprightLayer style={{ top: top + topBarHeight, height }}>{content}</UprightLayer>
}
