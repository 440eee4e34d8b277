import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('./mobile/', import.meta.url)) } },
  test: {
    include: ['{core,server,mobile,dev,bench}/test/**/*.test.ts'],
    // Vitest leaves one core idle by default, which is half of a two-core machine.
    maxWorkers: '100%',
    // Server tests create databases and load models.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})
