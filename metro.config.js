const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// React Native's own defaults. A module is evaluated on first use instead of at launch,
// and exports need no getters, which keeps the bytecode smaller.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

// Without `module`, the CommonJS build of @hookform/resolvers adds a second copy of react-hook-form.
config.resolver.resolverMainFields = [
  'react-native',
  'browser',
  'module',
  'main',
];

module.exports = config;
