import { CameraView } from 'expo-camera'
import { useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react'
import { findNodeHandle, PixelRatio, Platform, View, type ViewStyle } from 'react-native'
import type { Camera, CameraSessionViewProps } from '@/lib/services/camera'
import { cameraControls } from '@/modules/camera-controls'
import { livePhotoModule } from '@/modules/live-photo'
import { deviceMotionSensor } from '../device-motion-sensor'
import { openDeviceConnection, type DeviceConnection } from './device-connection'
import { openDeviceLiveRecorder } from './device-live-recorder'
import { captureDeviceStill } from './device-still'
import { PREVIEW_SIZE } from './preview-texture'

export const deviceCamera: Camera = { SessionView: DeviceSessionView }

/** One `CameraView` serves both lenses, because Android unbinds every camera when one unmounts. */
function DeviceSessionView({
  lens,
  isPreviewVisible,
  ...props
}: CameraSessionViewProps): ReactNode {
  const cameraViewRef = useRef<CameraView>(null)
  const connectionRef = useRef<DeviceConnection>(null)
  const onSessionChange = useEffectEvent(props.onSessionChange)
  const onShutterPress = useEffectEvent(props.onShutterPress)
  const onError = useEffectEvent(props.onError)

  // A layout effect runs before the view's first native event can be delivered.
  useLayoutEffect(() => {
    const cameraView = cameraViewRef.current!
    const viewTag = findNodeHandle(cameraView)!
    const stillSource = { cameraView, viewTag, nativeControls: cameraControls, livePhotoModule }
    const connection = openDeviceConnection({
      lens,
      viewTag,
      nativeControls: cameraControls,
      motionSensor: deviceMotionSensor,
      captureStill: (captureMode) => captureDeviceStill(stillSource, captureMode),
      openLiveRecorder: () => openDeviceLiveRecorder(livePhotoModule, viewTag),
      onSessionChange,
      onShutterPress,
      onError,
    })
    connectionRef.current = connection
    return connection.close
  }, [lens])

  // After a lens change Android sends onCameraReady, and iOS only onAvailableLensesChanged.
  const handleCameraBound = (): void => void connectionRef.current?.handleCameraBound()

  // `detachTextureOnUnmount` observes the parent, so that must remain a native view.
  return (
    <View
      collapsable={false}
      className="absolute inset-0 overflow-hidden"
      style={{ opacity: isPreviewVisible ? 1 : 0 }}
      pointerEvents="none">
      <CameraView
        ref={cameraViewRef}
        style={Platform.OS === 'android' && !isPreviewVisible ? getBufferStyle() : { flex: 1 }}
        facing={lens}
        ratio="4:3"
        animateShutter={false}
        onCameraReady={handleCameraBound}
        onAvailableLensesChanged={handleCameraBound}
        onMountError={({ message }) => props.onError(new Error(message))}
      />
    </View>
  )
}

/**
 * Android requests texture buffers of the view's size in pixels and substitutes the nearest size
 * that the sensor has, so only a standard landscape size keeps the 4:3 field of view.
 */
function getBufferStyle(): ViewStyle {
  return {
    width: PREVIEW_SIZE.height / PixelRatio.get(),
    height: PREVIEW_SIZE.width / PixelRatio.get(),
  }
}
