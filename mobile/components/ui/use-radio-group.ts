import { useState } from 'react'
import type { PressableProps, View } from 'react-native'
import { getRadioKeyHandlers, type KeyHandlers } from './key-handlers'

export type RadioProps = KeyHandlers &
  Pick<PressableProps, 'role' | 'aria-checked' | 'onPress'> & { ref(view: View | null): void }

/** Returns a function that gives the `Pressable` props of the radio for one of `values`. */
export function useRadioGroup<Value>(
  values: readonly Value[],
  selectedValue: Value,
  onChange: (value: Value) => void
): (value: Value) => RadioProps {
  const [viewByValue] = useState(() => new Map<Value, View | null>())

  function selectNeighbor(value: Value, indexStep: number): void {
    const nextValue = values[(values.indexOf(value) + indexStep + values.length) % values.length]
    viewByValue.get(nextValue)?.focus()
    onChange(nextValue)
  }

  return (value) => ({
    ref: (view) => void viewByValue.set(value, view),
    role: 'radio',
    'aria-checked': value === selectedValue,
    onPress: () => onChange(value),
    ...getRadioKeyHandlers(
      () => onChange(value),
      (indexStep) => selectNeighbor(value, indexStep)
    ),
  })
}
