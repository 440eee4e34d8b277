const listeners = new Set<() => void>()

export const Platform = { OS: 'ios' }

export const AppState = {
  currentState: 'active',
  addEventListener(_eventName: 'change', listener: () => void) {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  },
}

export function setAppState(appState: 'active' | 'inactive' | 'background') {
  AppState.currentState = appState
  for (const listener of [...listeners]) listener()
}
