const {version} = require('@babel/runtime/package.json');

module.exports = {
  // Not told the runtime's version, Babel copies its newer helpers into every file that needs them.
  presets: [
    ['module:@react-native/babel-preset', {enableBabelRuntime: version}],
  ],
  plugins: [
    // zod re-exports namespaces, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
