const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Inline requires run a module on first use, so that launch loads only what Coach home needs.
// A module that is imported by name must therefore not rely on a top-level side effect.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
