import { emailSchema } from '@smidge/core/api/auth'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button } from '@/components/ui/button'
import { TextField } from '@/components/ui/text-field'
import { FormIntro } from './form-intro'
import { useFieldMutation } from './use-field-mutation'

interface EmailFormProps {
  initialEmail: string
  onContinue(email: string, hasSentCode: boolean): void
}

export function EmailForm({ initialEmail, onContinue }: EmailFormProps): ReactNode {
  const { accountSession } = useRuntime()
  const { fieldProps, mutation, validateField, submitField } = useFieldMutation({
    schema: emailSchema,
    initialText: initialEmail,
    sendValue: accountSession.sendSignInCode,
    onSuccess: (email) => onContinue(email, true),
  })

  function continueWithoutSending(): void {
    const email = validateField()
    if (email) onContinue(email, mutation.isPending)
  }

  return (
    <>
      <FormIntro icon={Smartphone} title="Your plan, on any phone">
        We’ll e-mail you a code, so there’s no password to remember.
      </FormIntro>
      <TextField
        label="E-mail address"
        placeholder="name@example.com"
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        {...fieldProps}
      />
      <View className="gap-2">
        <Button label="Send code" isBusy={mutation.isPending} onPress={submitField} />
        <Button
          label="I already have a code"
          variant="link"
          size="compact"
          onPress={continueWithoutSending}
        />
      </View>
    </>
  )
}
