import { expect, it } from '@jest/globals'
import {
  findByRole,
  findByText,
  listByText,
  openCamera,
  pressButton,
  pressControl,
} from './harness/user'
import { addPurchase, store } from './native/billing'
import { advanceClock, waitUntil } from './native/clock'
import { setConnected } from './native/network'

it('buys the trial at the store’s price, and finishes it only after verification', async () => {
  await openPlans()
  await pressControl('radio', 'Annual')
  await pressControl('radio', /^Elite/)
  await findByText(/€69\.99/)
  await pressButton('Buy Elite · 7 days free')
  setConnected(false)
  await findByText(/^Elite is on/)
  expect(store.finishedTokens.size).toBe(0)

  setConnected(true)
  await findByRole('img', '300 coaching sessions left')
  await waitUntil(() => expect(store.finishedTokens.size).toBe(1))
  await pressButton('Settings')
  await findByText(/^Free trial until/)
})

it('grants no plan for an unavailable store or a canceled, failed or pending purchase', async () => {
  store.isAvailable = false
  await openPlans()
  await findByText(/^We can’t reach the store/)
  store.isAvailable = true
  await pressButton('Try again')

  await pressButton('Restore purchases')
  await findByText(/^There’s no plan to restore/)

  await buyPlan('user-cancelled')
  expect(listByText(/didn’t go through/)).toHaveLength(0)
  await buyPlan('purchase-error')
  await findByText(/^The purchase didn’t go through/)
  await buyPlan('pending')
  await findByText(/waiting for/i)
  expect(store.finishedTokens.size).toBe(0)
  await pressButton('Back')
  await pressButton('Back')
  await findByRole('img', '3 coaching sessions left')

  addPurchase('smidge.premium.monthly')
  await findByRole('img', '100 coaching sessions left')
})

async function openPlans() {
  await openCamera()
  await pressButton('Settings')
  await pressButton('Upgrade')
}

async function buyPlan(sheetOutcome) {
  store.sheetOutcome = sheetOutcome
  await pressButton(/^Buy/)
  await advanceClock(1_000)
}
