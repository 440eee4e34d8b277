import { SIGN_IN_RESEND_DELAY_SECONDS } from '@smidge/core/api/auth'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useState, type ReactNode } from 'react'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button } from '@/components/ui/button'
import { ErrorText } from '@/components/ui/error-text'
import { Text } from '@/components/ui/text'
import { getAccountErrorText, sendSignInCode } from '@/lib/account/sign-in-code'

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

/** Returns the seconds until another code may be requested, counted from the mount. */
export function useResendDelay(): number {
  const [remainingSeconds, setRemainingSeconds] = useState(SIGN_IN_RESEND_DELAY_SECONDS)

  useEffect(() => {
    // Timers stop while the user is in their mail app, so ticks cannot be counted.
    const deadlineMs = Date.now() + SIGN_IN_RESEND_DELAY_SECONDS * 1000
    const intervalId = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)))
    }, 500)
    return () => clearInterval(intervalId)
  }, [])

  return remainingSeconds
}
