const { withNativeWind } = require('nativewind/metro')
const { getBaseConfig } = require('./metro-base.config')

module.exports = withNativeWind(getBaseConfig(__dirname), {
  input: './global.css',
  inlineRem: 16,
})
