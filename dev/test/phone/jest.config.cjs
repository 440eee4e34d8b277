const path = require('node:path')

const SOURCE_PATTERN = '\\.[jt]sx?$'

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // Each worker compiles the app itself while the cache is cold.
  maxWorkers: 2,
  // The first test includes the compilation of the app.
  testTimeout: 240_000,
}

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  const { [SOURCE_PATTERN]: _, ...assetTransforms } = preset.transform
  return {
    ...preset,
    rootDir: path.resolve(__dirname, '../../..'),
    roots: [__dirname],
    // Vitest runs the `*.test.ts` files.
    testMatch: ['**/*.spec.ts'],
    // Jest tests a mapping on every `require` call, whereas it caches the resolver's results.
    moduleNameMapper: {},
    resolver: require.resolve('./harness/resolver.cjs'),
    transform: {
      '\\.m?[jt]sx?$': [require.resolve('./harness/source-transformer.cjs'), { platform }],
      '\\.css$': [require.resolve('./harness/css-transformer.cjs'), { platform }],
      ...assetTransforms,
    },
    // Jest's own dependencies. The transformer decides for every other library.
    transformIgnorePatterns: ['/node_modules/(@babel|@jest|jest-|convert-source-map)'],
    setupFilesAfterEnv: [require.resolve('./harness/app-process.ts')],
    // React's scheduler and Node's sockets run on the functions that stay real.
    fakeTimers: {
      enableGlobally: true,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    },
    // A global lookup is slow in Jest's sandbox, and the frame metrics call Math for each pixel.
    sandboxInjectedGlobals: ['Math'],
  }
}
