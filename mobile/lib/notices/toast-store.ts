import { createStore, type StoreApi } from 'zustand'

export interface Toast {
  text: string
  tone?: 'info' | 'success' | 'error'
  action?: { label: string; onPress(): void }
}

/** One transient message, shown above every screen. A new toast replaces the current one. */
export interface ToastStore extends StoreApi<{ toast: Toast | null }> {
  showToast(toast: Toast): void
  dismissToast(): void
}

export function createToastStore(): ToastStore {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }))
  return {
    ...store,
    showToast: (toast) => store.setState({ toast }),
    dismissToast: () => store.setState({ toast: null }),
  }
}
