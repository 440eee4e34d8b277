import { billingPeriodSchema, type BillingPeriod } from '@smidge/core/entitlement/entitlement'
import {
  getProductId,
  PLAN_BY_PRODUCT_ID,
  TRIAL_PRODUCT_ID,
  type PaidTier,
} from '@smidge/core/entitlement/products'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useEntitlement, usePlan } from '@/components/runtime/store-hooks'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { useRadioGroup } from '@/components/ui/use-radio-group'
import { PERIOD_NAMES } from '@/lib/billing/plan-texts'
import { PlansHeadline } from './plans-headline'
import { PlansLayout } from './plans-layout'
import { PurchaseFooter } from './purchase-footer'
import { TierCard } from './tier-card'
import { usePlanActions } from './use-plan-actions'
import { useStoreProducts } from './use-store-products'

const PAID_TIERS: PaidTier[] = ['premium', 'elite']
const PERIOD_OPTIONS = billingPeriodSchema.options.map((value) => ({
  value,
  text: PERIOD_NAMES[value],
}))

export function PlansScreen(): ReactNode {
  const { productId: currentProductId } = usePlan()
  const scheduledPlan = useEntitlement()?.scheduledPlan
  const scheduledProductId = scheduledPlan && getProductId(scheduledPlan)
  const products = useStoreProducts()
  const actions = usePlanActions()
  const [initialProductId] = useState(currentProductId)
  // A plan that was just restored is selected, so that the confirmation is not followed by Buy.
  const isRestored = currentProductId !== null && currentProductId !== initialProductId
  const defaultTier = isRestored ? PLAN_BY_PRODUCT_ID[currentProductId].tier : 'elite'
  const [selectedTier = defaultTier, setSelectedTier] = useState<PaidTier>()
  const [selectedPeriod, setSelectedPeriod] = useState<BillingPeriod>()
  const period = selectedPeriod ?? PLAN_BY_PRODUCT_ID[currentProductId ?? TRIAL_PRODUCT_ID].period
  const selectedProductId = getProductId({ tier: selectedTier, period })
  const getRadioProps = useRadioGroup(PAID_TIERS, selectedTier, selectTier)

  function selectTier(tier: PaidTier): void {
    actions.clearResult()
    setSelectedTier(tier)
  }

  function selectPeriod(nextPeriod: BillingPeriod): void {
    actions.clearResult()
    setSelectedPeriod(nextPeriod)
  }

  return (
    <PlansLayout
      shouldRevealFooter={actions.hasResult}
      footer={
        <PurchaseFooter
          productId={selectedProductId}
          isScheduled={selectedProductId === scheduledProductId}
          products={products}
          actions={actions}
        />
      }>
      <PlansHeadline />
      <SegmentedControl<BillingPeriod>
        label="Billing period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={selectPeriod}
      />
      <View role="radiogroup" aria-label="Plans" className="gap-3">
        {PAID_TIERS.map((tier) => {
          const productId = getProductId({ tier, period })
          return (
            <TierCard
              key={tier}
              plan={{ tier, period }}
              product={products.findProduct(productId)}
              isLoading={products.status === 'loading'}
              isCurrent={productId === currentProductId}
              isScheduled={productId === scheduledProductId}
              radioProps={getRadioProps(tier)}
            />
          )
        })}
      </View>
    </PlansLayout>
  )
}
