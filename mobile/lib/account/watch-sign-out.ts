import type { ToastStore } from '@/lib/notices/toast-store'
import type { AccountSession, AccountState } from './account-session'

/** Reports a deleted account or a rejected token, whichever request discovered it. */
export function watchSignOut(
  { accountSession, toastStore }: { accountSession: AccountSession; toastStore: ToastStore },
  openSignIn: () => void
): void {
  // The texts omit the address, because a toast can appear over the Lock Screen.
  function showSignOutToast({ lastSignOut }: AccountState): void {
    const { email, cause } = lastSignOut ?? {}
    if (cause === 'account_deleted') {
      const text = email
        ? 'Your account has been deleted.'
        : 'This phone’s data has been deleted from our server.'
      toastStore.showToast({ tone: 'success', text })
    } else if (cause === 'token_rejected' && email) {
      toastStore.showToast({
        tone: 'error',
        text: 'You’ve been signed out. Your photos are still here.',
        action: { label: 'Sign in again', onPress: openSignIn },
      })
    }
  }

  // A request at launch can be rejected before the runtime has finished loading.
  showSignOutToast(accountSession.store.getState())
  accountSession.store.subscribe((state, previousState) => {
    if (state.lastSignOut !== previousState.lastSignOut) showSignOutToast(state)
  })
}
