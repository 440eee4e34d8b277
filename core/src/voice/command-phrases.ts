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

/** Forms of `stop` that name the coach or the timer, so they need no pause after them. */
export const EXPLICIT_STOP_PHRASES = [
  'stop the timer',
  'stop the countdown',
  'stop the count down',
  'stop the coach',
  'stop coaching',
  'stop the session',
]

/** Forms of `stop` that also begin ordinary sentences: "stop moving", "stop analyzing me". */
export const AMBIGUOUS_STOP_PHRASES = [COMMAND_PHRASES.stop, 'stop analyzing', 'stop counting']

/** Skipped before and after a phrase. Inside one they change its meaning: "take no photo". */
export const DISCOURSE_MARKERS = [
  ...['and', 'then', 'now', 'so', 'well', 'just', 'actually', 'again', 'wait', 'go ahead'],
  ...['yes', 'yeah', 'yep', 'no', 'nope', 'right', 'alright', 'all right'],
  ...['good', 'great', 'nice', 'perfect', 'cool', 'hey', 'smidge', 'sorry', 'thanks', 'thank you'],
]
