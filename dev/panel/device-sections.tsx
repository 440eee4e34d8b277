import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { PERMISSION_NAMES } from '@/lib/services/device'
import {
  foregroundStore,
  networkStore,
  permissionPromptStore,
  permissionStore,
  runInBackground,
} from '../fakes/fake-device'
import { addLockedCapture, launchOverLockScreen, requestCamera } from '../fakes/fake-lock-screen'
import { reinstallApp } from '../installation'
import { PanelSection, SelectControl, ToggleControl } from './controls'

export function DeviceSection(): ReactNode {
  const permissions = useStore(permissionStore)
  return (
    <PanelSection title="Phone">
      <ToggleControl
        label="Network connected"
        value={useStore(networkStore).isOnline}
        onChange={(isOnline) => networkStore.setState({ isOnline })}
      />
      <ToggleControl
        label="App in foreground"
        value={useStore(foregroundStore).isForeground}
        onChange={(isForeground) => foregroundStore.setState({ isForeground })}
      />
      {PERMISSION_NAMES.map((name) => (
        <SelectControl
          key={name}
          label={`Permission: ${name}`}
          options={['granted', 'denied', 'undetermined']}
          value={permissions[name]}
          onChange={(status) => runInBackground(() => permissionStore.setState({ [name]: status }))}
        />
      ))}
      <SelectControl
        label="Answer to permission prompts"
        options={['granted', 'denied']}
        value={useStore(permissionPromptStore).answer}
        onChange={(answer) => permissionPromptStore.setState({ answer })}
      />
    </PanelSection>
  )
}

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

export function InstallationSection(): ReactNode {
  return (
    <PanelSection title="Installation">
      <p>
        Deletes the app’s photos, settings, account token and permissions, then shows onboarding.
      </p>
      <div className="panel-row">
        <button onClick={reinstallApp}>Reinstall app</button>
      </div>
    </PanelSection>
  )
}
