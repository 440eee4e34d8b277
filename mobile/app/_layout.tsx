import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { ToastHost } from '@/components/shell/toast-host'

export { FailureView as ErrorBoundary } from '@/components/shell/failure-view'

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </GestureHandlerRootView>
  )
}
