import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { Notice } from '@/components/ui/notice'
import { ThemeScope } from '@/components/ui/theme-scope'
import { useCameraStore } from '@/lib/camera/use-camera-store'
import { useCaptureState } from '@/lib/capture/use-capture-state'
import { getDockInset } from '@/lib/coaching/marker-layout'
import { useBannerMetrics } from '@/lib/coaching/use-banner-metrics'
import { useAnnouncement } from '@/lib/notices/use-announcement'
import { useIsScreenReaderEnabled } from '@/lib/notices/use-is-screen-reader-enabled'
import { useRuntime } from '@/lib/runtime/runtime-context'
import { MaxTextScaleContext } from '@/lib/theme/text-scale'

const TOAST_DURATION_MS = 6_000
const HEADER_HEIGHT_PX = 68

export function ToastHost(): ReactNode {
  const { toastStore } = useRuntime()
  const toast = useStore(toastStore, (state) => state.toast)
  const isScreenReaderEnabled = useIsScreenReaderEnabled()
  const isCountingDown = useCaptureState((state) => state.remainingSeconds !== null)
  const top = useToastTop()
  useAnnouncement(toast?.text, toast)

  useEffect(() => {
    // An error must not be missed, and a screen reader takes many swipes to reach an action.
    if (!toast || toast.tone === 'error' || (toast.action && isScreenReaderEnabled)) return
    const timeoutId = setTimeout(toastStore.dismissToast, TOAST_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [toast, toastStore, isScreenReaderEnabled])

  // The countdown has the same position.
  if (!toast || isCountingDown) return null

  function runAction(): void {
    toastStore.dismissToast()
    toast?.action?.onPress()
  }

  return (
    <View role="alert" className="absolute inset-x-2" style={{ top }}>
      <ThemeScope scheme="dark">
        <MaxTextScaleContext value={1.5}>
          <Notice
            {...toast}
            action={toast.action && { label: toast.action.label, onPress: runAction }}
            onDismiss={toastStore.dismissToast}
          />
        </MaxTextScaleContext>
      </ThemeScope>
    </View>
  )
}

/** Below the chip bar on Camera, and below the header elsewhere. */
function useToastTop(): number {
  const topBarHeight = useBannerMetrics((metrics) => metrics.viewfinderInsets.top)
  const offset = useCameraStore((state) =>
    state.status === 'stopped' ? HEADER_HEIGHT_PX : topBarHeight + getDockInset(state)
  )
  return useSafeAreaInsets().top + offset
}
