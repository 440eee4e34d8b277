export interface LaunchOptions {
  apiUrl: string
  /** Initial state of the stand-ins, by store name. */
  devState: Record<string, object>
}

declare global {
  /** Set by browser tests and benchmarks before the bundle loads. */
  var smidgeLaunchOptions: LaunchOptions | undefined
}

export const launchOptions: LaunchOptions = globalThis.smidgeLaunchOptions ?? {
  apiUrl: String(process.env.EXPO_PUBLIC_API_URL),
  devState: {},
}
