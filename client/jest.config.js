const { dirname, join } = require('node:path');

const inPackage = (name, file) => join(dirname(require.resolve(`${name}/package.json`)), file);

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/tests/support/nativeModules.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|.*expo|@react-navigation|@noble|@shopify/flash-list|nativewind))',
  ],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/support/noStyles.ts',
    '^react-native-vector-icons/': '<rootDir>/tests/support/noStyles.ts',
    '^@/(.*)$': '<rootDir>/$1',
    // Jest misreads the patterns in this package's exports.
    '^chrono-node/en$': require.resolve('chrono-node/en'),
    // Node's builds, since Jest has neither XMLHttpRequest nor WebSocket to reach the real server with.
    '^axios$': inPackage('axios', 'dist/node/axios.cjs'),
    '^ws$': join(dirname(require.resolve('ws', { paths: [inPackage('engine.io-client', '.')] })), 'index.js'),
    '^(.*)/(polling-xhr|websocket|globals)\\.node\\.js$': '$1/$2.node.js',
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 240_000, forceExit: true };
