import type { ReactNode } from 'react'
import { Modal } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { ThemeScope, useThemeScheme } from './theme'

interface ModalLayerProps {
  /** The accessible name. */
  label: string
  children: ReactNode
  onClose(): void
}

/** Dims the screen and holds the focus while it is mounted. */
export function ModalLayer({ label, children, onClose }: ModalLayerProps): ReactNode {
  // A modal is a separate view hierarchy, so it inherits no color variables.
  const scheme = useThemeScheme()
  const isMotionReduced = useReducedMotion()
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <ThemeScope scheme={scheme} className="flex-1 bg-black/60" onAccessibilityEscape={onClose}>
        {children}
      </ThemeScope>
    </Modal>
  )
}
