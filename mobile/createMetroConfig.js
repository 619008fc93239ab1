const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration for an Expo project that bundles the app's source. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getSentryExpoConfig(projectRoot);
  const { assetExts, sourceExts } = config.resolver;

  config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
  config.resolver.assetExts = [
    ...assetExts.filter((extension) => extension !== 'svg'),
    'pmtiles',
    'pbf',
  ];
  config.resolver.sourceExts = [...sourceExts, 'svg'];

  // NativeWind's default of 14 would shrink every rem-based size on the phone.
  return withNativeWind(config, { input: require.resolve('./global.css'), inlineRem: 16 });
};
