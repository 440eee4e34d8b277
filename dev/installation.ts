import { promisifyRequest } from 'idb-keyval'
import { PERMISSION_NAMES } from '@/lib/services/device'
import { permissionStore, secretStore } from './fakes/fake-device'

const ONBOARDING_KEY = 'smidge.onboarding'
const REINSTALL_REQUEST_KEY = 'smidge-dev.isReinstallRequested'
const SQLITE_DIRECTORY_NAME = 'expo-sqlite'

/** A reloaded page releases its lock well within this time. */
const NOTICE_DELAY_MS = 500

/** Restarts the app as a new install. The store account and the photo library are the phone's. */
export function reinstallApp(): void {
  // The running app holds its database open, so the data is deleted after the reload.
  sessionStorage.setItem(REINSTALL_REQUEST_KEY, 'true')
  location.assign('/')
}

/** Runs before the app starts. The first run skips onboarding, so that it opens on Camera. */
export async function prepareInstallation(): Promise<void> {
  const isReinstall = sessionStorage.getItem(REINSTALL_REQUEST_KEY) !== null
  if (isReinstall) await deleteAppData()
  sessionStorage.removeItem(REINSTALL_REQUEST_KEY)
  const state = { isComplete: !isReinstall }
  localStorage[ONBOARDING_KEY] ??= JSON.stringify({ state, version: 0 })
}

async function deleteAppData(): Promise<void> {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith('smidge.')) localStorage.removeItem(key)
  }
  secretStore.setState({ token: null, installationId: null })
  for (const name of PERMISSION_NAMES) permissionStore.setState({ [name]: 'undetermined' })

  for (const { name } of await indexedDB.databases()) {
    if (name?.startsWith('smidge-dev.')) await promisifyRequest(indexedDB.deleteDatabase(name))
  }
  const rootDirectory = await navigator.storage.getDirectory()
  // `removeEntry` rejects for a directory that does not exist.
  await rootDirectory.getDirectoryHandle(SQLITE_DIRECTORY_NAME, { create: true })
  await rootDirectory.removeEntry(SQLITE_DIRECTORY_NAME, { recursive: true })
}

/** Calls `startApp` once no other tab runs the app: only one tab can open its SQLite file. */
export function runInSingleTab(startApp: () => void): void {
  const notice = document.createElement('p')
  notice.role = 'alert'
  notice.textContent = 'Smidge is open in another tab. Close that tab and it will start here.'
  notice.style.cssText = 'padding: 48px 24px; font: 17px sans-serif; text-align: center'
  const timeoutId = setTimeout(() => document.body.prepend(notice), NOTICE_DELAY_MS)

  void navigator.locks.request('smidge-dev.tab', () => {
    clearTimeout(timeoutId)
    notice.remove()
    startApp()
    // The lock is held until this promise settles or the tab closes.
    return new Promise(() => {})
  })
}
