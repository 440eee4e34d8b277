import { statSync } from 'node:fs'
import path from 'node:path'

/** Resolves a path argument against the directory in which `npm run` was typed. */
export function resolveDirectoryArgument(argument: string | undefined, usage: string): string {
  if (!argument) exitWithError(`Usage: ${usage}`)
  const directory = path.resolve(process.env.INIT_CWD ?? '.', argument)
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    exitWithError(`${directory} is not a directory.\nUsage: ${usage}`)
  }
  return directory
}

export function exitWithError(error: string | Error): never {
  console.error(error instanceof Error ? error.message : error)
  process.exit(1)
}

/** A reader such as `head` closes the pipe when it has read enough, which is not an error. */
export function exitOnBrokenPipe(): void {
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error
    process.exit(0)
  })
}
