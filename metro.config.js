// Metro's hot reload calls Promise.withResolvers, which Node 20 lacks.
require('core-js/actual/promise/with-resolvers');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// As in React Native's own template, a module loads on its first use and not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// NativeWind's default rem of 14 would draw every size at 87.5% on a phone.
module.exports = withNativeWind(config, {
  input: './src/theme/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
