const path = require('node:path')
const resolveReactNative = require(require('@react-native/jest-preset').resolver)
const resolveWorklets = require('react-native-worklets/jest/resolver')

const APP_DIRECTORY = path.resolve(__dirname, '../../../../mobile')

/** Jest takes one resolver, and both React Native and Worklets require their own. */
module.exports = (request, options) =>
  resolveWorklets(request.replace(/^@(?=\/)/, APP_DIRECTORY), {
    ...options,
    defaultResolver: (name, { extensions }) => resolveReactNative(name, { ...options, extensions }),
  })
