import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useRef, type ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { mergeClassNames, ThemeScope, useThemeScheme } from './theme'
import type { ColorScheme } from './tokens'

interface ScreenProps {
  /** Defaults to the system's scheme. */
  scheme?: ColorScheme
  children: ReactNode
}

/** The root of every route: theme, status bar, safe area and keyboard focus. */
export function Screen({ scheme, children }: ScreenProps): ReactNode {
  const systemScheme = useThemeScheme()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const rootRef = useRef<View>(null)
  const lastFocusedRef = useRef<View>(null)

  // The focus enters a new screen at its top, and returns to the control that left it.
  useEffect(() => {
    if (!isFocused) return
    const focusTarget = lastFocusedRef.current?.isConnected ? lastFocusedRef : rootRef
    focusTarget.current?.focus()
  }, [isFocused])

  return (
    <ThemeScope scheme={scheme ?? systemScheme} className="flex-1">
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'auto'} />}
      <View
        ref={rootRef}
        role="main"
        tabIndex={-1}
        className="flex-1 bg-background"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        onFocus={({ target }) => (lastFocusedRef.current = target as View)}>
        {children}
      </View>
    </ThemeScope>
  )
}

interface ScreenBodyProps {
  className?: string
  children: ReactNode
}

/** Padded content that scrolls and stays clear of the keyboard. */
export function ScreenBody({ className, children }: ScreenBodyProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={mergeClassNames('grow gap-5 p-4 pt-1', className)}>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  )
}
