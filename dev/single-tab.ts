/** A reloaded page releases its lock well within this time. */
const NOTICE_DELAY_MS = 500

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
