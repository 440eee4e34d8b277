import { clsx, type ClassValue } from 'clsx'
import { vars } from 'nativewind'
import { createContext, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { createRequiredContext } from '@/components/runtime/runtime-context'
import { COLORS_BY_SCHEME, type ColorScheme, type ThemeColors } from './tokens'

const VARIABLES_BY_SCHEME = { light: createVariables('light'), dark: createVariables('dark') }

const [ColorSchemeContext, useThemeScheme] =
  createRequiredContext<ColorScheme>('ColorSchemeContext')
export { useThemeScheme }

/** Color values of the nearest `ThemeScope`, for props that take no class name. */
export function useThemeColors(): ThemeColors {
  return COLORS_BY_SCHEME[useThemeScheme()]
}

export function mergeClassNames(...classValues: ClassValue[]): string {
  return twMerge(clsx(classValues))
}

/** A multiple of the default text size. */
type MaxTextScale = 1.25 | 1.5 | 2

/** Limits the user's text size in a subtree that cannot scroll, such as a toolbar. */
export const MaxTextScaleContext = createContext<MaxTextScale | undefined>(undefined)

interface ThemeScopeProps extends Omit<ViewProps, 'style'> {
  scheme: ColorScheme
}

/** Sets the values of the color tokens for its subtree. */
export function ThemeScope({ scheme, ...viewProps }: ThemeScopeProps): ReactNode {
  return (
    <ColorSchemeContext value={scheme}>
      <View style={VARIABLES_BY_SCHEME[scheme]} {...viewProps} />
    </ColorSchemeContext>
  )
}

function createVariables(scheme: ColorScheme): ReturnType<typeof vars> {
  const colorEntries = Object.entries(COLORS_BY_SCHEME[scheme])
  return vars(Object.fromEntries(colorEntries.map(([token, hex]) => [`--color-${token}`, hex])))
}
