import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { mergeClassNames } from '@/lib/theme/merge-class-names'
import type { ColorScheme } from '@/lib/theme/tokens'
import { ThemeScope } from './theme-scope'

interface ScreenProps {
  /** Defaults to the system's scheme. */
  scheme?: ColorScheme
  children: ReactNode
}

/** The root of every route: theme, status bar and safe area. */
export function Screen({ scheme, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  return (
    <ThemeScope scheme={scheme} className="flex-1">
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'auto'} />}
      <View
        role="main"
        className="flex-1 bg-background"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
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
