import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process'
import { createRequire } from 'node:module'
import { setTimeout as delay } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'

const POLL_INTERVAL_MS = 250

const DEV_PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))

/**
 * Starts Metro for the life of this process, and returns the app's URL once its bundle is built.
 * `port` must be free: another HTTP server on it would be mistaken for Metro.
 */
export async function startBundler(port: number, apiUrl: string): Promise<string> {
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

async function waitForPage(url: string): Promise<string> {
  for (;;) {
    const response = await fetch(url).catch(() => null)
    if (response) return response.text()
    await delay(POLL_INTERVAL_MS)
  }
}

/** Runs the Expo CLI on the dev project, without its network lookups, telemetry and prompts. */
export function spawnExpoCli(
  cliArguments: string[],
  stdio: StdioOptions,
  environment: Record<string, string> = {}
): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli')
  return spawn(process.execPath, [cliPath, ...cliArguments], {
    cwd: DEV_PROJECT_DIRECTORY,
    stdio,
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  })
}
