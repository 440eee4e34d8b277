import { clsx, type ClassValue } from 'clsx'
import { createContext } from 'react'
import { twMerge } from 'tailwind-merge'
import { createRequiredContext } from '@/components/runtime/runtime-context'
import { COLORS_BY_SCHEME, type ColorScheme, type ThemeColors } from './tokens'

export const [ColorSchemeContext, useThemeScheme] =
  createRequiredContext<ColorScheme>('ColorSchemeContext')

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
