import '@expo/metro-runtime'
import './global.css'
import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { ReactNode } from 'react'
import { ExclusiveRoot } from './components/lock-screen/exclusive-root'
import { RuntimeLoader } from './components/shell/runtime-loader'
import { memoizeLoader } from './lib/runtime/base-runtime'
import { loadRuntime } from './lib/runtime/runtime'
import type { Services } from './lib/services/services'

/** Starts the app on `services`. Every entry point calls this once. */
export function registerApp(services: Services): void {
  // On Android every activity mounts App again, in the same JavaScript runtime.
  const loadSharedRuntime = memoizeLoader(() => loadRuntime(services))

  function App(): ReactNode {
    return (
      <ExclusiveRoot>
        <RuntimeLoader loadRuntime={loadSharedRuntime}>
          <ExpoRoot context={require.context('./app')} />
        </RuntimeLoader>
      </ExclusiveRoot>
    )
  }

  void preventAutoHideAsync()
  registerRootComponent(App)
}
