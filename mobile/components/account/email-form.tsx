import { emailSchema } from '@smidge/core/api/sign-in'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { TextField } from '@/components/ui/text-field'
import { sendSignInCode } from '@/lib/account/send-sign-in-code'
import { useFieldMutation } from '@/lib/account/use-field-mutation'
import { hasErrorCode } from '@/lib/api/http-client'
import { useRuntime } from '@/lib/runtime/runtime-context'
import { FormIntro } from './form-intro'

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
