const { withNativeWind } = require('nativewind/metro')
const { getBaseConfig } = require('../mobile/metro-base.config')

const config = getBaseConfig(__dirname)
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm')

module.exports = withNativeWind(config, { input: '../mobile/global.css', inlineRem: 16 })
