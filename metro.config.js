const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
const { assetExts, sourceExts } = config.resolver;

config.transformer.babelTransformerPath = require.resolve("react-native-svg-transformer/expo");
// SVG files become components; the browser's SQLite is a wasm asset.
config.resolver.assetExts = [...assetExts.filter((extension) => extension !== "svg"), "wasm"];
config.resolver.sourceExts = [...sourceExts, "svg"];

module.exports = config;
