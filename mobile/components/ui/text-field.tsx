import { useId, useState, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { ErrorText } from './notice'
import { Text } from './text'
import { mergeClassNames, useThemeColors } from './theme'

interface TextFieldProps extends TextInputProps {
  label: string
  /** Shown at the end of the label's row, where the keyboard does not cover it. */
  labelAccessory?: ReactNode
  /** Shown under the field while it has no error. */
  hintText?: string
  errorText?: string | null
  ref?: Ref<TextInput>
}

/** A labeled input with its error beneath it. `className` styles the input. */
export function TextField({
  label,
  labelAccessory,
  hintText,
  errorText,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useThemeColors()
  const descriptionId = useId()
  const [isFocused, setIsFocused] = useState(false)
  const description = errorText || hintText

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="strong" className="max-w-full text-sm">
          {label}
        </Text>
        {labelAccessory}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(errorText)}
        aria-describedby={description ? descriptionId : undefined}
        accessibilityHint={description}
        placeholderTextColor={colors['muted-foreground']}
        cursorColor={colors.primary}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={mergeClassNames(
          'min-h-[52px] rounded-lg border border-muted-foreground bg-card px-4 py-3 font-sans text-base text-foreground outline-none',
          // The padding shrinks as the border grows, so that the text does not move.
          isFocused && 'border-2 border-primary px-[15px] py-[11px]',
          errorText && 'border-destructive',
          className
        )}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        {...inputProps}
      />
      {errorText ? (
        <ErrorText id={descriptionId} text={errorText} />
      ) : (
        Boolean(hintText) && (
          <Text id={descriptionId} variant="caption">
            {hintText}
          </Text>
        )
      )}
    </View>
  )
}
