import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AnimatedView } from '@/components/ui/animated-view'
import { FADE_IN } from '../transitions'

/** Fills the preview and fades its marker in. */
export function MarkerLayer({ children }: { children: ReactNode }): ReactNode {
  return (
    <AnimatedView entering={FADE_IN} style={StyleSheet.absoluteFill}>
      {children}
    </AnimatedView>
  )
}
