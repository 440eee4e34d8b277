import { PRODUCT_IDS, type ProductId } from '@smidge/core/entitlement/products'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { billingStore, fakeBilling } from '../fakes/billing/fake-billing'
import { getActiveSubscription } from '../fakes/billing/store-account'
import { PanelSection, SelectControl, SliderControl, ToggleControl } from './controls'

const PLAN_OPTIONS = ['free', ...PRODUCT_IDS] as const

export function StoreSection(): ReactNode {
  const account = useStore(billingStore)
  const { pendingProductId, scheduledProductId, finishedTransactionId } = account
  const subscription = getActiveSubscription(account)

  return (
    <PanelSection title="Store">
      <SelectControl
        label="Tier"
        value={subscription?.productId ?? 'free'}
        options={PLAN_OPTIONS}
        onChange={switchPlan}
      />
      <ToggleControl
        label="Store reachable"
        value={account.isReachable}
        onChange={(isReachable) => billingStore.setState({ isReachable })}
      />
      <ToggleControl
        label="Eligible for the trial"
        value={account.isTrialEligible}
        onChange={(isTrialEligible) => billingStore.setState({ isTrialEligible })}
      />
      <SliderControl
        label="Price delay (s)"
        value={account.priceDelaySeconds}
        min={0}
        max={10}
        step={1}
        onChange={(priceDelaySeconds) => billingStore.setState({ priceDelaySeconds })}
      />
      {subscription && (
        <>
          <p>
            The transaction is{' '}
            {finishedTransactionId === subscription.transactionId ? 'finished' : 'unfinished'}.
            {scheduledProductId && ` It renews as ${scheduledProductId}.`}
          </p>
          <div className="panel-row">
            <button onClick={fakeBilling.renewSubscription}>Renew now</button>
            <button onClick={fakeBilling.expireSubscription}>Expire now</button>
          </div>
        </>
      )}
      {pendingProductId && (
        <button onClick={() => fakeBilling.activateProduct(pendingProductId)}>
          Approve {pendingProductId}
        </button>
      )}
    </PanelSection>
  )
}

function switchPlan(option: ProductId | 'free'): void {
  if (option === 'free') void fakeBilling.expireSubscription()
  else fakeBilling.activateProduct(option)
}
