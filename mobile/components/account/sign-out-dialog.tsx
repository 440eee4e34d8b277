import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { ErrorText, Notice } from '@/components/ui/notice'
import { hasUnsentContent } from '@/lib/support/support-state'

export function SignOutDialog({ onClose }: { onClose(): void }): ReactNode {
  const { accountSession, supportController, toastStore } = useRuntime()
  const hasUnsentMessage = useStore(supportController.store, hasUnsentContent)
  const mutation = useMutation({
    mutationFn: accountSession.signOut,
    onSuccess() {
      onClose()
      toastStore.showToast({ text: 'You’re signed out.' })
    },
  })
  return (
    <Dialog
      title="Sign out?"
      description="Your photos stay on this phone, and so does a plan that was bought on it."
      onClose={onClose}>
      {hasUnsentMessage && (
        <Notice
          text="Your message to support stays hidden and unsent until you sign in here again."
          className="mb-2"
        />
      )}
      {mutation.isError && <ErrorText text="Signing out didn’t work. Please try again." />}
      <Button label="Sign out" isBusy={mutation.isPending} onPress={() => mutation.mutate()} />
    </Dialog>
  )
}
