module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin must be listed last.
  plugins: [['module:react-native-dotenv', { quiet: true }], 'react-native-worklets/plugin'],
  // Metro handles `import()` itself; Jest needs it compiled to `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
