import { once } from 'node:events'
import { createServer } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'
import { spawnExpoCli } from './expo-cli'

const POLL_INTERVAL_MS = 250

/** Starts Metro for the life of this process, and returns the app's URL once its bundle is built. */
export async function startBundler(port: number, apiUrl: string): Promise<string> {
  await assertPortIsFree(port)
  const bundlerProcess = spawnExpoCli(
    ['start', '--web', '--localhost', '--port', String(port)],
    ['ignore', 'inherit', 'inherit'],
    { EXPO_PUBLIC_API_URL: apiUrl }
  )
  process.on('exit', () => bundlerProcess.kill())
  bundlerProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0))

  const appUrl = `http://localhost:${port}`
  const bundlePath = /<script src="([^"]+)"/.exec(await waitForPage(appUrl))?.[1]
  const response = await fetch(`${appUrl}${bundlePath}`)
  if (!response.ok) throw new Error(`Bundling failed with status ${response.status}`)
  await response.body?.cancel()
  return appUrl
}

/** Without this check, another program on `port` would be mistaken for Metro. */
async function assertPortIsFree(port: number): Promise<void> {
  const probeServer = createServer().listen(port, 'localhost')
  await once(probeServer, 'listening')
  await once(probeServer.close(), 'close')
}

async function waitForPage(url: string): Promise<string> {
  for (;;) {
    const response = await fetch(url).catch(() => null)
    if (response) return response.text()
    await sleep(POLL_INTERVAL_MS)
  }
}
