// Metro's hot reload calls Promise.withResolvers, which Node 20 lacks.
require('core-js/actual/promise/with-resolvers');

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const projectRoot = path.dirname(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = [projectRoot];
// The preview loads modules in the same order as the phone.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// Uploaded photos and test output would otherwise start a hot reload.
config.resolver.blockList = [config.resolver.blockList, /[\\/](\.data|test-results|screenshots)[\\/]/].flat();

module.exports = withNativeWind(config, {
  input: path.join(projectRoot, 'src/theme/global.css'),
  configPath: path.join(projectRoot, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
