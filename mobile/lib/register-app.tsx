import '@expo/metro-runtime'
import '../global.css'
import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { ReactNode } from 'react'
import { RuntimeLoader } from '@/components/shell/runtime-loader'
import type { Services } from './services/services'

/** Starts the app on `services`. Every entry point calls this once. */
export function registerApp(services: Services): void {
  function App(): ReactNode {
    return (
      <RuntimeLoader services={services}>
        <ExpoRoot context={require.context('../app')} />
      </RuntimeLoader>
    )
  }

  void preventAutoHideAsync()
  registerRootComponent(App)
}
