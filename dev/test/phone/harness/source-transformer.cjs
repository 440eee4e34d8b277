const path = require('node:path')
const { compileFunction } = require('node:vm')
const babelJest = require('babel-jest')

const APP_BABEL_CONFIG_PATH = require.resolve('../../../../mobile/babel.config.js')
const TEST_DIRECTORY = path.resolve(__dirname, '..')
/** The only platform-dependent value that `babel-preset-expo` inlines outside production. */
const PLATFORM_VARIABLE_NAME = 'EXPO_OS'

/** Shared by the iOS and Android projects, whose Jest caches are separate. */
const compiledFileByPath = new Map()

/** Compiles the app with its own Babel configuration, and other files as little as possible. */
exports.createTransformer = ({ platform }) => {
  function createBabelTransformer(presetOptions, babelOptions) {
    return babelJest.createTransformer({
      babelrc: false,
      configFile: false,
      caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
      presets: [['babel-preset-expo', presetOptions]],
      ...babelOptions,
    })
  }

  // As with Metro's `inlineRequires`, a module is evaluated when a binding is first read.
  const bundleOptions = { jsxImportSource: 'nativewind', lazyImports: () => true }
  // Without a UI runtime, Reanimated calls a library's worklets as plain functions.
  const workletOptions = { worklets: false, reanimated: false }
  const testTransformer = createBabelTransformer(workletOptions)
  const libraryTransformer = createBabelTransformer({ ...bundleOptions, ...workletOptions })
  const appTransformer = createBabelTransformer(bundleOptions, {
    configFile: APP_BABEL_CONFIG_PATH,
    plugins: [createRequireContextPlugin],
  })

  function selectTransformer(filePath) {
    if (isLibraryFile(filePath)) return libraryTransformer
    return filePath.startsWith(TEST_DIRECTORY) ? testTransformer : appTransformer
  }

  return {
    process(source, filePath, options) {
      const compiledFile = compiledFileByPath.get(filePath)
      if (compiledFile?.source === source) return compiledFile.output
      const output =
        isLibraryFile(filePath) && isCommonJs(source)
          ? { code: source }
          : selectTransformer(filePath).process(source, filePath, options)
      if (!source.includes(PLATFORM_VARIABLE_NAME)) {
        compiledFileByPath.set(filePath, { source, output })
      }
      return output
    },
  }
}

function isLibraryFile(filePath) {
  return filePath.split(path.sep).includes('node_modules')
}

function isCommonJs(source) {
  try {
    compileFunction(source)
    return true
  } catch {
    return false
  }
}

/** `require.context` is a feature of Metro. Expo Router publishes a version for Node. */
function createRequireContextPlugin({ template }) {
  const createReplacement = template.expression(`
    (directory, ...options) => require('expo-router/internal/testing')
      .requireContext(require('node:path').resolve(__dirname, directory), ...options)`)
  return {
    visitor: {
      MemberExpression(nodePath) {
        if (nodePath.matchesPattern('require.context')) nodePath.replaceWith(createReplacement())
      },
    },
  }
}
