import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { getDockInset } from '@/components/coaching/markers/marker-layout'
import { useBannerMetrics } from '@/components/coaching/use-banner-dock'
import { CopyProgress } from '@/components/gallery/library-notice'
import { useIsScreenReaderEnabled } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useCameraStore, useCaptureState } from '@/components/runtime/store-hooks'
import { Notice } from '@/components/ui/notice'
import { MaxTextScaleContext } from '@/components/ui/theme'
import { ThemeScope } from '@/components/ui/theme-scope'

const TOAST_DURATION_MS = 6_000
const HEADER_HEIGHT_PX = 68

export function ToastHost(): ReactNode {
  const { toastStore } = useRuntime()
  const toast = useStore(toastStore, (state) => state.toast)
  const isScreenReaderEnabled = useIsScreenReaderEnabled()
  const isCountingDown = useCaptureState((state) => state.remainingSeconds !== null)
  const top = useToastTop()

  useEffect(() => {
    // An error must not be missed, and a screen reader takes many swipes to reach an action.
    if (!toast || toast.isPersistent || toast.tone === 'error') return
    if (toast.action && isScreenReaderEnabled) return
    const timeoutId = setTimeout(toastStore.dismissToast, TOAST_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [toast, toastStore, isScreenReaderEnabled])

  // People who pose for the self-timer are looking at the preview.
  if (isCountingDown) return null

  function runAction(): void {
    toastStore.dismissToast()
    toast?.action?.onPress()
  }

  return (
    <View className="absolute inset-x-2" style={{ top }}>
      <ThemeScope scheme="dark" className="gap-2">
        <MaxTextScaleContext value={1.5}>
          {toast && (
            <View role="alert">
              <Notice
                text={toast.text}
                tone={toast.tone}
                action={toast.action && { label: toast.action.label, onPress: runAction }}
                onDismiss={toastStore.dismissToast}
              />
            </View>
          )}
          <CopyProgress />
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
