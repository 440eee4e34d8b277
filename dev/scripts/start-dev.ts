import { parseArgs } from 'node:util'
import { prepareDevDatabase } from '../server/databases'
import { startBundler } from './bundler'
import { assertPortIsFree } from './port-check'

const API_PORT = 8787
const APP_PORT = 8081

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0))

try {
  const { values } = parseArgs({ options: { host: { type: 'string', default: '127.0.0.1' } } })
  await assertPortIsFree(API_PORT, values.host, 'API')
  await assertPortIsFree(APP_PORT, 'localhost', 'app')
  const database = await prepareDevDatabase()

  // The server's modules take seconds to load, which would delay the errors above.
  const { startApi } = await import('./start-api')
  const apiUrl = await startApi(API_PORT, values.host, database)
  console.log(`API listening on ${apiUrl}\nBundling the app. The first run takes longest.`)

  const appUrl = await startBundler(APP_PORT, apiUrl)
  console.log(`\nSmidge is running at ${appUrl}\nPress Ctrl-C to stop.`)
} catch (error) {
  console.error(error instanceof Error ? error.message : error)
  process.exit(1)
}
