import type { VoiceCommand } from '@smidge/core/voice/command-phrases'
import type { FatalEndReason } from '@/lib/services/voice'

/** `starting` covers every moment at which listening is requested but the microphone is closed. */
export type ListeningStatus = 'off' | 'starting' | 'listening'

export type Caption =
  { kind: 'transcript'; text: string } | { kind: 'command'; command: VoiceCommand }

export interface VoiceState {
  /** False while the voice setting is off, or microphone or speech permission is denied. */
  isEnabled: boolean
  status: ListeningStatus
  /** Why the last attempt to listen failed. */
  failureReason: FatalEndReason | null
  /** What was last heard. It expires. */
  caption: Caption | null
  dialog: 'commands' | 'failure' | null
}
