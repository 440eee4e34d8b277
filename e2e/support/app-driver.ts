import type { Disposable, Locator, Page } from '@playwright/test'
import type { LaunchOptions } from '../../dev/state/dev-store'

export interface AppAddresses {
  appUrl: string
  apiUrl: string
}

export interface OpenAppOptions {
  path?: string
  /** Initial state of the stand-ins, by the name given to `createDevStore`. */
  devState?: LaunchOptions['devState']
  /** Initial state of the app's own stores, by the key given to `loadPersistedStore`. */
  storedState?: Record<string, object>
}

/** Operates the app and its stand-ins in one page, for browser tests and benchmarks. */
export class AppDriver {
  /** The init scripts and bindings to remove before another test uses the page. */
  readonly disposables: Disposable[] = []

  constructor(
    readonly page: Page,
    readonly addresses: AppAddresses
  ) {}

  /** Opens the app past onboarding, unless `storedState.onboarding` says otherwise. */
  async openApp({ path = '/', devState = {}, storedState }: OpenAppOptions = {}): Promise<void> {
    // Against a running bundler, a saved file would otherwise reload the page in mid-test.
    await this.page.routeWebSocket(/\/(hot|message)$/, () => {})
    const initScript = await this.page.addInitScript(
      ({ launchOptions, stateByKey }) => {
        globalThis.smidgeLaunchOptions = launchOptions
        for (const [key, state] of Object.entries(stateByKey)) {
          // A reload stands for an app restart, so it keeps what the app has stored since.
          localStorage[`smidge.${key}`] ??= JSON.stringify({ state, version: 0 })
        }
      },
      {
        launchOptions: { apiUrl: this.addresses.apiUrl, devState },
        stateByKey: { onboarding: { isComplete: true }, ...storedState },
      }
    )
    this.disposables.push(initScript)
    await this.page.goto(this.addresses.appUrl + path)
    await this.waitForScreen()
  }

  async restartApp(): Promise<void> {
    await this.page.goto(this.addresses.appUrl)
    await this.waitForScreen()
  }

  /** Finds the button whose accessible name starts with `namePrefix`. */
  getButton(namePrefix: string): Locator {
    return this.page.getByRole('button', { name: new RegExp(`^${namePrefix}`) })
  }

  setDevState(storeName: string, state: object): Promise<void> {
    return this.page.evaluate(
      ([name, nextState]) => void globalThis.smidgeDevStores![name].setState(nextState),
      [storeName, state] as const
    )
  }

  getDevState<State = Record<string, unknown>>(storeName: string): Promise<State> {
    return this.page.evaluate(
      (name) => globalThis.smidgeDevStores![name].getState() as State,
      storeName
    )
  }

  private waitForScreen(): Promise<void> {
    return this.page.getByRole('main').first().waitFor()
  }
}
