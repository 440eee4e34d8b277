import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { Notice } from '@/components/ui/notice'
import { ThemeScope } from '@/components/ui/theme-scope'
import { useRuntime } from '@/lib/runtime/runtime-context'

const TOAST_DURATION_MS = 6_000

export function ToastHost(): ReactNode {
  const { toastStore, services } = useRuntime()
  const toast = useStore(toastStore, (state) => state.toast)
  const insets = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return
    // iOS has no live regions.
    if (services.screenReader.getState().isEnabled) services.screenReader.announceText(toast.text)
    // An error stays until it is dismissed, so that it cannot be missed.
    if (toast.tone === 'error') return
    const timeoutId = setTimeout(toastStore.dismissToast, TOAST_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [toast, toastStore, services])

  if (!toast) return null

  function runAction(): void {
    toastStore.dismissToast()
    toast?.action?.onPress()
  }

  return (
    <View role="alert" className="absolute inset-x-3" style={{ top: insets.top + 64 }}>
      <ThemeScope scheme="dark">
        <Notice
          {...toast}
          action={toast.action && { label: toast.action.label, onPress: runAction }}
          onDismiss={toastStore.dismissToast}
        />
      </ThemeScope>
    </View>
  )
}
