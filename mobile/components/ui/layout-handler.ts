import type { LayoutChangeEvent, LayoutRectangle } from 'react-native'

/** An `onLayout` handler that ignores the zero size of a screen hidden under another one. */
export function createLayoutHandler(
  onMeasure: (layout: LayoutRectangle) => void
): (event: LayoutChangeEvent) => void {
  return ({ nativeEvent: { layout } }) => {
    if (layout.width > 0 && layout.height > 0) onMeasure(layout)
  }
}
