import Send from 'lucide-react-native/icons/send'
import { useRef, useState, type ReactNode } from 'react'
import type { TextInput } from 'react-native'
import { useStore } from 'zustand'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useAccountEmail } from '@/components/runtime/store-hooks'
import { Button } from '@/components/ui/button'
import { ErrorText } from '@/components/ui/notice'
import { TextField } from '@/components/ui/text-field'
import type { SubmitErrors } from '@/lib/support/support-controller'
import { AttachmentField } from './attachment-field'
import { BodyField } from './body-field'
import { FormNotice } from './form-notice'

export function SupportForm({ onSubmitted }: { onSubmitted(messageId: string): void }): ReactNode {
  const { store, updateDraft, submitDraft } = useRuntime().supportController
  const draft = useStore(store, (state) => state.draft)
  const accountEmail = useAccountEmail()
  const [errors, setErrors] = useState<SubmitErrors>({})
  const bodyRef = useRef<TextInput>(null)
  const emailRef = useRef<TextInput>(null)

  function changeField(name: 'body' | 'email', text: string): void {
    updateDraft({ [name]: text })
    setErrors({ ...errors, [name]: undefined, form: undefined })
  }

  function submitForm(): void {
    const result = submitDraft()
    if ('messageId' in result) return onSubmitted(result.messageId)
    setErrors(result.errors)
    if (result.errors.body) bodyRef.current?.focus()
    else if (result.errors.email) emailRef.current?.focus()
  }

  return (
    <>
      <FormNotice rejectionReason={draft.rejectionReason} />
      <BodyField
        ref={bodyRef}
        value={draft.body}
        errorText={errors.body}
        onChangeText={(text) => changeField('body', text)}
      />
      {!accountEmail && (
        <TextField
          ref={emailRef}
          label="E-mail address for our reply"
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          value={draft.email}
          errorText={errors.email}
          onChangeText={(text) => changeField('email', text)}
        />
      )}
      <AttachmentField attachmentId={draft.attachmentId} />
      {errors.form && <ErrorText text={errors.form} />}
      <Button label="Send" icon={Send} onPress={submitForm} />
    </>
  )
}
