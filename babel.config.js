module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod's `export * as` is syntax that the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
