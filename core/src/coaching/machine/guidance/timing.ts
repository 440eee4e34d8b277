/** How long a cue stays raised before it is shown. */
export const CUE_DEBOUNCE_MS = 300
/** How long a cue stays clear before its stage ends: two consecutive measurements. */
export const CLEAR_DEBOUNCE_MS = 100
/** How long a different verdict is measured before it replaces one that is not `ready`. */
export const VERDICT_DEBOUNCE_MS = 1_000
/** Time without a control change after which a gesture is over and the picture reflects it. */
export const GESTURE_END_DELAY_MS = 200
/** Time after a tap in which autofocus and metering still change the picture. */
export const AUTOFOCUS_DURATION_MS = 400
/** Longest time that a camera takes to apply a large change of exposure bias. */
export const EXPOSURE_LAG_MS = 1_000
/** A cue that is still raised this long after a tap shows that the tap had no effect. */
export const TAP_EFFECT_TIMEOUT_MS = 1_200
/** Time without progress after which a cue is reworded, and then dismissed. */
export const INACTIVITY_TIMEOUT_MS = { fault: 7_000, suggestion: 5_000 }
/** Time without input before a higher-priority cue replaces the one on screen. */
export const PREEMPTION_DELAY_MS = 600
/** How long a cue that the device measures waits for a scene's first reply to name the subject. */
export const FIRST_REPLY_TIMEOUT_MS = 1_500
/** Longest wait for a fresh reply or for stable measurements between two stages. */
export const TRANSITION_TIMEOUT_MS = 2_500
/** A cue that starts within this time of the previous one's end continues that adjustment. */
export const FOLLOW_UP_WINDOW_MS = 3_000
/** How long the phone or the subject keeps moving after a cue that asked for a movement. */
export const SIDE_EFFECT_DURATION_MS = 1_000
/** How long a confirmation waits for its measurement, or for a correction to chain. */
export const CONFIRMATION_TIMEOUT_MS = 300
/** Minimum time on screen of a confirmation. */
export const CONFIRMATION_DISPLAY_MS = 600
/** Minimum time on screen of advice whose result the coach does not wait for. */
export const REMARK_DISPLAY_MS = 3_000
/** Time on screen of the note below a verdict. */
export const NOTE_DISPLAY_MS = 8_000
