import express from 'express'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import type { AddressInfo } from 'node:net'
import { availableParallelism, tmpdir } from 'node:os'
import path from 'node:path'
import { spawnExpoCli } from '../../dev/scripts/bundler'

export interface WebBuildOptions {
  /** The default is true. Minifying takes almost half of an export from a cold cache. */
  isMinified?: boolean
}

let appUrlPromise: Promise<string> | undefined

/**
 * Returns the URL of the dev entry point as a production web bundle. The first call exports it
 * with `options`, and it is served on a free port until this process exits.
 */
export function serveWebBuild(options: WebBuildOptions = {}): Promise<string> {
  return (appUrlPromise ??= exportWebBuild(options).then(serveDirectory))
}

async function exportWebBuild({ isMinified = true }: WebBuildOptions): Promise<string> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'smidge-web-'))
  process.once('exit', () => rmSync(outputDirectory, { recursive: true, force: true }))
  const exportArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory]
  if (!isMinified) exportArguments.push('--no-minify')
  // Metro leaves one core idle by default, which is half of a two-core machine.
  const workerArguments = ['--max-workers', String(availableParallelism())]
  const [exitCode] = await once(
    spawnExpoCli([...exportArguments, ...workerArguments], ['ignore', 'ignore', 'inherit']),
    'exit'
  )
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`)
  return outputDirectory
}

async function serveDirectory(root: string): Promise<string> {
  const server = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1')
    .unref()
  await once(server, 'listening')
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`
}
