const withJsxFrom = (jsxImportSource) => ['babel-preset-expo', { jsxImportSource }];

module.exports = (api) =>
  api.caller((caller) => caller?.platform) === 'web'
    ? {
        // Libraries use no class names, so on the web their elements are made by React directly.
        presets: [withJsxFrom('react')],
        overrides: [
          { test: (file) => !!file && !file.includes('node_modules'), presets: [withJsxFrom('@/theme/webJsx')] },
        ],
      }
    : { presets: [withJsxFrom('nativewind'), 'nativewind/babel'] };
