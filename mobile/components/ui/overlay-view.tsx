import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

// CSS has no `box-none`; React Native Web emulates it only for a compiled style.
const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } })

/** Its children receive touches, and touches between them reach the view underneath. */
export function OverlayView({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.overlay, style]} {...viewProps} />
}
