import { FadeIn } from 'react-native-reanimated'
import { TRANSITION_DURATION_MS } from '@/lib/theme/tokens'

// Reanimated skips it when the system's reduced-motion setting is on.
export const FADE_IN = FadeIn.duration(TRANSITION_DURATION_MS)
