import type { MotionSensor } from '@/lib/services/device'
import { cameraSimulatorStore, getScene } from './camera-simulator-store'
import { setFrameRotation } from './frame-rotation'
import { getMotionSample } from './optics/motion'
import { NEUTRAL_OPTICS_STATE, type OpticsState } from './optics/optics-state'

const SAMPLE_INTERVAL_MS = 33

/** Reports the simulated phone's pose. A webcam is reported as a steady, upright phone. */
export const simulatedMotionSensor: MotionSensor = {
  subscribe(listener) {
    let previous: { state: OpticsState; timeMs: number } | undefined
    const intervalId = setInterval(() => {
      const { source, ...simulatedState } = cameraSimulatorStore.getState()
      const state = source.kind === 'webcam' ? NEUTRAL_OPTICS_STATE : simulatedState
      const scene = source.kind === 'webcam' ? { elevationDegrees: 0 } : getScene(source, state)
      const timeMs = performance.now()
      setFrameRotation(state.rotationDegrees)
      listener(getMotionSample(scene, state, timeMs, previous))
      previous = { state, timeMs }
    }, SAMPLE_INTERVAL_MS)
    return () => {
      clearInterval(intervalId)
      // Only Camera follows the rotation, so the frame is upright for every other screen.
      setFrameRotation(0)
    }
  },
}
