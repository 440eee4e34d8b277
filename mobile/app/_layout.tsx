import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { ToastHost } from '@/components/shell/toast-host'

export { FailureView as ErrorBoundary } from '@/components/shell/failure-view'

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <Stack screenOptions={{ headerShown: false }}>
        {/* There is one camera session, so a deep link must not mount a second Camera. */}
        <Stack.Screen name="index" dangerouslySingular />
      </Stack>
      <ToastHost />
    </GestureHandlerRootView>
  )
}
