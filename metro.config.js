const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// We import these and other libraries require them, which would put both of their builds in the bundle.
const ES_BUILD_ONLY = ['react-hook-form', '@reduxjs/toolkit'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        ES_BUILD_ONLY.includes(name) ? { ...context, isESMImport: true } : context,
        name,
        platform,
      ),
  },
});
