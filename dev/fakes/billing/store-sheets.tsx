import './store-sheets.css'
import { flushSync } from 'react-dom'
import { createRoot } from 'react-dom/client'
import { formatDay, getPlanName, getPriceText, getTrialText } from '@/lib/billing/plan-texts'
import type { StoreProduct } from '@/lib/services/billing'
import {
  SHORT_SUBSCRIPTION_SECONDS,
  type ManagementAnswer,
  type PurchaseAnswer,
} from './create-fake-billing'
import type { StoreTransaction } from './store-account'

export function showPurchaseSheet(product: StoreProduct): Promise<PurchaseAnswer> {
  return showSheet<PurchaseAnswer>(
    `Smidge ${getPlanName(product.productId)}`,
    [getTrialText(product), getPriceText(product)].filter(Boolean).join(', then '),
    {
      buy: 'Subscribe',
      pending: 'Leave pending',
      fail: 'Decline the payment',
      expire: `Expire after ${SHORT_SUBSCRIPTION_SECONDS} seconds`,
      cancel: 'Cancel',
    }
  )
}

export function showManagementSheet(
  subscription: StoreTransaction | null
): Promise<ManagementAnswer> {
  if (!subscription) return showSheet('Subscriptions', 'None is active.', { cancel: 'Done' })
  return showSheet<ManagementAnswer>(
    `Smidge ${getPlanName(subscription.productId)}`,
    `Renews on ${formatDay(subscription.expiresAt)}`,
    { cancel: 'Done', renew: 'Renew now', expire: 'Expire now' }
  )
}

/** Renders in its own React root, as a store's sheet is outside the app. Escape answers `cancel`. */
function showSheet<Answer extends string>(
  title: string,
  description: string,
  labelsByAnswer: Record<Answer, string>
): Promise<Answer> {
  const dialog = document.body.appendChild(document.createElement('dialog'))
  Object.assign(dialog, { className: 'store-sheet', ariaLabel: 'Test store' })
  const root = createRoot(dialog)
  flushSync(() =>
    root.render(
      <form method="dialog">
        <small>Test store · nothing is charged</small>
        <h2>{title}</h2>
        <p>{description}</p>
        {Object.entries<string>(labelsByAnswer).map(([answer, label]) => (
          <button key={answer} value={answer}>
            {label}
          </button>
        ))}
      </form>
    )
  )
  dialog.showModal()

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      root.unmount()
      dialog.remove()
      resolve((dialog.returnValue || 'cancel') as Answer)
    })
  })
}
