import { COMMAND_PHRASES, type VoiceCommand } from '@smidge/core/voice/command-phrases'
import type { LucideIcon } from 'lucide-react-native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Camera from 'lucide-react-native/icons/camera'
import Scan from 'lucide-react-native/icons/scan'
import Square from 'lucide-react-native/icons/square'
import Sun from 'lucide-react-native/icons/sun'
import SunDim from 'lucide-react-native/icons/sun-dim'

export const COMMAND_APPEARANCES: Record<VoiceCommand, { icon: LucideIcon; hint?: string }> = {
  start_session: { icon: AudioLines, hint: 'Begins a coaching session' },
  request_tip: { icon: Scan, hint: 'Asks the coach for a tip now' },
  lower_brightness: { icon: SunDim },
  raise_brightness: { icon: Sun },
  next_filter: { icon: ArrowRight },
  previous_filter: { icon: ArrowLeft },
  capture_photo: { icon: Camera, hint: 'Uses the timer if it’s on' },
  stop: { icon: Square, hint: 'Ends the countdown or coaching' },
}

export function formatCommand(command: VoiceCommand): string {
  const phrase = COMMAND_PHRASES[command]
  return phrase[0].toUpperCase() + phrase.slice(1)
}
