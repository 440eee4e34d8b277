import type { CaptureMode } from '@smidge/core/camera/camera-state'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useSetting } from '@/components/runtime/store-hooks'
import { ListSection } from '@/components/ui/list'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'

const CAPTURE_MODE_OPTIONS = [
  { value: 'quality', text: 'Quality' },
  { value: 'balanced', text: 'Balanced' },
] as const

const DESCRIPTION_BY_CAPTURE_MODE: Record<CaptureMode, string> = {
  quality: 'The camera starts in Quality, for the most detail.',
  balanced: 'The camera starts in Balanced, for faster shots.',
}

export function CameraSection(): ReactNode {
  const { settingsStore } = useRuntime()
  const [captureMode] = useSetting('captureMode')
  return (
    <ListSection title="Camera">
      <View className="gap-2.5 py-3.5">
        <SegmentedControl
          label="Capture mode"
          options={CAPTURE_MODE_OPTIONS}
          value={captureMode}
          onChange={(mode) =>
            settingsStore.setState({ captureMode: mode, captureModeOverride: null })
          }
        />
        <Text variant="caption">{DESCRIPTION_BY_CAPTURE_MODE[captureMode]}</Text>
      </View>
    </ListSection>
  )
}
