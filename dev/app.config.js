const { expo } = require('../app.json');

// Expo resolves paths against this directory, and the release configuration's are one level up.
const releaseConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...releaseConfig,
  platforms: [...releaseConfig.platforms, 'web'],
  plugins: releaseConfig.plugins.filter((plugin) => plugin !== '@sentry/react-native'),
  web: { output: 'single', favicon: releaseConfig.icon },
};
