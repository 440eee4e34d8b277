import type { PixelSize } from '@smidge/core/geometry/types'
import { useLayoutEffect, useState } from 'react'
import { Gesture, type PinchGesture, type TapGesture } from 'react-native-gesture-handler'
import { useSharedValue, withDecay, withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { getTouchCenter } from '@/components/gallery/photo-gestures'
import { TRANSITION_DURATION_MS } from '@/components/ui/tokens'
import type { Photo } from '@/lib/photos/photo'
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
  viewportSize: SharedValue<PixelSize>
  /** Needed only for a record that was rebuilt from its file, which has no size. */
  setDecodedSize(photoId: string, size: PixelSize): void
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

/** The zoom resets for each photo. Sizes are shared values, so that measuring renders nothing. */
export function usePhotoZoom({ id: photoId, width, height }: Photo): PhotoZoom {
  const viewportSize = useSharedValue({ width: 1, height: 1 })
  const decodedSizeById = useSharedValue<Partial<Record<string, PixelSize>>>({})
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
  const getLayout = (): ZoomLayout => {
    'worklet'
    const photoSize = width > 0 ? { width, height } : decodedSizeById.get()[photoId]
    return { viewportSize: viewportSize.get(), photoSize: photoSize ?? viewportSize.get() }
  }
  const getViewportCenter = (): ViewportPoint => {
    'worklet'
    return { x: viewportSize.get().width / 2, y: viewportSize.get().height / 2 }
  }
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
    const center = getViewportCenter()
    const point = { x: position.x - center.x, y: position.y - center.y }
    return zoomAboutPoint(getMovedTransform({ x: 0, y: 0 }), nextScale, point, getLayout())
  }
  const toggleZoomAt = (position: ViewportPoint): void => {
    'worklet'
    animateTransform(getZoomedTransform(scale.get() > 1 ? 1 : DETAIL_SCALE, position))
  }
  const dragPhoto = (change: ViewportPoint): void => {
    'worklet'
    setTransform(clampTransform(getMovedTransform(change), getLayout()))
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
    viewportSize,
    setDecodedSize: (id, size) => decodedSizeById.set({ ...decodedSizeById.get(), [id]: size }),
    pinch,
    doubleTap,
    toggleZoom: () => toggleZoomAt(getViewportCenter()),
    stepView(direction) {
      const offset = {
        x: -direction.x * viewportSize.get().width * PAN_STEP_VIEWPORTS,
        y: -direction.y * viewportSize.get().height * PAN_STEP_VIEWPORTS,
      }
      animateTransform(clampTransform(getMovedTransform(offset), getLayout()))
    },
    canDrag: (velocity) => {
      'worklet'
      const isAtEdge =
        x.get() * Math.sign(velocity.x) >= getMaxOffset(scale.get(), getLayout()).x - 1
      return scale.get() > 1 && !(isAtEdge && Math.abs(velocity.x) > Math.abs(velocity.y))
    },
    dragPhoto,
    flingPhoto: (velocity) => {
      'worklet'
      const maxOffset = getMaxOffset(scale.get(), getLayout())
      x.set(withDecay({ velocity: velocity.x, clamp: [-maxOffset.x, maxOffset.x] }))
      y.set(withDecay({ velocity: velocity.y, clamp: [-maxOffset.y, maxOffset.y] }))
    },
  }
}
