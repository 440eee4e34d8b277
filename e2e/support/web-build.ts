import express from 'express'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { spawnExpoCli } from '../../dev/scripts/expo-cli'

export interface WebServer {
  url: string
  close(): Promise<void>
}

/** Exports the dev entry point as a production web bundle and serves it on a free port. */
export async function serveWebBuild(): Promise<WebServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'smidge-web-'))
  const exportArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory]
  const [exitCode] = await once(
    spawnExpoCli(exportArguments, ['ignore', 'ignore', 'inherit']),
    'exit'
  )
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`)

  const server = express()
    .use(express.static(outputDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }))
    .listen(0, '127.0.0.1')
  await once(server, 'listening')

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections()
      await rm(outputDirectory, { recursive: true })
    },
  }
}
