import type { KeyboardEvent } from 'react'
import type { PressableProps } from 'react-native'
import type { StepDirection } from '@/lib/camera/control-steps'

const DIRECTION_BY_KEY: Partial<Record<string, StepDirection>> = {
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
}

/** React Native's default typings do not declare `onKeyDown`. */
type StepHandlers = PressableProps & { onKeyDown(event: KeyboardEvent): void }

/** The screen-reader actions and arrow keys of a control whose role is `slider`. */
export function getStepHandlers(onStep: (direction: StepDirection) => void): StepHandlers {
  return {
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: (event) => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1),
    onKeyDown(event) {
      const direction = DIRECTION_BY_KEY[event.nativeEvent.key]
      if (!direction) return
      event.preventDefault()
      onStep(direction)
    },
  }
}
