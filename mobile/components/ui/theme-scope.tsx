import { vars } from 'nativewind'
import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { ColorSchemeContext } from './theme'
import { COLORS_BY_SCHEME, type ColorScheme } from './tokens'

const VARIABLES_BY_SCHEME = { light: createVariables('light'), dark: createVariables('dark') }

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
