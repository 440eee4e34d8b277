import type { ReactNode } from 'react'
import { reinstallApp } from '../installation'
import { PanelSection } from './controls'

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
