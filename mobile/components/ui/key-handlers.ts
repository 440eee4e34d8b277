import type { KeyboardEvent } from 'react'
import type { ViewProps } from 'react-native'
import type { StepDirection } from '@/lib/camera/control-limits'

/** React Native's default typings do not declare `onKeyDown`, so these props must be spread. */
export interface KeyHandlers {
  onKeyDown(event: KeyboardEvent): void
}

type StepHandlers = KeyHandlers & Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'>

export function getKeyHandlers(actionByKey: Partial<Record<string, () => void>>): KeyHandlers {
  return {
    onKeyDown(event) {
      const runAction = actionByKey[event.nativeEvent.key]
      if (!runAction) return
      event.preventDefault()
      runAction()
    },
  }
}

/** The screen-reader actions and arrow keys of a control whose role is `slider`. */
export function getStepHandlers(onStep: (direction: StepDirection) => void): StepHandlers {
  return {
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: (event) => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1),
    ...getKeyHandlers({
      ArrowUp: () => onStep(1),
      ArrowRight: () => onStep(1),
      ArrowDown: () => onStep(-1),
      ArrowLeft: () => onStep(-1),
    }),
  }
}

/** The keys of a control whose role is `radio`. `Pressable` itself handles only Enter. */
export function getRadioKeyHandlers(
  onSelect: () => void,
  onMove: (indexStep: StepDirection) => void
): KeyHandlers {
  return getKeyHandlers({
    ' ': onSelect,
    ArrowUp: () => onMove(-1),
    ArrowLeft: () => onMove(-1),
    ArrowDown: () => onMove(1),
    ArrowRight: () => onMove(1),
  })
}
