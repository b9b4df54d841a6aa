const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

const folderPattern = (name) =>
  new RegExp(`^${path.join(__dirname, name, path.sep).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);

config.resolver.blockList = [
  config.resolver.blockList,
  ['backend', '.data', 'dist'].map(folderPattern),
].flat();

// Phones default to 14, which would draw everything smaller than the web does.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
