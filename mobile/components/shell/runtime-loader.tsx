import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular'
import { GeistMono_500Medium } from '@expo-google-fonts/geist-mono/500Medium'
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular'
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium'
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold'
import { QueryClientProvider } from '@tanstack/react-query'
import { loadAsync } from 'expo-font'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useCallback, useEffect, useState, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { RuntimeContext } from '@/components/runtime/runtime-context'
import { ThemeScope } from '@/components/ui/theme'
import { FONT_FAMILIES } from '@/components/ui/tokens'
import type { Runtime } from '@/lib/runtime/runtime'
import { FailureView } from './error-screens'

function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.display]: Fraunces_400Regular,
    [FONT_FAMILIES.sans]: Geist_400Regular,
    [FONT_FAMILIES['sans-medium']]: Geist_500Medium,
    [FONT_FAMILIES['sans-semibold']]: Geist_600SemiBold,
    [FONT_FAMILIES.mono]: GeistMono_500Medium,
  })
}

type LaunchState = { status: 'loading' | 'failed' } | { status: 'ready'; runtime: Runtime }

interface RuntimeLoaderProps {
  loadRuntime(): Promise<Runtime>
  children: ReactNode
}

/** Keeps the splash screen up until stored state and fonts have loaded. */
export function RuntimeLoader({ loadRuntime, children }: RuntimeLoaderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const [launchState, setLaunchState] = useState<LaunchState>({ status: 'loading' })

  const launchApp = useCallback(() => {
    Promise.all([loadRuntime(), loadFonts()])
      .then(([runtime]) => setLaunchState({ status: 'ready', runtime }))
      .catch((error: unknown) => {
        console.error('Launch failed', error)
        setLaunchState({ status: 'failed' })
      })
      .finally(hideSplashScreen)
  }, [loadRuntime])

  useEffect(launchApp, [launchApp])

  function retryLaunch(): void {
    setLaunchState({ status: 'loading' })
    launchApp()
  }

  return (
    <ThemeScope scheme={systemScheme} className="flex-1">
      {launchState.status === 'failed' && <FailureView retry={retryLaunch} />}
      {launchState.status === 'ready' && (
        <RuntimeContext value={launchState.runtime}>
          <QueryClientProvider client={launchState.runtime.queryClient}>
            {children}
          </QueryClientProvider>
        </RuntimeContext>
      )}
    </ThemeScope>
  )
}
