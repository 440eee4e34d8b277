import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { IconButton } from './button'
import { Text } from './text'

interface StepperProps {
  /** The group's accessible name. */
  label: string
  decrementLabel: string
  incrementLabel: string
  value: number
  valueText: string
  min: number
  max: number
  step: number
  onChange(value: number): void
}

export function Stepper(props: StepperProps): ReactNode {
  const { label, decrementLabel, incrementLabel, value, valueText, min, max, step, onChange } =
    props

  function stepValue(direction: 1 | -1): void {
    // Repeated addition of a fractional step would accumulate rounding errors.
    onChange((Math.round(value / step) + direction) / (1 / step))
  }

  return (
    <View role="group" aria-label={label} className="flex-row items-center">
      <IconButton
        label={decrementLabel}
        icon={Minus}
        disabled={value <= min}
        onPress={() => stepValue(-1)}
      />
      <Text variant="caption" className="min-w-16 px-1 text-center">
        {valueText}
      </Text>
      <IconButton
        label={incrementLabel}
        icon={Plus}
        disabled={value >= max}
        onPress={() => stepValue(1)}
      />
    </View>
  )
}
