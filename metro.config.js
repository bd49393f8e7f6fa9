const path = require('node:path');
const {getDefaultConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');
const tsx = require('tsx/cjs/api');

// Every build for either system passes through here.
tsx
  .require('./scripts/checkAppSettings.ts', module.filename)
  .checkAppSettings(path.resolve(__dirname, process.env.ENVFILE ?? '.env'));

module.exports = withSentryConfig(getDefaultConfig(__dirname), {
  includeWebFeedback: false,
  includeWebReplay: false,
  optionsFile: false,
});
