import { useMutation } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { Button } from '@/components/ui/button'
import { ErrorText } from '@/components/ui/error-text'
import { Text } from '@/components/ui/text'
import { getAccountErrorText } from '@/lib/account/error-texts'
import { sendSignInCode } from '@/lib/account/send-sign-in-code'
import { useResendDelay } from '@/lib/account/use-resend-delay'
import { useRuntime } from '@/lib/runtime/runtime-context'

interface ResendControlProps {
  email: string
  onCodeSent(): void
}

export function ResendControl({ email, onCodeSent }: ResendControlProps): ReactNode {
  const { httpClient, toastStore } = useRuntime()
  const [resendCount, setResendCount] = useState(0)
  const mutation = useMutation({
    mutationFn: () => sendSignInCode(httpClient, email),
    onSuccess() {
      setResendCount((count) => count + 1)
      toastStore.showToast({ tone: 'success', text: 'A new code is on its way.' })
      onCodeSent()
    },
  })
  return (
    <>
      {/* A new key restarts the delay. */}
      <ResendButton
        key={resendCount}
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate()}
      />
      {mutation.isError && <ErrorText text={getAccountErrorText(mutation.error)} />}
    </>
  )
}

function ResendButton(buttonProps: { isBusy: boolean; onPress(): void }): ReactNode {
  const remainingSeconds = useResendDelay()
  if (remainingSeconds === 0) {
    return <Button label="Send a new code" variant="secondary" {...buttonProps} />
  }
  return (
    <Text variant="caption" className="py-4 text-center">
      You can send a new code in {remainingSeconds}&nbsp;s.
    </Text>
  )
}
