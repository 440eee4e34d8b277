// The app's life cycle, and the system services that only record a call.
import { EventEmitter } from 'node:events'
import { jest } from '@jest/globals'
import { createTestState, emitModuleEvent } from './native-module'
import { registerViewManager, WINDOW_METRICS } from './views'

const APP_CONFIG = {
  scheme: 'smidge',
  android: { package: 'app.smidge.test' },
  extra: { router: { sitemap: false, adaptiveColors: false } },
}
const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: WINDOW_METRICS.width, height: WINDOW_METRICS.height },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
}

export const device = createTestState(() => ({
  appState: 'active',
  isSplashVisible: true,
  sharedUris: [] as string[],
}))

const appStateEvents = new EventEmitter().setMaxListeners(0)

export function setAppState(appState: 'active' | 'inactive' | 'background') {
  device.appState = appState
  appStateEvents.emit('change', appState)
}

export function openLink(url: string) {
  emitModuleEvent('ExpoLinking', 'onURLReceived', { url })
  appStateEvents.emit('url', { url })
}

function addEventListener(eventName, listener) {
  appStateEvents.on(eventName, listener)
  return { remove: () => appStateEvents.off(eventName, listener) }
}

jest.doMock('react-native/Libraries/AppState/AppState', () => ({
  default: {
    addEventListener,
    get currentState() {
      return device.appState
    },
  },
}))
jest.doMock('react-native/Libraries/Linking/Linking', () => ({
  default: {
    addEventListener,
    getInitialURL: async () => null,
    openSettings: async () => setAppState('background'),
  },
}))

registerViewManager('RNCSafeAreaProvider', {
  onMount: (view) => view.emitEvent('onInsetsChange', SAFE_AREA_METRICS),
})

export function createDeviceModules() {
  appStateEvents.removeAllListeners()
  return {
    ExponentConstants: { executionEnvironment: 'bare', manifest: APP_CONFIG },
    ExpoAsset: { downloadAsync: async (uri) => uri },
    ExpoFontLoader: { getLoadedFonts: () => [], async loadAsync() {} },
    ExpoGlassEffect: { isLiquidGlassAvailable: false },
    ExpoHaptics: {
      async impactAsync() {},
      async notificationAsync() {},
      async selectionAsync() {},
    },
    ExpoKeepAwake: { async activate() {}, async deactivate() {} },
    ExpoLinking: { getLinkingURL: () => null },
    ExpoSharing: { shareAsync: async (uri) => void device.sharedUris.push(uri) },
    ExpoUI: {},
    ExpoSplashScreen: {
      async preventAutoHideAsync() {},
      async internalPreventAutoHideAsync() {},
      async internalMaybeHideAsync() {},
      hide: () => void (device.isSplashVisible = false),
    },
  }
}

export function createDeviceTurboModules() {
  return {
    DeviceInfo: {
      getConstants: () => ({ Dimensions: { window: WINDOW_METRICS, screen: WINDOW_METRICS } }),
    },
    SourceCode: { getConstants: () => ({ scriptURL: 'file:///mock/bundle/main.jsbundle' }) },
    RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: SAFE_AREA_METRICS }) },
    RNGestureHandlerModule: {
      install: () => true,
      createGestureHandler() {},
      attachGestureHandler() {},
      updateGestureHandler() {},
      dropGestureHandler() {},
      flushOperations() {},
    },
  }
}
