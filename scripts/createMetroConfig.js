const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration of both entry points. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // With `inlineRequires`, a module is evaluated when one of its exports is first used. Expo's
  // default evaluates every screen and library at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
