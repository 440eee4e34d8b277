import type { Services } from '@/lib/services/services'
import { loadBaseRuntime, type BaseRuntime } from './base-runtime'

/** The app's long-lived objects. They hold all state and logic; components only render them. */
export type Runtime = BaseRuntime

export async function loadRuntime(services: Services): Promise<Runtime> {
  return loadBaseRuntime(services)
}
