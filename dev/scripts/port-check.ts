import { once } from 'node:events'
import { createServer } from 'node:net'

export async function assertPortIsFree(
  port: number,
  host: string,
  serviceName: string
): Promise<void> {
  const probeServer = createServer().listen(port, host)
  await once(probeServer, 'listening').catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== 'EADDRINUSE') throw cause
    const lines = [
      `Cannot start the ${serviceName}: port ${port} on ${host} is already in use.`,
      `Stop the other "npm run dev", or find the process with "lsof -i :${port}".`,
    ]
    throw new Error(lines.join('\n'), { cause })
  })
  await once(probeServer.close(), 'close')
}
