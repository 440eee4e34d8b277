import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { ErrorText } from '@/components/ui/error-text'

export function SignOutDialog({ onClose }: { onClose(): void }): ReactNode {
  const { accountSession, toastStore } = useRuntime()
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
      {mutation.isError && <ErrorText text="Signing out didn’t work. Please try again." />}
      <Button label="Sign out" isBusy={mutation.isPending} onPress={() => mutation.mutate()} />
    </Dialog>
  )
}
