import { useState, type ReactNode } from 'react'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Screen, ScreenBody } from '@/components/ui/screen'
import { ScreenHeader } from '@/components/ui/screen-header'
import { CodeForm } from './code-form'
import { EmailForm } from './email-form'

export function SignInScreen(): ReactNode {
  const { accountSession } = useRuntime()
  const [email, setEmail] = useState(accountSession.store.getState().expiredEmail ?? '')
  const [step, setStep] = useState<'email' | 'code'>('email')

  function showCodeForm(recipientEmail: string): void {
    setEmail(recipientEmail)
    setStep('code')
  }

  return (
    <Screen>
      <ScreenHeader title="Sign in" />
      <ScreenBody>
        {step === 'email' ? (
          <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
        ) : (
          <CodeForm email={email} onChangeEmail={() => setStep('email')} />
        )}
      </ScreenBody>
    </Screen>
  )
}
