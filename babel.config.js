module.exports = {
  presets: [
    // Told the runtime's version, Babel imports its newer helpers instead of copying them into each file.
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: require('@babel/runtime/package.json').version },
    ],
  ],
  plugins: ['react-native-worklets/plugin'],
};
