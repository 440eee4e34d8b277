import { COLORS_BY_SCHEME } from '@/lib/theme/tokens'

/** The same in both schemes. Only the sky, which is the card's background, follows the system. */
export const SCENE_COLORS = {
  amber: COLORS_BY_SCHEME.dark.primary,
  brown: COLORS_BY_SCHEME.light.primary,
  lightGreen: COLORS_BY_SCHEME.dark.success,
  darkGreen: COLORS_BY_SCHEME.light.success,
  white: COLORS_BY_SCHEME.light.card,
  beige: COLORS_BY_SCHEME.light.secondary,
  black: COLORS_BY_SCHEME.light.foreground,
}
