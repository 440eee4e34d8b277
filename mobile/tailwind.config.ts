import path from 'node:path'
// @ts-expect-error The preset's declaration file is empty.
import nativewindPreset from 'nativewind/preset'
import type { Config } from 'tailwindcss'
import defaultTheme from 'tailwindcss/defaultTheme'
import { CARD_RADIUS, COLORS_BY_SCHEME, FONT_FAMILIES } from './lib/theme/tokens'

const GRID_UNIT_PX = 4

// Spacing is in px and only type is in rem, so larger text scales the text alone, as on a phone.
const spacing = Object.fromEntries(
  Object.keys(defaultTheme.spacing).map((step) => [
    step,
    step === 'px' ? '1px' : `${Number(step) * GRID_UNIT_PX}px`,
  ])
)

const colors = Object.fromEntries(
  Object.keys(COLORS_BY_SCHEME.light).map((token) => [token, `var(--color-${token})`])
)

export default {
  darkMode: 'class',
  // Absolute, because the dev project loads this file from another directory.
  content: ['app', 'components'].map((name) => path.join(__dirname, name, '**/*.{ts,tsx}')),
  presets: [nativewindPreset],
  theme: {
    spacing,
    fontFamily: FONT_FAMILIES,
    fontSize: {
      xs: ['0.75rem', '1rem'],
      sm: ['0.875rem', '1.25rem'],
      base: ['1rem', '1.5rem'],
      lg: ['1.0625rem', '1.375rem'],
      xl: ['1.375rem', '1.75rem'],
      '2xl': ['1.75rem', '2.25rem'],
      '3xl': ['2.125rem', '2.5rem'],
      '9xl': ['8rem', '9rem'],
    },
    borderRadius: {
      none: '0px',
      sm: '4px',
      md: '8px',
      lg: '12px',
      xl: `${CARD_RADIUS}px`,
      '2xl': '24px',
      full: '9999px',
    },
    extend: { colors },
  },
} satisfies Config
