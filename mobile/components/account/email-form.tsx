import { emailSchema } from '@smidge/core/api/auth'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button } from '@/components/ui/button'
import { TextField } from '@/components/ui/text-field'
import { sendSignInCode } from '@/lib/account/sign-in-code'
import { hasErrorCode } from '@/lib/api/http-client'
import { FormIntro } from './form-intro'
import { useFieldMutation } from './use-field-mutation'

interface EmailFormProps {
  initialEmail: string
  onCodeSent(email: string): void
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactNode {
  const { httpClient } = useRuntime()
  const { fieldProps, mutation, submitField } = useFieldMutation({
    schema: emailSchema,
    initialText: initialEmail,
    sendValue: (email) => sendSignInCode(httpClient, email),
    onSuccess: onCodeSent,
  })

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
        {mutation.isError && hasErrorCode(mutation.error, 'rate_limited') && (
          <Button
            label="I already have a code"
            variant="link"
            size="compact"
            onPress={() => onCodeSent(mutation.variables)}
          />
        )}
      </View>
    </>
  )
}
