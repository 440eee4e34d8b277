import { createRequiredContext } from '@/lib/create-required-context'
import { COLORS_BY_SCHEME, type ColorScheme, type ThemeColors } from './tokens'

export const [ColorSchemeContext, useThemeScheme] =
  createRequiredContext<ColorScheme>('ColorSchemeContext')

/** Color values of the nearest `ThemeScope`, for props that take no class name. */
export function useThemeColors(): ThemeColors {
  return COLORS_BY_SCHEME[useThemeScheme()]
}
