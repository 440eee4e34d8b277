import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('./mobile/', import.meta.url)) } },
  test: {
    include: ['{core,server,mobile,dev,bench}/test/**/*.test.ts'],
    // Server tests create databases and load models.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})
