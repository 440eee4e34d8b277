import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { usePlan } from '@/components/runtime/account-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { ErrorText } from '@/components/ui/error-text'
import { Notice } from '@/components/ui/notice'
import { getAccountErrorText } from '@/lib/account/sign-in-code'
import { hasErrorCode } from '@/lib/api/http-client'

export function DeleteAccountDialog({ onClose }: { onClose(): void }): ReactNode {
  const { accountSession, billingController, supportController, toastStore } = useRuntime()
  const { tier } = usePlan()
  const mutation = useMutation({
    mutationFn: accountSession.deleteAccount,
    onSuccess() {
      supportController.deleteLocalData()
      onClose()
      toastStore.showToast({ tone: 'success', text: 'Your account has been deleted.' })
    },
  })

  function manageSubscription(): void {
    // The dialog would cover the toast that reports a failure.
    onClose()
    void billingController.manageSubscription()
  }

  // A retry would delete the anonymous account that has replaced the user's.
  if (hasErrorCode(mutation.error, 'token_invalid')) {
    return (
      <Dialog
        title="Nothing was deleted"
        description="You had been signed out. Sign in again, then delete your account."
        closeLabel="OK"
        onClose={onClose}
      />
    )
  }

  return (
    <Dialog
      title="Delete your account?"
      description="This erases your e-mail address, coaching history and support messages for good. Your photos stay on this phone."
      onClose={onClose}>
      {tier !== 'free' && (
        <Notice
          text="It doesn’t cancel your subscription."
          action={{ label: 'Manage subscription', onPress: manageSubscription }}
          className="mb-2"
        />
      )}
      {mutation.isError && <ErrorText text={getAccountErrorText(mutation.error)} />}
      <Button
        label="Delete account"
        variant="destructive"
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate()}
      />
    </Dialog>
  )
}
