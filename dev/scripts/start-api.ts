import { createPooledFrameAnalyzer } from '@smidge/server/analysis/pooled-frame-analyzer'
import { SOURCE_ANALYZER_PATHS } from '@smidge/server/analysis/source-paths'
import type { DatabaseAddress } from '../server/databases'
import { formatMail } from '../server/mail-server'
import { loadPersistentSecrets } from '../server/secrets'
import { startDevServer } from '../server/start-dev-server'

/** Starts the dev server with the real analyzer for the life of this process, and returns its URL. */
export async function startApi(
  port: number,
  host: string,
  database: DatabaseAddress
): Promise<string> {
  const { url } = await startDevServer({
    host,
    port,
    database,
    secrets: await loadPersistentSecrets(),
    frameAnalyzer: await createPooledFrameAnalyzer({ workerCount: 1, ...SOURCE_ANALYZER_PATHS }),
    logLevel: 'warn',
    onMail: (mail) => console.log(formatMail(mail)),
  })
  return url
}
