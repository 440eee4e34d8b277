import { createDevStore } from '../state/dev-store'

export const networkStore = createDevStore('network', { isOnline: true }, { isPersisted: true })

export function fetchOverFakeNetwork(url: string, init: RequestInit): Promise<Response> {
  return networkStore.getState().isOnline
    ? fetch(url, init)
    : Promise.reject(new TypeError('Network request failed'))
}
