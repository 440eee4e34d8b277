import path from 'node:path'
// @ts-expect-error The preset's declaration file is empty.
import nativewindPreset from 'nativewind/preset'
import type { Config } from 'tailwindcss'
import defaultTheme from 'tailwindcss/defaultTheme'
import { CARD_RADIUS_PX, COLORS_BY_SCHEME, FONT_FAMILIES } from './components/ui/tokens'

const GRID_UNIT_PX = 4
const REM_PX = 16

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
    fontSize: {
      xs: createFontSize(12, 16),
      sm: createFontSize(14, 20),
      base: createFontSize(16, 24),
      lg: createFontSize(17, 22),
      xl: createFontSize(22, 28),
      '2xl': createFontSize(28, 36),
      '3xl': createFontSize(34, 40),
    },
    borderRadius: {
      none: '0px',
      sm: '4px',
      md: '8px',
      lg: '12px',
      xl: `${CARD_RADIUS_PX}px`,
      '2xl': '24px',
      full: '9999px',
    },
    // On phones the preset extends `sans` and `mono`, which only a later extension overrides.
    extend: { colors, fontFamily: FONT_FAMILIES },
  },
} satisfies Config

function createFontSize(fontSizePx: number, lineHeightPx: number): [string, string] {
  return [createTextLength(fontSizePx), createTextLength(lineHeightPx)]
}

/** A browser has no `maxFontSizeMultiplier`, so `Text` passes it there as `--max-text-scale`. */
function createTextLength(lengthPx: number): string {
  const length = `${lengthPx / REM_PX}rem`
  if (process.env.NATIVEWIND_OS !== 'web') return length
  return `min(${length}, ${lengthPx}px * var(--max-text-scale, infinity))`
}
