// Metro's hot reload calls Promise.withResolvers, which Node 20 lacks.
require('core-js/actual/promise/with-resolvers');

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const projectRoot = path.dirname(__dirname);

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), watchFolders: [projectRoot] },
  {
    input: path.join(projectRoot, 'src/theme/global.css'),
    configPath: path.join(projectRoot, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
);
