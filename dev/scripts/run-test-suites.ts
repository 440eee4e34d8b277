// Runs the unit tests and then the browser tests, with the phone tests in parallel. Those use a
// fake clock, so they tolerate the load, and they take the CPU time that the other suites leave.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { text } from 'node:stream/consumers'

// In one process, iOS and Android share the compiled app.
const phoneResultPromise = runCommand('npm run test:phone -- --runInBand 2>&1', 'pipe')
const results = [
  await runCommand('npm run test:unit', 'inherit'),
  await runCommand('npm run test:browser', 'inherit'),
  await phoneResultPromise,
]

for (const { output } of results) process.stdout.write(output)
for (const { command, exitCode } of results.filter((result) => result.exitCode !== 0)) {
  console.error(`"${command}" exited with code ${exitCode}`)
  process.exitCode = 1
}

interface CommandResult {
  command: string
  exitCode: number | null
  /** Empty unless `stdout` is "pipe". */
  output: string
}

async function runCommand(command: string, stdout: 'inherit' | 'pipe'): Promise<CommandResult> {
  const childProcess = spawn(command, { shell: true, stdio: ['ignore', stdout, 'inherit'] })
  const [output, [exitCode]] = await Promise.all([
    childProcess.stdout ? text(childProcess.stdout) : '',
    once(childProcess, 'exit'),
  ])
  return { command, exitCode, output }
}
