const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// The content build writes JSON with this extension, so that it ships as assets outside the bundle.
config.resolver.assetExts.push('jsondata');
config.resolver.blockList = [...config.resolver.blockList, /[\\/]\.venv[\\/]/];

module.exports = config;
