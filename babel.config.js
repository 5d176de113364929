module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod 4 uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Jest runs CommonJS, and the app loads each language with `import()`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
