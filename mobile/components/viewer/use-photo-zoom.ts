import { useLayoutEffect, useState } from 'react'
import { Gesture, type PinchGesture, type TapGesture } from 'react-native-gesture-handler'
import { useSharedValue, withDecay, withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { getTouchCenter } from '@/components/gallery/photo-gestures'
import { TRANSITION_DURATION_MS } from '@/components/ui/tokens'
import {
  clampTransform,
  DETAIL_SCALE,
  getMaxOffset,
  zoomAboutPoint,
  type ViewportPoint,
  type ZoomLayout,
  type ZoomTransform,
} from './photo-zoom'

const ZOOM_TIMING = { duration: TRANSITION_DURATION_MS }
/** A pinch that ends below this scale returns to the whole photo. */
const MIN_ZOOMED_SCALE = 1.1
const PAN_STEP_VIEWPORTS = 0.4

export interface PhotoZoom {
  isZoomed: boolean
  sharedValues: Record<keyof ZoomTransform, SharedValue<number>> & {
    transformedId: SharedValue<string>
  }
  pinch: PinchGesture
  doubleTap: TapGesture
  toggleZoom(): void
  /** Shows the part of the photo that lies in `direction`, whose components are -1, 0 or 1. */
  stepView(direction: ViewportPoint): void
  /** A worklet. False if the photo is not zoomed, or is already at the edge for a sideways drag. */
  canDrag(velocity: ViewportPoint): boolean
  /** A worklet. */
  dragPhoto(change: ViewportPoint): void
  /** A worklet. */
  flingPhoto(velocity: ViewportPoint): void
}

/** The zoom resets when `photoId` changes. */
export function usePhotoZoom(photoId: string, layout: ZoomLayout): PhotoZoom {
  const { width, height } = layout.viewportSize
  const [zoomedId, setZoomedId] = useState<string | null>(null)
  const scale = useSharedValue(1)
  const x = useSharedValue(0)
  const y = useSharedValue(0)
  const touchCenter = useSharedValue({ x: 0, y: 0 })
  const transformedId = useSharedValue(photoId)

  if (zoomedId !== null && zoomedId !== photoId) setZoomedId(null)
  useLayoutEffect(() => {
    scale.set(1)
    x.set(0)
    y.set(0)
    transformedId.set(photoId)
  }, [photoId, transformedId, scale, x, y])

  // A worklet captures the functions that it calls when it is defined, so each precedes its callers.
  const getMovedTransform = (offset: ViewportPoint): ZoomTransform => {
    'worklet'
    return { scale: scale.get(), x: x.get() + offset.x, y: y.get() + offset.y }
  }
  const setTransform = (transform: ZoomTransform): void => {
    'worklet'
    scale.set(transform.scale)
    x.set(transform.x)
    y.set(transform.y)
  }
  const animateTransform = (transform: ZoomTransform): void => {
    'worklet'
    scale.set(withTiming(transform.scale, ZOOM_TIMING))
    x.set(withTiming(transform.x, ZOOM_TIMING))
    y.set(withTiming(transform.y, ZOOM_TIMING))
    scheduleOnRN(setZoomedId, transform.scale > 1 ? photoId : null)
  }
  /** `position` is measured from the viewport's top left corner. */
  const getZoomedTransform = (nextScale: number, position: ViewportPoint): ZoomTransform => {
    'worklet'
    const point = { x: position.x - width / 2, y: position.y - height / 2 }
    return zoomAboutPoint(getMovedTransform({ x: 0, y: 0 }), nextScale, point, layout)
  }
  const toggleZoomAt = (position: ViewportPoint): void => {
    'worklet'
    animateTransform(getZoomedTransform(scale.get() > 1 ? 1 : DETAIL_SCALE, position))
  }
  const dragPhoto = (change: ViewportPoint): void => {
    'worklet'
    setTransform(clampTransform(getMovedTransform(change), layout))
  }

  const pinch = Gesture.Pinch()
    .onTouchesDown((event) => touchCenter.set(getTouchCenter(event)))
    .onTouchesMove((event) => {
      if (event.allTouches.length < 2) return
      const center = getTouchCenter(event)
      dragPhoto({ x: center.x - touchCenter.get().x, y: center.y - touchCenter.get().y })
      touchCenter.set(center)
    })
    .onChange(({ scaleChange }) =>
      setTransform(getZoomedTransform(scale.get() * scaleChange, touchCenter.get()))
    )
    .onEnd(() => {
      if (scale.get() < MIN_ZOOMED_SCALE) animateTransform({ scale: 1, x: 0, y: 0 })
      else scheduleOnRN(setZoomedId, photoId)
    })
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(32)
    .onStart((event) => toggleZoomAt(event))

  return {
    isZoomed: zoomedId === photoId,
    sharedValues: { transformedId, scale, x, y },
    pinch,
    doubleTap,
    toggleZoom: () => toggleZoomAt({ x: width / 2, y: height / 2 }),
    stepView(direction) {
      const offset = {
        x: -direction.x * width * PAN_STEP_VIEWPORTS,
        y: -direction.y * height * PAN_STEP_VIEWPORTS,
      }
      animateTransform(clampTransform(getMovedTransform(offset), layout))
    },
    canDrag: (velocity) => {
      'worklet'
      const isAtEdge = x.get() * Math.sign(velocity.x) >= getMaxOffset(scale.get(), layout).x - 1
      return scale.get() > 1 && !(isAtEdge && Math.abs(velocity.x) > Math.abs(velocity.y))
    },
    dragPhoto,
    flingPhoto: (velocity) => {
      'worklet'
      const maxOffset = getMaxOffset(scale.get(), layout)
      x.set(withDecay({ velocity: velocity.x, clamp: [-maxOffset.x, maxOffset.x] }))
      y.set(withDecay({ velocity: velocity.y, clamp: [-maxOffset.y, maxOffset.y] }))
    },
  }
}
