// Runs Jest against the real server and models, on a temporary database. Arguments go to Jest.
import { fork } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createRequire } from 'node:module'
import { createPooledFrameAnalyzer } from '@smidge/server/analysis/pooled-frame-analyzer'
import { SOURCE_ANALYZER_PATHS } from '@smidge/server/analysis/source-paths'
import { createTemporaryDatabase } from '../../server/databases'
import { startDevServer } from '../../server/start-dev-server'

const database = await createTemporaryDatabase()
try {
  const server = await startDevServer({
    database,
    frameAnalyzer: await createPooledFrameAnalyzer({ workerCount: 1, ...SOURCE_ANALYZER_PATHS }),
  })
  process.exitCode = await runJest(server.url).finally(server.close)
} finally {
  await database.drop()
}

async function runJest(apiUrl: string): Promise<number> {
  const { resolve: resolvePath } = createRequire(import.meta.url)
  const jestProcess = fork(
    resolvePath('jest/bin/jest'),
    ['--config', resolvePath('./jest.config.cjs'), ...process.argv.slice(2)],
    {
      // A launch allocates a whole module registry, which outgrows the default young generation.
      execArgv: ['--max-semi-space-size=64'],
      env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl, PHONE_TEST_RUN_ID: randomUUID() },
    }
  )
  // With a handler, this process outlives Ctrl+C and drops the database.
  process.on('SIGINT', () => jestProcess.kill())
  const [exitCode] = await once(jestProcess, 'exit')
  return exitCode ?? 1
}
