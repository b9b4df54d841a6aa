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

// The web build's QR scanner is WebAssembly, which we serve ourselves.
config.resolver.assetExts.push('wasm');

// A module is run when it is first used, so the first screen does not wait for the camera, the map and the rest.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Phones default to 14, which would draw everything smaller than the web does.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
