export const COMMAND_PHRASES = {
  start_session: 'start analyzing',
  request_tip: 'check my composition',
  lower_brightness: 'lower brightness',
  raise_brightness: 'raise brightness',
  next_filter: 'next filter',
  previous_filter: 'previous filter',
  capture_photo: 'take photo',
  stop: 'stop',
} as const

export type VoiceCommand = keyof typeof COMMAND_PHRASES

export const VOICE_COMMANDS = Object.keys(COMMAND_PHRASES) as readonly VoiceCommand[]
