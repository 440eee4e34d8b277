import { useState, type ReactNode } from 'react'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Screen, ScreenBody } from '@/components/ui/screen'
import { ScreenHeader } from '@/components/ui/screen-header'
import { CodeForm } from './code-form'
import { EmailForm } from './email-form'

export function SignInScreen(): ReactNode {
  const { accountSession } = useRuntime()
  const { lastSignOut } = accountSession.store.getState()
  // After any other sign-out, the next user of the phone must not see the address.
  const [email = '', setEmail] = useState(
    lastSignOut?.cause === 'token_rejected' ? lastSignOut.email : ''
  )
  const [hasSentCode, setHasSentCode] = useState(false)
  const [step, setStep] = useState<'email' | 'code'>('email')

  function showCodeForm(recipientEmail: string, isCodeSent: boolean): void {
    setHasSentCode(isCodeSent)
    setEmail(recipientEmail)
    setStep('code')
  }

  return (
    <Screen>
      <ScreenHeader title="Sign in" />
      <ScreenBody>
        {step === 'email' ? (
          <EmailForm initialEmail={email} onContinue={showCodeForm} />
        ) : (
          <CodeForm
            email={email}
            hasSentCode={hasSentCode}
            onChangeEmail={() => setStep('email')}
          />
        )}
      </ScreenBody>
    </Screen>
  )
}
