import Gauge from 'lucide-react-native/icons/gauge'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactNode } from 'react'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useSetting } from '@/components/runtime/store-hooks'
import { ListRow, ListSection } from '@/components/ui/list'
import { Stepper } from '@/components/ui/stepper'
import { SwitchRow } from '@/components/ui/switch-row'
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@/lib/settings/settings'

const SPEECH_RATE_STEP = 0.1

export function VoiceSection(): ReactNode {
  const { speechOutput } = useRuntime()
  const [isVoiceEnabled, setVoiceEnabled] = useSetting('voiceEnabled')
  const [speechRate, setSpeechRate] = useSetting('speechRate')

  function changeSpeechRate(nextRate: number): void {
    setSpeechRate(nextRate)
    void speechOutput.speakText(`Speaking speed: ${formatRate(nextRate)}.`, { isUrgent: true })
  }

  return (
    <ListSection title="Voice">
      <SwitchRow
        icon={Volume2}
        title="Voice"
        description="Spoken tips and voice commands"
        isChecked={isVoiceEnabled}
        onChange={setVoiceEnabled}
      />
      <ListRow icon={Gauge} title="Speaking speed">
        <Stepper
          label="Speaking speed"
          decrementLabel="Speak slower"
          incrementLabel="Speak faster"
          value={speechRate}
          valueText={formatRate(speechRate)}
          min={MIN_SPEECH_RATE}
          max={MAX_SPEECH_RATE}
          step={SPEECH_RATE_STEP}
          onChange={changeSpeechRate}
        />
      </ListRow>
    </ListSection>
  )
}

function formatRate(speechRate: number): string {
  return speechRate === 1 ? 'Normal' : `${Math.round(speechRate * 100)}%`
}
