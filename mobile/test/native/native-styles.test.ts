import { execFile } from 'node:child_process'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { beforeAll, expect, it } from 'vitest'
import { FONT_FAMILIES } from '@/components/ui/tokens'

let stylesheet

// NativeWind applies another Tailwind preset on phones, which no browser test sees.
beforeAll(async () => {
  const cliPath = createRequire(import.meta.url).resolve('tailwindcss/lib/cli.js')
  const { stdout } = await promisify(execFile)(process.execPath, [cliPath, '-i', 'global.css'], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
  })
  stylesheet = stdout
})

it.each(Object.entries(FONT_FAMILIES))('sets font-%s in %s on phones', (name, fontFamily) => {
  const [, value] = new RegExp(`\\.font-${name} \\{\\s*font-family: ([^;\\n]+)`).exec(stylesheet)
  expect(value).toBe(fontFamily)
})
