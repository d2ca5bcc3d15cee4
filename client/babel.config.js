module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Jest runs CommonJS, so there `import()` has to become `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
