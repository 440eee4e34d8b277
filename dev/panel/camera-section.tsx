import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { cameraFaultStore, cameraSimulatorStore } from '../camera/camera-simulator-store'
import { NEUTRAL_ENVIRONMENT } from '../camera/optics/optics-state'
import { CameraSourcePicker } from './camera-source-picker'
import { PanelSection, SelectControl, SliderControl, ToggleControl } from './controls'

const CONDITION_SLIDERS = [
  { field: 'lightErrorEv', label: 'Light error (EV)', min: -5, max: 3, step: 0.1 },
  { field: 'lowLightEv', label: 'Low light (EV)', min: 0, max: 8, step: 0.5 },
  { field: 'backlightEv', label: 'Backlight (EV)', min: 0, max: 4, step: 0.1 },
  { field: 'defocusSigmaPx', label: 'Defocus (px)', min: 0, max: 6, step: 0.1 },
  { field: 'backFocusSigmaPx', label: 'Subject defocus (px)', min: 0, max: 6, step: 0.1 },
  { field: 'minFocusDistanceFactor', label: 'Nearest focus', min: 0.3, max: 2, step: 0.05 },
] as const

const POSE_SLIDERS = [
  { field: 'distanceFactor', label: 'Distance', min: 0.3, max: 3.5, step: 0.05 },
  { field: 'offsetRight', label: 'Move right', min: -0.4, max: 0.4, step: 0.01 },
  { field: 'offsetUp', label: 'Move up', min: -0.4, max: 0.4, step: 0.01 },
  { field: 'tiltDegrees', label: 'Tilt up (°)', min: -25, max: 25, step: 0.5 },
  { field: 'rollDegrees', label: 'Roll right (°)', min: -25, max: 25, step: 0.5 },
  { field: 'shakeRadPerS', label: 'Shake (rad/s)', min: 0, max: 1.5, step: 0.05 },
] as const

type SliderDefinition = (typeof CONDITION_SLIDERS | typeof POSE_SLIDERS)[number]

export function CameraSection(): ReactNode {
  const isWebcam = useStore(cameraSimulatorStore, (state) => state.source.kind === 'webcam')
  return (
    <>
      <PanelSection title="Scene">
        <CameraSourcePicker />
        {isWebcam && <p>A webcam has digital zoom, and no brightness or focus control.</p>}
      </PanelSection>
      {!isWebcam && <OpticsControls />}
      <PanelSection title="Camera faults">
        <ToggleControl
          label="GL texture works"
          value={useStore(cameraFaultStore, (state) => state.hasGlTexture)}
          onChange={(hasGlTexture) => cameraFaultStore.setState({ hasGlTexture })}
        />
        <ToggleControl
          label="Another app holds the camera"
          value={useStore(cameraFaultStore, (state) => state.isInterrupted)}
          onChange={(isInterrupted) => cameraFaultStore.setState({ isInterrupted })}
        />
      </PanelSection>
    </>
  )
}

function OpticsControls(): ReactNode {
  return (
    <>
      <PanelSection title="Light and lens">
        {CONDITION_SLIDERS.map((slider) => (
          <OpticsSlider key={slider.field} {...slider} />
        ))}
        <ToggleControl
          label="Lens covered"
          value={useStore(cameraSimulatorStore, (state) => state.isLensCovered)}
          onChange={(isLensCovered) => cameraSimulatorStore.setState({ isLensCovered })}
        />
        <button onClick={() => cameraSimulatorStore.setState(NEUTRAL_ENVIRONMENT)}>
          Reset light, lens and pose
        </button>
      </PanelSection>
      <PanelSection title="Phone pose">
        {POSE_SLIDERS.map((slider) => (
          <OpticsSlider key={slider.field} {...slider} />
        ))}
        <SelectControl
          label="Rotation from portrait (°)"
          options={[0, 90, 180, 270]}
          value={useStore(cameraSimulatorStore, (state) => state.rotationDegrees)}
          onChange={(rotationDegrees) => cameraSimulatorStore.setState({ rotationDegrees })}
        />
      </PanelSection>
    </>
  )
}

function OpticsSlider({ field, ...slider }: SliderDefinition): ReactNode {
  return (
    <SliderControl
      {...slider}
      value={useStore(cameraSimulatorStore, (state) => state[field])}
      onChange={(value) => cameraSimulatorStore.setState({ [field]: value })}
    />
  )
}
