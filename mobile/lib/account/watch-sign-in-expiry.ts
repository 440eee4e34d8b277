import type { BaseRuntime } from '@/lib/runtime/base-runtime'

/** Tells a signed-in user that the server rejected their token. */
export function watchSignInExpiry(
  { accountSession, toastStore }: Pick<BaseRuntime, 'accountSession' | 'toastStore'>,
  openSignIn: () => void
): void {
  accountSession.store.subscribe(({ expiredEmail }, previousState) => {
    if (!expiredEmail || previousState.expiredEmail) return
    toastStore.showToast({
      tone: 'error',
      text: `You’ve been signed out of ${expiredEmail}. Your photos are still here.`,
      action: { label: 'Sign in again', onPress: openSignIn },
    })
  })
}
