const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults with inline requires, so a module is evaluated when it is first used. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
