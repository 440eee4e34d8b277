import { createDevStore, launchOptions } from '../../state/dev-store'
import { networkStore } from '../fake-device'
import { createFakeBilling } from './create-fake-billing'
import { NEW_STORE_ACCOUNT } from './store-account'
import { showManagementSheet, showPurchaseSheet } from './store-sheets'

export const billingStore = createDevStore('billing', NEW_STORE_ACCOUNT, { isPersisted: true })

export const fakeBilling = createFakeBilling({
  apiUrl: launchOptions.apiUrl,
  accountStore: billingStore,
  networkMonitor: networkStore,
  showPurchaseSheet,
  showManagementSheet,
})
