import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Icon } from './icon'
import { Text } from './text'
import { mergeClassNames } from './theme'
import { useRadioGroup } from './use-radio-group'

interface SegmentedControlProps<Value> {
  /** The group's accessible name. */
  label: string
  options: readonly { value: Value; text: string; accessibleName?: string }[]
  value: Value
  className?: string
  onChange(value: Value): void
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  className,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const values = options.map((option) => option.value)
  const getRadioProps = useRadioGroup(values, value, onChange)
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames('flex-row flex-wrap rounded-2xl bg-secondary p-0.5', className)}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            aria-label={option.accessibleName}
            className={mergeClassNames(
              'min-h-11 min-w-14 grow flex-row items-center justify-center gap-1.5 rounded-full border px-3 active:opacity-70',
              isSelected ? 'border-border bg-card' : 'border-secondary bg-secondary'
            )}
            {...getRadioProps(option.value)}>
            {isSelected && <Icon icon={Check} size={15} />}
            <Text
              variant="strong"
              className={mergeClassNames('text-sm', !isSelected && 'text-muted-foreground')}>
              {option.text}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
