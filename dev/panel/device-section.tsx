import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { PERMISSION_NAMES } from '@/lib/services/device'
import { foregroundStore, networkStore, runInBackground } from '../fakes/fake-device'
import { permissionPromptStore, permissionStore } from '../fakes/fake-permission-service'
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
