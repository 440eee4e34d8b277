import { createStore } from 'zustand'
import { flushPromises } from '../support/flush-promises'

type RouteName = 'sessions' | 'frame' | 'end'
/** With the last two, the server handles the request. */
type RouteFault = 'unreachable' | 'reply_lost' | 'reply_delayed'

/** Forwards requests to a real server, records them, and injects faults by route. */
export function createTestNetwork() {
  const networkMonitor = createStore(() => ({ isOnline: true }))
  const faults: Partial<Record<RouteName, RouteFault>> = {}
  const requests = []
  const pendingResponses = new Set<Promise<Response>>()
  const delayedReplyResolvers = []

  async function forwardRequest(url: string, init: RequestInit) {
    const response = await fetch(url, { ...init, signal: null })
    return new Response(await response.text(), { status: response.status })
  }

  /** Resolves when the server has answered every request, and the app has handled the replies. */
  async function waitForIdle() {
    do {
      await Promise.allSettled(pendingResponses)
      await flushPromises()
    } while (pendingResponses.size > 0)
  }

  return {
    networkMonitor,
    faults,
    waitForIdle,
    // It ignores an abort, so that a delayed reply can still reach the app.
    async fetch(url: string, init: RequestInit) {
      const routeName = new URL(url).pathname.split('/').at(-1)
      const fault = networkMonitor.getState().isOnline ? faults[routeName] : 'unreachable'
      const json = typeof init.body === 'string' ? JSON.parse(init.body) : undefined
      requests.push({ routeName, url, json, signal: init.signal, timeMs: performance.now() })
      if (fault === 'unreachable') throw new TypeError('Network request failed')

      const pendingResponse = forwardRequest(url, init)
      pendingResponses.add(pendingResponse)
      const response = await pendingResponse.finally(() => pendingResponses.delete(pendingResponse))
      if (fault === 'reply_lost') throw new TypeError('Network request failed')
      if (fault === 'reply_delayed')
        await new Promise((resolve) => delayedReplyResolvers.push(resolve))
      return response
    },
    getRequests: (routeName: RouteName) =>
      requests.filter((request) => request.routeName === routeName),
    async deliverDelayedReplies() {
      delayedReplyResolvers.splice(0).forEach((resolve) => resolve())
      await waitForIdle()
    },
    async setOnline(isOnline: boolean) {
      networkMonitor.setState({ isOnline })
      await waitForIdle()
    },
  }
}
