import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useState } from 'react'
import type { z } from 'zod'
import { getAccountErrorText } from '@/lib/account/account-texts'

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
  /** Returns the field's valid value, or shows its error and returns undefined. */
  validateField(): string | undefined
  submitField(): void
}

/** Validates one text field and sends its value. The field shows a validation or a request error. */
export function useFieldMutation(options: FieldMutationOptions): FieldMutation {
  const [inputText, setInputText] = useState(options.initialText ?? '')
  const [validationText, setValidationText] = useState<string>()
  const mutation = useMutation({ mutationFn: options.sendValue })

  function changeText(text: string): void {
    setInputText(text)
    setValidationText(undefined)
    if (mutation.isError) mutation.reset()
  }

  function validateField(): string | undefined {
    const { data: value, error } = options.schema.safeParse(inputText)
    setValidationText(error?.issues[0].message)
    return value
  }

  function submitField(): void {
    const value = validateField()
    if (value === undefined || mutation.isPending) return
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
    validateField,
    submitField,
  }
}
