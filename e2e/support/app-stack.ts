import { createPooledFrameAnalyzer } from '@smidge/server/analysis/pooled-frame-analyzer'
import { SOURCE_ANALYZER_PATHS } from '@smidge/server/analysis/source-paths'
import { createTemporaryDatabase } from '../../dev/server/databases'
import { startDevServer } from '../../dev/server/start-dev-server'
import type { AppAddresses } from './app-driver'
import { serveWebBuild, type WebBuildOptions } from './web-build'

interface AppStack extends AppAddresses {
  close(): Promise<void>
}

/**
 * Starts the real server and models on a temporary database, and serves the app. `E2E_APP_URL`
 * names a running bundler to use in place of a new export.
 */
export async function startAppStack(webBuildOptions?: WebBuildOptions): Promise<AppStack> {
  const database = await createTemporaryDatabase()
  try {
    const appUrl = process.env.E2E_APP_URL || (await serveWebBuild(webBuildOptions))
    const apiServer = await startDevServer({
      database,
      frameAnalyzer: await createPooledFrameAnalyzer({ workerCount: 1, ...SOURCE_ANALYZER_PATHS }),
    })
    return {
      appUrl,
      apiUrl: apiServer.url,
      async close() {
        await apiServer.close()
        await database.drop()
      },
    }
  } catch (error) {
    await database.drop()
    throw error
  }
}
