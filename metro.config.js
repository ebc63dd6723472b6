const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// The content build writes JSON with this extension, so that it ships as assets outside the bundle.
config.resolver.assetExts.push('jsondata');
config.resolver.blockList = [...config.resolver.blockList, /[\\/]\.venv[\\/]/];

// Selects Babel's CommonJS transform, which React Native defaults to and Jest uses. Expo's own
// transform emits a getter for each export, which enlarges the Hermes bundle by about 3%.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
