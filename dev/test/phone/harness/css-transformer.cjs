const { execFileSync } = require('node:child_process')
const path = require('node:path')
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn')

/** The values that `withNativeWind` passes for mobile/metro.config.js. */
const COMPILER_OPTIONS = {
  inlineRem: 16,
  grouping: ['^group(/.*)?'],
  ignorePropertyWarningRegex: ['^--tw-'],
}

/** Compiles `global.css` to NativeWind's phone styles, as its Metro plugin does. */
exports.createTransformer = ({ platform }) => ({
  // The output depends on the class names in every component, so it is valid for one run.
  getCacheKey: () => `${platform}-${process.env.PHONE_TEST_RUN_ID}`,
  process(_source, filePath) {
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli.js'), '--input', filePath],
      {
        cwd: path.dirname(filePath),
        env: { ...process.env, NATIVEWIND_OS: platform },
        stdio: 'pipe',
      }
    )
    const styleData = JSON.stringify(cssToReactNativeRuntime(css, COMPILER_OPTIONS))
    return {
      // While NODE_ENV is "test", NativeWind does not wrap React Native's components by itself.
      code: `require('react-native-css-interop/dist/runtime/components')
        require('react-native-css-interop').StyleSheet.registerCompiled(${styleData})`,
    }
  },
})
