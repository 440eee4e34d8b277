import { Stack } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { LockGuard } from '@/components/lock-screen/lock-guard'
import { ToastHost } from '@/components/shell/toast-host'

export { FailureView as ErrorBoundary } from '@/components/shell/failure-view'

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <LockGuard routeName={route.name}>{children}</LockGuard>
        )}>
        {/* There is one camera session, so a deep link must not mount a second Camera. */}
        <Stack.Screen name="index" dangerouslySingular />
      </Stack>
      <ToastHost />
    </GestureHandlerRootView>
  )
}
