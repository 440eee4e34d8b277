import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular'
import { GeistMono_500Medium } from '@expo-google-fonts/geist-mono/500Medium'
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular'
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium'
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold'
import { loadAsync } from 'expo-font'
import { FONT_FAMILIES } from './tokens'

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.display]: Fraunces_400Regular,
    [FONT_FAMILIES.sans]: Geist_400Regular,
    [FONT_FAMILIES['sans-medium']]: Geist_500Medium,
    [FONT_FAMILIES['sans-semibold']]: Geist_600SemiBold,
    [FONT_FAMILIES.mono]: GeistMono_500Medium,
  })
}
