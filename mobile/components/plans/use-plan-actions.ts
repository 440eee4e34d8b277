import { PLAN_BY_PRODUCT_ID, type ProductId } from '@smidge/core/entitlement/products'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useEntitlement, usePlan } from '@/components/runtime/store-hooks'
import { returnToCamera } from '@/components/ui/navigation'
import type { BillingOutcome } from '@/lib/billing/billing-controller'
import { getActivationText, getScheduledChangeText } from '@/lib/billing/plan-texts'
import type { Toast } from '@/lib/notices/toast-store'

const MESSAGE_BY_OUTCOME: Partial<Record<BillingOutcome, Toast>> = {
  restored: { tone: 'success', text: 'Your plan is restored.' },
  scheduled: { tone: 'success', text: 'Your new plan starts when the current one ends.' },
  not_found: {
    text: 'There’s no plan to restore. Check that this phone uses the store account you paid with.',
  },
  rejected: {
    tone: 'error',
    text: 'We couldn’t confirm that purchase. If you were charged, contact support from Settings.',
  },
}
const PURCHASE_FAILURE_MESSAGE: Toast = {
  tone: 'error',
  text: 'The purchase didn’t go through. Check your payment method and try again.',
}
const RESTORE_FAILURE_MESSAGE: Toast = {
  tone: 'error',
  text: 'Restoring didn’t finish. Check that you’re signed in to the store, and try again.',
}

export interface PlanActions {
  isPurchasing: boolean
  isRestoring: boolean
  /** The result of the last action, if it has one to show on Plans. */
  resultMessage: Toast | undefined
  hasResult: boolean
  clearResult(): void
  purchasePlan(productId: ProductId): void
  restorePurchases(): void
}

export function usePlanActions(): PlanActions {
  const { billingController, toastStore } = useRuntime()
  const plan = usePlan()
  const scheduledChangeText = getScheduledChangeText(useEntitlement())
  const [resultPlan, setResultPlan] = useState(plan)
  const purchase = useMutation({
    mutationFn: billingController.purchasePlan,
    onSettled: recordResult,
  })
  const restore = useMutation({
    mutationFn: billingController.restorePurchases,
    onSettled: recordResult,
  })
  const endedMutations = [purchase, restore].filter(
    ({ isSuccess, isError }) => isSuccess || isError
  )

  function recordResult(): void {
    setResultPlan(billingController.planStore.getState())
  }

  function getResultMessage(): Toast | undefined {
    const isResultStale =
      plan.productId !== resultPlan.productId ||
      plan.isReceiptRejected !== resultPlan.isReceiptRejected
    if (isResultStale) return plan.isReceiptRejected ? MESSAGE_BY_OUTCOME.rejected : undefined
    if (purchase.isError) return PURCHASE_FAILURE_MESSAGE
    if (restore.isError) return RESTORE_FAILURE_MESSAGE
    const outcome = purchase.data ?? restore.data
    if (outcome === 'scheduled' && scheduledChangeText)
      return { tone: 'success', text: scheduledChangeText }
    return outcome && MESSAGE_BY_OUTCOME[outcome]
  }

  function handlePurchaseOutcome(outcome: BillingOutcome, productId: ProductId): void {
    if (outcome !== 'purchased') return
    const text = getActivationText(PLAN_BY_PRODUCT_ID[productId].tier)
    toastStore.showToast({ tone: 'success', text })
    returnToCamera()
  }

  return {
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    resultMessage: getResultMessage(),
    hasResult: endedMutations.length > 0,
    clearResult: () => endedMutations.forEach((mutation) => mutation.reset()),
    purchasePlan(productId) {
      restore.reset()
      purchase.mutate(productId, { onSuccess: handlePurchaseOutcome })
    },
    restorePurchases() {
      purchase.reset()
      restore.mutate()
    },
  }
}
