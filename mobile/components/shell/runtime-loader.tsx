import { QueryClientProvider } from '@tanstack/react-query'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useCallback, useEffect, useState, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { ThemeScope } from '@/components/ui/theme-scope'
import type { Runtime } from '@/lib/runtime/runtime'
import { RuntimeContext } from '@/lib/runtime/runtime-context'
import { loadFonts } from '@/lib/theme/fonts'
import { FailureView } from './failure-view'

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
