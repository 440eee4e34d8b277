import { isUpgrade, PLAN_BY_PRODUCT_ID, type ProductId } from '@smidge/core/entitlement/products'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useRuntime } from '@/components/runtime/runtime-context'
import { usePlan } from '@/components/runtime/store-hooks'
import { Button, TextButton } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { getPriceText, getTrialText, TIER_NAMES } from '@/lib/billing/plan-texts'
import type { StoreProduct } from '@/lib/services/billing'
import { PlansNotice } from './plans-notice'
import type { PlanActions } from './use-plan-actions'
import type { StoreProducts } from './use-store-products'

interface PurchaseFooterProps {
  productId: ProductId
  /** `productId` already replaces the current plan at its renewal. */
  isScheduled: boolean
  products: StoreProducts
  actions: PlanActions
}

export function PurchaseFooter({
  productId,
  isScheduled,
  products,
  actions,
}: PurchaseFooterProps): ReactNode {
  const { billingController } = useRuntime()
  const { productId: currentProductId } = usePlan()
  const product = products.findProduct(productId)
  // The plan becomes current just before the screen closes, and the button must not change then.
  const isCurrent = productId === currentProductId && !actions.isPurchasing
  const buyText = `Buy ${TIER_NAMES[PLAN_BY_PRODUCT_ID[productId].tier]}`

  function getCaption(): string {
    if (isCurrent) return 'This is your current plan.'
    if (isScheduled) return 'This is your next plan.'
    if (actions.isPurchasing) return 'Waiting for the store…'
    if (product) return getRenewalText(product, currentProductId)
    if (products.status === 'loading') return 'Getting prices from the store…'
    return products.status === 'ready'
      ? 'This plan isn’t on sale here.'
      : 'Prices aren’t available.'
  }

  return (
    <View className="gap-2">
      <PlansNotice actions={actions} products={products} />
      {isCurrent || isScheduled ? (
        <Button
          label="Manage subscription"
          variant="outline"
          onPress={billingController.manageSubscription}
        />
      ) : (
        <Button
          label={[buyText, getTrialText(product)].filter(Boolean).join(' · ')}
          disabled={products.status !== 'ready' || !product || actions.isRestoring}
          isBusy={actions.isPurchasing}
          onPress={() => actions.purchasePlan(productId)}
        />
      )}
      <Text variant="caption" className="text-center">
        {getCaption()}
      </Text>
      <View className="-mt-2 flex-row flex-wrap justify-center">
        <TextButton
          label="Restore purchases"
          disabled={actions.isPurchasing}
          isBusy={actions.isRestoring}
          onPress={actions.restorePurchases}
        />
        <TextButton label="Terms" onPress={() => router.navigate('/terms')} />
        <TextButton label="Privacy" onPress={() => router.navigate('/privacy')} />
      </View>
    </View>
  )
}

function getRenewalText(product: StoreProduct, currentProductId: ProductId | null): string {
  const priceText = getPriceText(product)
  if (currentProductId && !isUpgrade(currentProductId, product.productId)) {
    return `Starts when your current plan ends, and renews at ${priceText}. Cancel any time.`
  }
  return `${product.trialDayCount ? 'Then' : 'Renews at'} ${priceText}. Cancel any time.`
}
