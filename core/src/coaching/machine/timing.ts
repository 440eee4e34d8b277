/** How long a condition holds before it is shown. */
export const CUE_HOLD_MS = 300
/** How long a cue stays clear before it is confirmed: two consecutive measurements. */
export const CLEAR_HOLD_MS = 100
/** Minimum time that a confirmation stays on screen. */
export const CONFIRMATION_DISPLAY_MS = 600
/** Time without a control change after which a gesture is over and the picture reflects it. */
export const ADJUSTMENT_SETTLE_MS = 200
/** Time without progress after which a movement of the phone or the subject is over. */
export const MOVEMENT_SETTLE_MS = 350
/** Time after a tap in which autofocus and metering still change the picture. */
export const TAP_SETTLE_MS = 400
/** Time after a tap at which a cue that is still raised shows that the tap had no effect. */
export const TAP_EFFECT_TIMEOUT_MS = 1_200
/** Time without progress after which a cue is reworded, and then dismissed. */
export const INACTIVITY_TIMEOUT_MS = 8_000
/** Time without input before a higher-priority cue may replace the active one. */
export const PREEMPTION_DELAY_MS = 600
/** How long the first tip waits for a reply, which names the subject, and for stable cues. */
export const FIRST_TIP_WAIT_MS = 700
/** Longest wait for a fresh reply or for stable measurements between two steps. */
export const STEP_TIMEOUT_MS = 2_500
/** A cue that starts within this time of the previous one's end continues that adjustment. */
export const FOLLOW_UP_WINDOW_MS = 3_000
/** Minimum time on screen of advice whose result the coach does not wait for. */
export const ADVICE_DISPLAY_MS = 3_000
/** How long a different verdict holds before it replaces the one on screen. */
export const VERDICT_CHANGE_HOLD_MS = 1_000
