import type { Readout } from '@/lib/camera/readouts'
import type { ListeningFailureReason } from './recognition-loop'

/** Spoken, because a user who controls the camera by voice may be too far away to read it. */
export const OUTCOME_TEXTS = {
  countdown_canceled: 'Timer cancelled.',
  session_ended: 'Coaching ended.',
  session_already_active: 'The coach is already on.',
  coaching_unavailable: 'Coaching isn’t available right now.',
  max_brightness: 'That’s as bright as it goes.',
  min_brightness: 'That’s as dark as it goes.',
  microphone_busy: 'The microphone is busy, so voice commands are off.',
  listening_failed: 'Voice commands are off.',
} as const

/**
 * Spells the sign out, because a speech engine may skip the readout's "−". Omits "brightness", which
 * would form a command after a tip that ends in "lower".
 */
export function formatBrightnessOutcome(
  previousReadout: Readout,
  { value }: Readout,
  direction: 1 | -1
): string {
  if (value === previousReadout.value) {
    return direction > 0 ? OUTCOME_TEXTS.max_brightness : OUTCOME_TEXTS.min_brightness
  }
  if (value === 0) return 'Back to zero'
  return `${value > 0 ? 'Plus' : 'Minus'} ${Math.abs(value)}`
}

export function formatListeningFailure(reason: ListeningFailureReason): string {
  return OUTCOME_TEXTS[reason === 'microphone_busy' ? reason : 'listening_failed']
}
