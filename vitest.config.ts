import { readdirSync, readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

const TEST_DIRECTORIES = ['core', 'server', 'mobile', 'dev', 'bench'].map((name) => `${name}/test`)
const MODULE_MOCK_PATTERN = /\bvi\.(mock|doMock|resetModules)\(/

const mockingTestPaths = TEST_DIRECTORIES.flatMap(listTestPaths).filter(hasModuleMock)

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('./mobile/', import.meta.url)) } },
  test: {
    // Importing the server takes longer than most files' tests, so files share their modules
    // unless they mock one.
    projects: [
      { extends: true, test: { name: 'isolated', include: mockingTestPaths } },
      {
        extends: true,
        test: {
          name: 'shared',
          include: TEST_DIRECTORIES.map((directory) => `${directory}/**/*.test.ts`),
          exclude: mockingTestPaths,
          isolate: false,
          setupFiles: ['dev/test/restore-globals.ts'],
        },
      },
    ],
    // Vitest leaves one core idle by default, which is half of a two-core machine.
    maxWorkers: '100%',
    // Server tests create databases and load models.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})

function listTestPaths(directory: string): string[] {
  return readdirSync(new URL(directory, import.meta.url), { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.test.ts'))
    .map((filePath) => `${directory}/${filePath.replaceAll('\\', '/')}`)
}

function hasModuleMock(testPath: string): boolean {
  return MODULE_MOCK_PATTERN.test(readFileSync(new URL(testPath, import.meta.url), 'utf8'))
}
