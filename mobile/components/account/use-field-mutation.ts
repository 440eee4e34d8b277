import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useState } from 'react'
import type { z } from 'zod'
import { getAccountErrorText } from '@/lib/account/sign-in-code'

interface FieldMutationOptions {
  schema: z.ZodType<string>
  initialText?: string
  sendValue(value: string): Promise<void>
  /** Not called after the form has unmounted. */
  onSuccess(value: string): void
}

interface FieldMutation {
  fieldProps: {
    value: string
    errorText: string | null
    onChangeText(text: string): void
    onSubmitEditing(): void
  }
  mutation: UseMutationResult<void, Error, string>
  submitField(): void
}

/** Validates one text field and sends its value. The field shows either step's error. */
export function useFieldMutation(options: FieldMutationOptions): FieldMutation {
  const [inputText, setInputText] = useState(options.initialText ?? '')
  const [validationText, setValidationText] = useState<string>()
  const mutation = useMutation({ mutationFn: options.sendValue })

  function changeText(text: string): void {
    setInputText(text)
    setValidationText(undefined)
    if (mutation.isError) mutation.reset()
  }

  function submitField(): void {
    const { data: value, error } = options.schema.safeParse(inputText)
    setValidationText(error?.issues[0].message)
    if (error || mutation.isPending) return
    mutation.mutate(value, { onSuccess: () => options.onSuccess(value) })
  }

  return {
    fieldProps: {
      value: inputText,
      errorText: validationText ?? (mutation.error && getAccountErrorText(mutation.error)),
      onChangeText: changeText,
      onSubmitEditing: submitField,
    },
    mutation,
    submitField,
  }
}
