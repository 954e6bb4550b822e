const { getDefaultConfig } = require('expo/metro-config');

module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'svg');
  config.resolver.sourceExts = [...config.resolver.sourceExts, 'svg'];
  // The address is compiled into the bundle, so a cached module may hold another build's.
  config.cacheVersion = `api:${process.env.EXPO_PUBLIC_API_URL ?? ''}`;
  return config;
};
