import { useIsFocused } from 'expo-router'
import { useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react'
import { View } from 'react-native'

interface CollapseBoundaryProps {
  children: ReactNode
  /** Called just before the children unmount. */
  onCollapse(): void
}

/**
 * Unmounts its children while a covered screen is laid out at zero size. FlashList would measure
 * every tile as empty, mount them all and lose its scroll position.
 */
export function CollapseBoundary({ children, onCollapse }: CollapseBoundaryProps): ReactNode {
  const isFocused = useIsFocused()
  const viewRef = useRef<View>(null)
  const [isCollapsed, setIsCollapsed] = useState(false)
  const reportCollapse = useEffectEvent(onCollapse)

  // Not `onLayout`, which fires only after the list has handled its own.
  useLayoutEffect(() => {
    const hasNoHeight = !isFocused && viewRef.current?.getBoundingClientRect().height === 0
    if (hasNoHeight) reportCollapse()
    setIsCollapsed(hasNoHeight)
  }, [isFocused])

  return (
    <View ref={viewRef} className="flex-1">
      {!isCollapsed && children}
    </View>
  )
}
