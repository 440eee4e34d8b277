const { getDefaultConfig } = require('expo/metro-config')

/** The Metro settings that the phone and browser builds share. */
exports.getBaseConfig = function getBaseConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  // The launch then evaluates only the modules that it uses. A side effect needs a bare `import`.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  })
  return config
}
