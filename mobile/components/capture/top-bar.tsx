import {
  ASPECT_RATIOS,
  captureModeSchema,
  TIMER_DURATIONS_SECONDS,
} from '@smidge/core/camera/camera-state'
import { router } from 'expo-router'
import Gem from 'lucide-react-native/icons/gem'
import Ratio from 'lucide-react-native/icons/ratio'
import Settings from 'lucide-react-native/icons/settings'
import Timer from 'lucide-react-native/icons/timer'
import Zap from 'lucide-react-native/icons/zap'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useCameraStore, useSetting } from '@/components/runtime/store-hooks'
import { IconButton } from '@/components/ui/button'
import { UprightView } from '@/components/ui/upright-view'
import { selectCaptureMode } from '@/lib/settings/settings'
import { LivePhotoButton } from './live-photo-button'
import { OptionButton } from './option-button'

const APPEARANCE_BY_CAPTURE_MODE = {
  quality: { text: 'Quality', icon: Gem },
  balanced: { text: 'Balanced', icon: Zap },
}

/** Each option shows its value, and a press selects the next. Large text takes a second row. */
export function TopBar(): ReactNode {
  const [timerSeconds, setTimerSeconds] = useSetting('timerSeconds')
  const [portraitAspect, setPortraitAspect] = useSetting('aspect')
  const aspect = useCameraStore((state) => state.aspect)
  const [, setCaptureMode] = useSetting('captureModeOverride')
  const captureMode = useStore(useRuntime().settingsStore, selectCaptureMode)
  const timerText = timerSeconds ? `${timerSeconds} s` : 'Off'
  const modeAppearance = APPEARANCE_BY_CAPTURE_MODE[captureMode]

  return (
    <View className="grow flex-row flex-wrap content-stretch px-1">
      <OptionButton
        label={`Timer, ${timerText.toLowerCase()}`}
        text={timerText}
        icon={Timer}
        status={timerSeconds ? 'on' : 'off'}
        onPress={() => setTimerSeconds(getNextOption(TIMER_DURATIONS_SECONDS, timerSeconds))}
      />
      <OptionButton
        label={`Aspect ratio, ${aspect}`}
        text={aspect}
        icon={Ratio}
        onPress={() => setPortraitAspect(getNextOption(ASPECT_RATIOS, portraitAspect))}
      />
      <LivePhotoButton />
      {/* These two wrap together, so that Settings never has a row to itself. */}
      <View className="grow flex-row">
        <OptionButton
          {...modeAppearance}
          label={`Capture mode, ${modeAppearance.text}`}
          onPress={() => setCaptureMode(getNextOption(captureModeSchema.options, captureMode))}
        />
        <View className="justify-center">
          <UprightView>
            <IconButton
              label="Settings"
              icon={Settings}
              variant="ghost"
              onPress={() => router.navigate('/settings')}
            />
          </UprightView>
        </View>
      </View>
    </View>
  )
}

function getNextOption<Option>(options: readonly Option[], currentOption: Option): Option {
  return options[(options.indexOf(currentOption) + 1) % options.length]
}
