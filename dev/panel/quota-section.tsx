import { entitlementSchema, type Entitlement } from '@smidge/core/entitlement/entitlement'
import { useState, type ReactNode } from 'react'
import { runInBackground, secretStore } from '../fakes/fake-device'
import { sendDevRequest } from '../send-dev-request'
import { launchOptions } from '../state/dev-store'
import { PanelSection } from './controls'

export function QuotaSection(): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string | null>(null)

  function applyChange(change: Promise<Entitlement>): void {
    change.then(
      // The app re-reads its entitlement when it returns to the foreground.
      () => runInBackground(() => setErrorMessage(null)),
      (error: Error) => setErrorMessage(error.message)
    )
  }

  return (
    <PanelSection title="Quota">
      <div className="panel-row">
        <button onClick={() => applyChange(setUsage(0))}>Reset quota</button>
        <button onClick={() => applyChange(exhaustQuota())}>Use all sessions</button>
      </div>
      {errorMessage && <p>{errorMessage}</p>}
    </PanelSection>
  )
}

async function exhaustQuota(): Promise<Entitlement> {
  const { monthlyQuota } = await setUsage(0)
  return setUsage(monthlyQuota)
}

async function setUsage(usedThisPeriod: number): Promise<Entitlement> {
  const response = await sendDevRequest(`${launchOptions.apiUrl}/dev/usage`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${secretStore.getState().token}` },
    body: JSON.stringify({ usedThisPeriod }),
  })
  return entitlementSchema.parse(await response.json())
}
