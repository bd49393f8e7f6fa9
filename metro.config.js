const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');
const tsx = require('tsx/cjs/api');

// Every build for either system passes through here.
tsx
  .require('./scripts/checkAppSettings.ts', module.filename)
  .checkAppSettings(path.resolve(__dirname, process.env.ENVFILE ?? '.env'));

function resolveRequest(context, name, platform) {
  // RTK Query would otherwise get a second, CommonJS copy of Redux Toolkit.
  const isESMImport = context.isESMImport || name === '@reduxjs/toolkit';
  return context.resolveRequest({...context, isESMImport}, name, platform);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {resolveRequest},
});

module.exports = withSentryConfig(config, {
  includeWebFeedback: false,
  includeWebReplay: false,
  optionsFile: false,
});
