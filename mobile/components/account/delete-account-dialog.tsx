import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useAccountEmail, usePlan } from '@/components/runtime/store-hooks'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { ErrorText, Notice } from '@/components/ui/notice'
import { hasErrorCode } from '@/lib/api/http-client'
import { hasUnsentContent } from '@/lib/support/support-state'

const MAIL_FAILURE_TEXT =
  'Nothing was deleted yet. Your message hasn’t reached our support team, and deleting now means they’ll never get it.'
const UNKNOWN_OUTCOME_TEXT =
  'Smidge couldn’t confirm the deletion. Check your connection and try again.'

export function DeleteAccountDialog({ onClose }: { onClose(): void }): ReactNode {
  const { accountSession, toastStore } = useRuntime()
  const currentEmail = useAccountEmail()
  const [email] = useState(currentEmail)
  const isClosedRef = useRef(false)
  const mutation = useMutation({
    mutationFn: accountSession.deleteAccount,
    onError(error) {
      if (isClosedRef.current) toastStore.showToast({ tone: 'error', text: getFailureText(error) })
    },
  })
  const discardUnsentMessages = hasErrorCode(mutation.error, 'mail_unavailable')

  // After a lost reply, any later request can be the one that confirms the deletion.
  useEffect(
    () =>
      accountSession.subscribeToAccountChange(() => {
        if (accountSession.store.getState().lastSignOut?.cause === 'account_deleted') onClose()
      }),
    [accountSession, onClose]
  )

  function closeDialog(): void {
    isClosedRef.current = true
    onClose()
  }

  function openSignIn(): void {
    closeDialog()
    router.navigate('/sign-in')
  }

  if (email !== currentEmail) {
    return (
      <Dialog
        title="Nothing was deleted"
        description="You had been signed out. Sign in again, then delete your account."
        closeLabel="OK"
        onClose={closeDialog}
      />
    )
  }

  const { confirmLabel, ...texts } = getDialogTexts(email)
  const pendingTexts = mutation.isPending && {
    title: 'Deleting…',
    description: 'This can’t be stopped now. Smidge will tell you when it’s done.',
  }
  return (
    <Dialog
      {...texts}
      {...pendingTexts}
      closeLabel={mutation.isIdle || discardUnsentMessages ? 'Cancel' : 'Close'}
      onClose={closeDialog}>
      {mutation.isIdle && <DeletionWarnings onClose={closeDialog} />}
      {mutation.isError && <ErrorText text={getFailureText(mutation.error)} />}
      <Button
        label={discardUnsentMessages ? `${confirmLabel} anyway` : confirmLabel}
        variant="destructive"
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate({ discardUnsentMessages })}
      />
      {!email && !mutation.isPending && (
        <Button label="Sign in" variant="outline" onPress={openSignIn} />
      )}
    </Dialog>
  )
}

function DeletionWarnings({ onClose }: { onClose(): void }): ReactNode {
  const { billingController, supportController } = useRuntime()
  const { tier } = usePlan()
  const hasUnsentMessage = useStore(supportController.store, hasUnsentContent)

  function manageSubscription(): void {
    // The dialog would cover the toast that reports a failure.
    onClose()
    void billingController.manageSubscription()
  }

  return (
    <>
      {hasUnsentMessage && (
        <Notice text="Your unsent message to support will be deleted too." className="mb-2" />
      )}
      {tier !== 'free' && (
        <Notice
          text="Deleting doesn’t cancel your subscription."
          action={{ label: 'Manage subscription', onPress: manageSubscription }}
          className="mb-2"
        />
      )}
    </>
  )
}

function getDialogTexts(email?: string): Record<'title' | 'description' | 'confirmLabel', string> {
  return email
    ? {
        title: 'Delete your account?',
        description: `This erases ${email} from our server for good, with its coaching history and support messages. Your photos stay on this phone.`,
        confirmLabel: 'Delete account',
      }
    : {
        title: 'You’re not signed in',
        description:
          'This erases only this phone’s data on our server: coaching history and support messages that belong to no account. Your photos stay. To delete your account, sign in first.',
        confirmLabel: 'Delete this phone’s data',
      }
}

function getFailureText(error: unknown): string {
  if (hasErrorCode(error, 'token_invalid')) return 'Nothing was deleted. You had been signed out.'
  return hasErrorCode(error, 'mail_unavailable') ? MAIL_FAILURE_TEXT : UNKNOWN_OUTCOME_TEXT
}
