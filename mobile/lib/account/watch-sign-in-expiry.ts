import type { AccountSession } from './account-session'
import type { ToastStore } from '@/lib/notices/toast-store'

/** Tells a signed-in user that the server rejected their token. */
export function watchSignInExpiry(
  { accountSession, toastStore }: { accountSession: AccountSession; toastStore: ToastStore },
  openSignIn: () => void
): void {
  function showExpiryToast(expiredEmail: string | null): void {
    if (!expiredEmail) return
    toastStore.showToast({
      tone: 'error',
      // It omits the address, because a toast can appear over the Lock Screen.
      text: 'You’ve been signed out. Your photos are still here.',
      action: { label: 'Sign in again', onPress: openSignIn },
    })
  }

  // A request at launch can be rejected before the runtime has finished loading.
  showExpiryToast(accountSession.store.getState().expiredEmail)
  accountSession.store.subscribe(({ expiredEmail }, previousState) => {
    if (!previousState.expiredEmail) showExpiryToast(expiredEmail)
  })
}
