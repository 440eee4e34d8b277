import type { MotionSensor, Unsubscribe } from '@/lib/services/device'

/** About 10°, or a fifth of the frame's width at 1× zoom. */
const MIN_PAN_RAD = 0.17
const MAX_STATIONARY_SPEED_RAD_PER_S = 0.1

/** Calls `listener` each time the phone stops in a new direction. Hand tremor cancels out. */
export function watchReframing(motionSensor: MotionSensor, listener: () => void): Unsubscribe {
  let panRad = { x: 0, y: 0 }
  let previousTimeMs = performance.now()

  return motionSensor.subscribe(({ rotationRateRadPerS: { x, y } }) => {
    const timeMs = performance.now()
    const elapsedSeconds = (timeMs - previousTimeMs) / 1000
    previousTimeMs = timeMs
    panRad = { x: panRad.x + x * elapsedSeconds, y: panRad.y + y * elapsedSeconds }

    const isStationary = Math.hypot(x, y) <= MAX_STATIONARY_SPEED_RAD_PER_S
    if (!isStationary || Math.hypot(panRad.x, panRad.y) < MIN_PAN_RAD) return
    panRad = { x: 0, y: 0 }
    listener()
  })
}
