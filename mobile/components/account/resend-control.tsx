import { SIGN_IN_RESEND_DELAY_SECONDS } from '@smidge/core/api/auth'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useState, type ReactNode } from 'react'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button } from '@/components/ui/button'
import { ErrorText } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { getAccountErrorText } from '@/lib/account/account-texts'

interface ResendControlProps {
  email: string
  hasSentCode: boolean
  onCodeSent(): void
}

export function ResendControl({ email, hasSentCode, onCodeSent }: ResendControlProps): ReactNode {
  const { accountSession, toastStore } = useRuntime()
  const [resendCount, setResendCount] = useState(0)
  const mutation = useMutation({
    mutationFn: () => accountSession.sendSignInCode(email),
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
        delaySeconds={hasSentCode || resendCount > 0 ? SIGN_IN_RESEND_DELAY_SECONDS : 0}
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate()}
      />
      {mutation.isError && <ErrorText text={getAccountErrorText(mutation.error)} />}
    </>
  )
}

interface ResendButtonProps {
  delaySeconds: number
  isBusy: boolean
  onPress(): void
}

function ResendButton({ delaySeconds, ...buttonProps }: ResendButtonProps): ReactNode {
  const remainingSeconds = useResendDelay(delaySeconds)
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
function useResendDelay(delaySeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(delaySeconds)

  useEffect(() => {
    // Timers stop while the user is in their mail app, so ticks cannot be counted.
    const deadlineMs = Date.now() + delaySeconds * 1000
    const intervalId = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)))
    }, 500)
    return () => clearInterval(intervalId)
  }, [delaySeconds])

  return remainingSeconds
}
