import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'

const DEV_PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))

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
