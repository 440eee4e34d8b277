import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
} from '@smidge/core/api/auth'
import MailCheck from 'lucide-react-native/icons/mail-check'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button } from '@/components/ui/button'
import { navigateBack } from '@/components/ui/navigation'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { FormIntro } from './form-intro'
import { ResendControl } from './resend-control'
import { useFieldMutation } from './use-field-mutation'

interface CodeFormProps {
  email: string
  /** False if the user already had a code. */
  hasSentCode: boolean
  onChangeEmail(): void
}

export function CodeForm({ email, hasSentCode, onChangeEmail }: CodeFormProps): ReactNode {
  const { accountSession, toastStore } = useRuntime()
  const { fieldProps, mutation, submitField } = useFieldMutation({
    schema: signInCodeSchema,
    sendValue: (code) => accountSession.signIn({ email, code }),
    onSuccess() {
      toastStore.showToast({ tone: 'success', text: 'You’re signed in.' })
      navigateBack()
    },
  })

  return (
    <>
      <FormIntro icon={MailCheck} title="Check your inbox">
        {hasSentCode ? 'We sent a code to' : 'Enter the code for'}{' '}
        <Text variant="strong">{email}</Text>. It works for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
      </FormIntro>
      <TextField
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        hintText="Not there? Look in your spam folder."
        className="font-mono text-xl tracking-widest"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        {...fieldProps}
      />
      <View className="gap-2">
        <Button label="Sign in" isBusy={mutation.isPending} onPress={submitField} />
        <ResendControl
          email={email}
          hasSentCode={hasSentCode}
          onCodeSent={() => fieldProps.onChangeText('')}
        />
        <Button
          label="Use a different address"
          variant="link"
          size="compact"
          onPress={onChangeEmail}
        />
      </View>
    </>
  )
}
