import { Stack } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useReducedMotion } from 'react-native-reanimated'
import { LockGuard } from '@/components/lock-screen/lock-guard'
import { useRuntime } from '@/components/runtime/runtime-context'
import { ToastHost } from '@/components/shell/toast-host'
import { returnToCamera } from '@/components/ui/navigation'

export { FailureView as ErrorBoundary } from '@/components/shell/error-screens'

export default function RootLayout(): ReactNode {
  const { lockScreen } = useRuntime().services
  const isMotionReduced = useReducedMotion()
  useEffect(() => lockScreen.subscribeToCameraRequests(returnToCamera), [lockScreen])

  return (
    <GestureHandlerRootView>
      <Stack
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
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
