import { once } from 'node:events'
import { createServer, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'

const DRAIN_TIMEOUT_MS = 10_000
const IDLE_SWEEP_INTERVAL_MS = 50
/** Exceeds the 60 s idle timeout of common load balancers, so they close a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000
/** Bounds a request that arrives slowly. The app abandons its longest upload after 120 s. */
const REQUEST_TIMEOUT_MS = 120_000

interface HttpServer {
  port: number
  /** Stops accepting connections and waits for the requests in flight. */
  close(): Promise<void>
}

export async function startHttpServer(
  listener: RequestListener,
  { port, host }: { port: number; host?: string }
): Promise<HttpServer> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    listener
  )
  await once(server.listen({ port, host }), 'listening')

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // close() alone leaves open the keep-alive connections that become idle afterward.
      const sweepTimer = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS)
      const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS)
      await once(server.close(), 'close')
      clearInterval(sweepTimer)
      clearTimeout(drainTimer)
    },
  }
}
