const LIGHT_COLORS = {
  background: '#F4EEE3',
  card: '#FFFCF6',
  secondary: '#EAE1D1',
  border: '#D5C9B6',
  foreground: '#1B1712',
  'muted-foreground': '#625A50',
  primary: '#96470F',
  'primary-foreground': '#FFFCF6',
  success: '#3D6848',
  destructive: '#B3261E',
}

export type ColorToken = keyof typeof LIGHT_COLORS
export type ThemeColors = Record<ColorToken, string>
export type ColorScheme = 'light' | 'dark'

export const COLORS_BY_SCHEME: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: {
    background: '#14110E',
    card: '#221C17',
    secondary: '#2E2720',
    border: '#40372E',
    foreground: '#F6EDE0',
    'muted-foreground': '#B8AB9A',
    primary: '#F0A24A',
    'primary-foreground': '#14110E',
    success: '#9CC5A1',
    destructive: '#F28B82',
  },
}

/** One family per weight, because Android does not select weights within a runtime-loaded family. */
export const FONT_FAMILIES = {
  display: 'Fraunces_400Regular',
  sans: 'Geist_400Regular',
  'sans-medium': 'Geist_500Medium',
  'sans-semibold': 'Geist_600SemiBold',
  mono: 'GeistMono_500Medium',
} as const

export const CARD_RADIUS_PX = 18
export const TRANSITION_DURATION_MS = 200
