import {
  getSupportBodyLength,
  MAX_SUPPORT_BODY_LENGTH,
  supportBodySchema,
} from '@smidge/core/api/support'
import type { ReactNode, Ref } from 'react'
import { View, type TextInput } from 'react-native'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'

interface BodyFieldProps {
  ref: Ref<TextInput>
  value: string
  errorText?: string
  onChangeText(text: string): void
}

/** Has no `maxLength`, which would silently truncate pasted text. */
export function BodyField({ errorText, ...inputProps }: BodyFieldProps): ReactNode {
  const length = getSupportBodyLength(inputProps.value)
  const isTooLong = length > MAX_SUPPORT_BODY_LENGTH
  const counter = (
    <View accessible role="img" aria-label={`${length} of ${MAX_SUPPORT_BODY_LENGTH} characters`}>
      <Text
        variant="readout"
        className={isTooLong ? 'text-xs text-destructive' : 'text-xs text-muted-foreground'}>
        {`${length} / ${MAX_SUPPORT_BODY_LENGTH}`}
      </Text>
    </View>
  )

  return (
    <TextField
      label="Message"
      labelAccessory={counter}
      placeholder="How can we help?"
      multiline
      // At a fixed height the input scrolls itself, which keeps the caret above the keyboard.
      className="h-44"
      errorText={
        isTooLong
          ? supportBodySchema.safeParse(inputProps.value).error?.issues[0].message
          : errorText
      }
      {...inputProps}
    />
  )
}
