import { useMemo, type ReactNode } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { getKeyHandlers } from '@/components/ui/key-handlers'
import type { CameraController } from '@/lib/camera/camera-controller'
import { applyDrag, applyPinch, applyTap } from './gesture-commands'

/** A finger that moves further than this is dragging, not tapping. */
const TOUCH_SLOP_PX = 10

export function GestureSurface(): ReactNode {
  const { cameraController } = useRuntime()
  const isRunning = useCameraStore((state) => state.status === 'running')
  const gesture = useMemo(() => createCameraGesture(cameraController), [cameraController])
  const focusCenter = (): void => cameraController.focusAtPoint({ x: 0.5, y: 0.5 })
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Camera preview"
        aria-busy={!isRunning}
        accessibilityHint="Focuses on the middle of the picture"
        accessibilityActions={[{ name: 'activate' }]}
        tabIndex={0}
        className="absolute inset-0 rounded-xl"
        onAccessibilityAction={focusCenter}
        {...getKeyHandlers({ Enter: focusCenter, ' ': focusCenter })}
      />
    </GestureDetector>
  )
}

/** The handlers write to the controller's store, which reaches the device without a React render. */
function createCameraGesture(controller: CameraController): ComposedGesture {
  // The first finger of a pinch often starts a drag, so `hasPinchStarted` suppresses the drag.
  const touchState = { hasPinchStarted: false }
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => (touchState.hasPinchStarted = true))
    .onChange((event) => applyPinch(controller, event))
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(TOUCH_SLOP_PX)
    .onBegin(() => (touchState.hasPinchStarted = false))
    .onChange((event) => {
      if (!touchState.hasPinchStarted) applyDrag(controller, event)
    })
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP_PX)
    .onStart((event) => applyTap(controller, event))
  return Gesture.Race(Gesture.Simultaneous(pinch, drag), tap)
}
