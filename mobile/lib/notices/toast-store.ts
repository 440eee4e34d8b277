import { createStore, type StoreApi } from 'zustand'

export interface Toast {
  text: string
  tone?: 'info' | 'success' | 'error'
  action?: { label: string; onPress(): void }
  /** Lets the sender remove the toast once its text is no longer true. */
  tag?: string
  /** Stays until it is dismissed, and returns after a toast that replaces it. */
  isPersistent?: boolean
}

/** One transient message, shown above every screen. A new toast replaces the current one. */
export interface ToastStore extends StoreApi<{ toast: Toast | null }> {
  showToast(toast: Toast): void
  dismissToast(): void
  dismissToastByTag(tag: string): void
}

export function createToastStore(): ToastStore {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }))
  let persistentToast: Toast | null = null

  function dismissToast(): void {
    if (store.getState().toast === persistentToast) persistentToast = null
    store.setState({ toast: persistentToast })
  }

  return {
    ...store,
    showToast(toast) {
      if (toast.isPersistent) persistentToast = toast
      const isErrorShown = store.getState().toast?.tone === 'error'
      if (!toast.isPersistent || !isErrorShown) store.setState({ toast })
    },
    dismissToast,
    dismissToastByTag(tag) {
      if (persistentToast?.tag === tag) persistentToast = null
      if (store.getState().toast?.tag === tag) dismissToast()
    },
  }
}
