import { createPooledFrameAnalyzer } from '@smidge/server/analysis/pooled-frame-analyzer'
import { SOURCE_ANALYZER_PATHS } from '@smidge/server/analysis/source-paths'
import { parseArgs } from 'node:util'
import { prepareDevDatabase } from '../server/databases'
import { formatMail } from '../server/mail-server'
import { loadPersistentSecrets } from '../server/secrets'
import { startDevServer } from '../server/start-dev-server'
import { startBundler } from './bundler'

const API_PORT = 8787
const APP_PORT = 8081

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0))

try {
  const { values } = parseArgs({ options: { host: { type: 'string', default: '127.0.0.1' } } })
  const apiServer = await startDevServer({
    host: values.host,
    port: API_PORT,
    database: await prepareDevDatabase(),
    secrets: await loadPersistentSecrets(),
    frameAnalyzer: await createPooledFrameAnalyzer({ workerCount: 1, ...SOURCE_ANALYZER_PATHS }),
    logLevel: 'warn',
    onMail: (mail) => console.log(formatMail(mail)),
  })
  console.log(`API listening on ${apiServer.url}\nBundling the app. The first run takes longest.`)

  const appUrl = await startBundler(APP_PORT, apiServer.url.replace('0.0.0.0', '127.0.0.1'))
  console.log(`\nSmidge is running at ${appUrl}\nPress Ctrl-C to stop.`)
} catch (error) {
  console.error(error instanceof Error ? error.message : error)
  process.exit(1)
}
