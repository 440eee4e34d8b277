import type { ReactNode } from 'react'
import { addLockedCapture, launchOverLockScreen, requestCamera } from '../fakes/fake-lock-screen'
import { PanelSection } from './controls'

export function LockScreenSection(): ReactNode {
  return (
    <PanelSection title="Lock Screen">
      <div className="panel-row">
        <button onClick={requestCamera}>Press the camera shortcut</button>
        <button onClick={launchOverLockScreen}>Open while locked (Android)</button>
        <button onClick={addLockedCapture}>Take a locked photo (iOS)</button>
      </div>
    </PanelSection>
  )
}
